import { beforeEach, describe, expect, it, vi } from 'vitest';
import { parseBirthDate, parseName, parsePhone } from './personal-details.js';

describe('parsePhone', () => {
  it.each([
    '01012345678',
    '010-1234-5678',
    '010.1234.5678',
    '+82 10 1234 5678',
    '+82 (0)10-1234-5678',
    '０１０－１２３４－５６７８',
    '\u202d010\u20111234\u20115678\u202c',
  ])('reads %j', (text) => {
    expect(parsePhone(text)).toBe('01012345678');
  });

  it.each(['', '010-1234-567', '02-123-4567', '+1 415 555 0100', '010-1234-5678x'])('refuses %j', (text) => {
    expect(() => parsePhone(text)).toThrow(expect.objectContaining({ code: 'PHONE_INVALID' }));
  });
});

describe('parseBirthDate', () => {
  beforeEach(() => {
    vi.setSystemTime('2027-01-08T00:30:00+09:00');
  });

  it.each(['1985-03-01', '19850301', '1985.03.01', '1985. 3. 1.', '1985/3/1', '1985년 3월 1일'])('reads %j', (text) => {
    expect(parseBirthDate(text)).toBe('1985-03-01');
  });

  it.each(['', '850301', '1985131', '1985-02-29', '03/01/1985', '1899-12-31', '2027-01-09'])('refuses %j', (text) => {
    expect(() => parseBirthDate(text)).toThrow(expect.objectContaining({ code: 'BIRTH_DATE_INVALID' }));
  });

  it('accepts a person whose 14th birthday has begun in Seoul', () => {
    expect(parseBirthDate('2013-01-08')).toBe('2013-01-08');
  });
});

describe('parseName', () => {
  it.each([
    [' 김서연 ', '김서연'],
    ['김서연'.normalize('NFD'), '김서연'],
    ["Anne  O'Neil-Park", "Anne O'Neil-Park"],
  ])('reads %j as %j', (text, expected) => {
    expect(parseName(text)).toBe(expected);
  });

  it.each(['', '김', '김서ㅇ', '김서연1', '<b>김</b>', '김\u0000서'])('refuses %j', (text) => {
    expect(() => parseName(text)).toThrow(expect.objectContaining({ code: 'NAME_INVALID' }));
  });
});
