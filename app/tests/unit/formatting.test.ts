import { formatCountdown, formatDate, formatHour, formatSeoulTime } from '../../src/lib/dateFormats';
import { getSeoulDate } from '../../src/lib/dates';
import { formatKoreanUnits, formatKrw } from '../../src/lib/money';
import { getGreetingName } from '../../src/lib/names';

it.each([
  ['1234000', 'ko', '1,234,000원'],
  ['1234000', 'en', '₩1,234,000'],
  ['-500', 'en', '−₩500'],
  ['9007199254740993', 'en', '₩9,007,199,254,740,993'],
])('formats %s won in %s as %s', (amountKrw, language, expected) => {
  expect(formatKrw(amountKrw, language)).toBe(expected);
});

it.each([
  ['0', '0원'],
  ['9999', '9,999원'],
  ['1234000', '123만 4,000원'],
  ['3000000', '300만 원'],
  ['100000005', '1억 5원'],
])('writes %s won in Korean units as %s', (amountKrw, expected) => {
  expect(formatKoreanUnits(amountKrw)).toBe(expected);
});

it.each([
  ['month', '3월', 'Mar'],
  ['yearMonth', '1985년 3월', 'March 1985'],
  ['shortWeekday', '금', 'Fr'],
  ['monthDay', '3월 1일', 'Mar\u00a01'],
  ['weekday', '3월 1일 금요일', 'Friday, Mar 1'],
  ['full', '1985년 3월 1일', 'Mar 1, 1985'],
])('formats a calendar date in the %s style', (style, expectedKorean, expectedEnglish) => {
  expect(formatDate('1985-03-01', style, 'ko')).toBe(expectedKorean);
  expect(formatDate('1985-03-01', style, 'en')).toBe(expectedEnglish);
});

it.each([
  ['ko', '오전 12:05'],
  ['en', '12:05\u00a0AM'],
])('formats a time in Seoul in %s', (language, expected) => {
  expect(formatSeoulTime('2027-01-07T15:05:00Z', language)).toBe(expected);
});

it.each([
  ['ko', '오후 9시'],
  ['en', '9 PM'],
])('formats an hour in %s', (language, expected) => {
  expect(formatHour(21, language)).toBe(expected);
});

it('starts the Seoul date at 15:00 UTC', () => {
  expect(getSeoulDate('2027-01-07T15:00:00Z')).toBe('2027-01-08');
});

it('pads the seconds of a countdown', () => {
  expect(formatCountdown(125)).toBe('2:05');
});

it.each([
  ['김서연', '서연'],
  ['남궁민수', '민수'],
  ['남궁민', '남궁민'],
  ['이준', '이준'],
  ['Anne Park', 'Anne Park'],
])('greets %s as %s', (fullName, expected) => {
  expect(getGreetingName(fullName)).toBe(expected);
});
