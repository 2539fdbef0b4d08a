import { DomainError } from '../errors/domain-error.js';

/**
 * Describes an error for the log. Only a DomainError's message is known to hold no member data, so any other
 * error is reduced to its class, its system code and its stack frames.
 */
export function describeError(error: unknown): string {
  if (error instanceof DomainError) {
    return `${error.code}: ${error.message}`;
  }
  if (!(error instanceof Error)) {
    return `A value of type ${typeof error} was thrown`;
  }
  const code = 'code' in error ? ` ${String(error.code)}` : '';
  const frames = error.stack?.replace(error.message, '').match(/^ +at .+$/gm) ?? [];
  return [`${error.constructor.name}${code}`, ...frames].join('\n');
}
