import type { ErrorCode } from '../../../lib/apiError';

export const errors: Record<ErrorCode, string> = {
  NETWORK_ERROR: 'We can’t reach the server. Check your connection and try again.',
  TIMEOUT: 'This is taking too long. Please try again.',
  INVALID_REQUEST: 'Something you entered isn’t valid. Check it and try again.',
  TOKEN_INVALID: 'Your session had ended, so this didn’t go through. Please try again.',
  NOT_FOUND: 'This no longer exists.',
  PAYLOAD_TOO_LARGE: 'This is too large to send.',
  STATE_CONFLICT: 'This isn’t possible in the current status.',
  INTERNAL_ERROR: 'Something went wrong on our side. Please try again.',
  STAFF_CREDENTIALS_INCORRECT: 'The email, password or code is incorrect. Each code works only once.',
  STAFF_TOTP_INCORRECT: 'The code is incorrect. Enter the one your app shows now.',
  STAFF_LOCKED: 'Too many failed attempts. Try again in {{minutes}} min.',
  STAFF_ROLE_REQUIRED: 'Your role doesn’t allow this. Ask an admin.',
  STAFF_EMAIL_IN_USE: 'An account with this email already exists.',
  SETUP_TOKEN_INVALID: 'The link has expired or was already used. Ask an admin for a new one.',
  LAST_ADMIN: 'At least one admin must be able to sign in.',
  VERSION_CONFLICT: 'This changed while you had it open, so your action wasn’t applied. Check the latest timeline.',
  AMOUNT_EXCEEDS_COVERAGE: 'The remaining coverage has changed. Check the amount.',
};
