import { countDigits } from '@ondam/app/src/lib/digits';
import { OTP_CODE_LENGTH } from '@ondam/app/src/lib/otp';

export function isCompleteTotpCode(text: string): boolean {
  return countDigits(text) === OTP_CODE_LENGTH;
}
