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

export function isUploadRefusal(error: unknown): boolean {
  return hasErrorCode(
    error,
    'FILE_EMPTY',
    'FILE_TOO_LARGE',
    'FILE_TYPE_UNSUPPORTED',
    'FILE_DAMAGED',
    'PHOTO_REQUIRED',
    'IMAGE_FORMAT_UNSUPPORTED',
    'IMAGE_TOO_LARGE',
  );
}
