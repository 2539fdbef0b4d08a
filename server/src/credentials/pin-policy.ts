import { z } from 'zod';
import { DomainError } from '../common/errors/domain-error.js';

// Keypads put 0 after 9, so 567890 and 098765 are runs too.
const ASCENDING_DIGITS = '01234567890';
const DESCENDING_DIGITS = '09876543210';

export const pinSchema = z.string().regex(/^\d{6}$/, 'expected 6 digits');

export function validatePinStrength(pin: string, birthDate: string): void {
  if (new Set(pin).size === 1) {
    throw new DomainError('PIN_IDENTICAL_DIGITS', 'pin repeats one digit');
  }
  if (ASCENDING_DIGITS.includes(pin) || DESCENDING_DIGITS.includes(pin)) {
    throw new DomainError('PIN_SEQUENTIAL_DIGITS', 'pin is an ascending or descending run');
  }
  if (listBirthDatePins(birthDate).includes(pin)) {
    throw new DomainError('PIN_MATCHES_BIRTH_DATE', 'pin equals birthDate');
  }
}

function listBirthDatePins(birthDate: string): string[] {
  const year = birthDate.slice(2, 4);
  const month = birthDate.slice(5, 7);
  const day = birthDate.slice(8, 10);
  return [year + month + day, month + day + year, day + month + year];
}
