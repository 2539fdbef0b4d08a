import { Secret, TOTP } from 'otpauth';

const SECRET_SIZE_BYTES = 20;
/** Accepts the previous and the next 30-second step, for typing time and clock drift. */
const ACCEPTED_STEP_WINDOW = 1;

/** Returns a secret in base32. */
export function generateTotpSecret(): string {
  return new Secret({ size: SECRET_SIZE_BYTES }).base32;
}

/** RFC 6238 with the parameters that every authenticator app supports: SHA-1, 6 digits, 30 seconds. */
export function createTotpUri(secret: string, label: string): string {
  return new TOTP({ issuer: 'Ondam', label, secret }).toString();
}

/** Returns the time step that `code` belongs to, or null if it is not valid now. */
export function findTotpCounter(secret: string, code: string): number | null {
  const totp = new TOTP({ secret });
  const timestamp = Date.now();
  // otpauth throws on a token with multi-byte characters.
  const stepOffset = /^\d+$/.test(code)
    ? totp.validate({ token: code, timestamp, window: ACCEPTED_STEP_WINDOW })
    : null;
  return stepOffset === null ? null : totp.counter({ timestamp }) + stepOffset;
}
