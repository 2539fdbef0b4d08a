import type { FastifyRequest } from 'fastify';
import { DomainError } from '../errors/domain-error.js';
import { isReadRequest } from './read-request.js';

/**
 * Refuses a write that another site's page has sent. SameSite cookies alone would admit a sibling subdomain.
 * Browsers name their origin in every write, and the phone apps name none.
 */
export function findOriginError(request: FastifyRequest, allowedOrigins: string[]): DomainError | undefined {
  const { origin } = request.headers;
  if (origin === undefined || isReadRequest(request) || allowedOrigins.includes(origin)) {
    return undefined;
  }
  return URL.parse(origin)?.host === request.host
    ? undefined
    : new DomainError('ORIGIN_NOT_ALLOWED', 'The Origin header matches neither the host nor CORS_ORIGINS');
}
