import { DomainError } from '../common/errors/domain-error.js';
import { removeDigitSeparators } from '../common/typed-text.js';

export function parseAccountNumber(text: string): string {
  const accountNumber = removeDigitSeparators(text);
  if (!/^\d{10,14}$/.test(accountNumber)) {
    throw new DomainError('ACCOUNT_NUMBER_INVALID', 'accountNumber must have 10 to 14 digits');
  }
  return accountNumber;
}
