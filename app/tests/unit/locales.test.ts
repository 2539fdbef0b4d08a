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
