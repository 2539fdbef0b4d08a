import type { ErrorCode } from './error-code.js';
import type { ProblemExtensions } from './problem.dto.js';

/** An expected failure. Clients translate `code`; `message` is for programmers and holds no secret. */
export class DomainError extends Error {
  override readonly name = 'DomainError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly extensions: ProblemExtensions = {},
  ) {
    super(message);
  }
}
