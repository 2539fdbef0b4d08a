import { calculateAge, getToday, isCalendarDate } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import { normalizePhone, normalizeTypedText } from '../common/typed-text.js';
import type { PersonalDetails } from '../gateways/identity/identity.gateway.js';

const MIN_MEMBER_AGE_YEARS = 14;
const EARLIEST_BIRTH_DATE = '1900-01-01';

const NAME_PATTERN = /^\p{L}[\p{L}\p{M} .'’-]+$/u;
const INCOMPLETE_HANGUL_PATTERN = /[\u1100-\u11ff]/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const SEPARATED_DATE_PATTERN = /^(\d{4})[-./년 ]+(\d{1,2})[-./월 ]+(\d{1,2})[.일]?$/;
const MOBILE_NUMBER_PATTERN = /^(010\d{8}|01[16789]\d{7,8})$/;

export function parsePersonalDetails({ name, birthDate, phone }: PersonalDetails): PersonalDetails {
  return { name: parseName(name), birthDate: parseBirthDate(birthDate), phone: parsePhone(phone) };
}

export function parseName(text: string): string {
  const name = normalizeTypedText(text);
  if (!NAME_PATTERN.test(name) || INCOMPLETE_HANGUL_PATTERN.test(name)) {
    throw new DomainError(
      'NAME_INVALID',
      'name must be 2 or more letters, without digits or incomplete Hangul syllables',
    );
  }
  return name;
}

/** Returns `YYYY-MM-DD`. Two-digit years are ambiguous and refused. */
export function parseBirthDate(text: string): string {
  const typedDate = normalizeTypedText(text);
  const [, year = '', month = '', day = ''] =
    COMPACT_DATE_PATTERN.exec(typedDate) ?? SEPARATED_DATE_PATTERN.exec(typedDate) ?? [];
  const birthDate = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const today = getToday();
  if (!isCalendarDate(birthDate) || birthDate < EARLIEST_BIRTH_DATE || birthDate > today) {
    throw new DomainError(
      'BIRTH_DATE_INVALID',
      `birthDate must be a YYYY-MM-DD date from ${EARLIEST_BIRTH_DATE} to ${today}`,
    );
  }
  if (calculateAge(birthDate, today) < MIN_MEMBER_AGE_YEARS) {
    throw new DomainError('UNDER_MINIMUM_AGE', `birthDate gives an age under ${MIN_MEMBER_AGE_YEARS}`);
  }
  return birthDate;
}

export function parsePhone(text: string): string {
  const phone = normalizePhone(text);
  if (!MOBILE_NUMBER_PATTERN.test(phone)) {
    throw new DomainError('PHONE_INVALID', 'phone must be a Korean mobile number');
  }
  return phone;
}
