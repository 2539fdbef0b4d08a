import { URI } from 'otpauth';

export const OTP_CODE_LENGTH = 6;
export const OTP_PERIOD_SECONDS = 30;

/** `uri` is an otpauth:// URI. */
export function generateOtpCode(uri: string, timestamp: number): string {
  return URI.parse(uri).generate({ timestamp });
}

export function getOtpSecondsLeft(timestamp: number): number {
  return OTP_PERIOD_SECONDS - (Math.floor(timestamp / 1000) % OTP_PERIOD_SECONDS);
}

/** The key that an authenticator app accepts instead of the QR code. */
export function getOtpSetupKey(uri: string): string {
  return URI.parse(uri).secret.base32;
}
