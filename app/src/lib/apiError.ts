import type { Problem } from '../api/types';

/** Failures that have no response from the API. */
type ClientErrorCode =
  | 'NETWORK_ERROR'
  | 'TIMEOUT'
  | 'SESSION_ENDED'
  | 'BIOMETRICS_CANCELED'
  | 'BIOMETRICS_CHANGED'
  | 'BIOMETRICS_FAILED'
  | 'NOT_A_CERTIFICATE'
  | 'CERTIFICATE_PAIR_INCOMPLETE'
  | 'CERTIFICATE_PASSWORD_INCORRECT'
  | 'CERTIFICATE_UNSUPPORTED'
  | 'CERTIFICATE_FILE_EXPIRED';

export type ErrorCode = Problem['code'] | ClientErrorCode;

type ErrorDetails = Pick<Problem, 'remainingAttempts' | 'retryAfterSeconds' | 'pendingTransactionId' | 'fileFormat'> & {
  expiryDate?: string;
};

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the request's outcome is unknown, so that sending it again unchanged can help. */
export function isRetryableError(error: unknown): boolean {
  return hasErrorCode(error, 'NETWORK_ERROR', 'TIMEOUT', 'INTERNAL_ERROR', 'DATABASE_UNAVAILABLE');
}
