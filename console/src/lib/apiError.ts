import type { Problem } from '../api/types';

export type ErrorCode = Problem['code'] | 'NETWORK_ERROR' | 'TIMEOUT';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Pick<Problem, 'retryAfterSeconds' | 'fileFormat' | 'fieldProblems'> = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
