import { en } from '../../src/i18n/locales/en';
import { ko } from '../../src/i18n/locales/ko';

function listPlaceholders(translation) {
  if (typeof translation === 'string') {
    return (translation.match(/{{\w+}}/g) ?? []).sort();
  }
  return Object.fromEntries(Object.entries(translation).map(([key, value]) => [key, listPlaceholders(value)]));
}

it('uses the same placeholders in Korean and English', () => {
  expect(listPlaceholders(ko)).toEqual(listPlaceholders(en));
});

it.each([
  ['Korean', ko],
  ['English', en],
])('gives each outage its own %s message', (_language, { errors }) => {
  const messages = Object.entries(errors)
    .filter(([code]) => /_UNAVAILABLE$|^INTERNAL_ERROR$/.test(code))
    .map(([, message]) => message);

  expect(messages).toHaveLength(8);
  expect(new Set(messages).size).toBe(8);
});
