import { STATUS_CODES } from 'node:http';
import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException, Logger } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ZodValidationException } from 'nestjs-zod';
import { ZodError } from 'zod';
import { RequestFailure } from '../logging/request-failure.js';
import { isConnectionError } from '../../database/connection-error.js';
import { DomainError } from './domain-error.js';
import { type ErrorCode, HTTP_STATUS_BY_ERROR_CODE } from './error-code.js';
import type { ProblemDto } from './problem.dto.js';

const FRAMEWORK_ERROR_CODES: Record<number, ErrorCode> = { 404: 'NOT_FOUND', 413: 'PAYLOAD_TOO_LARGE' };

@Catch()
export class ProblemFilter implements ExceptionFilter {
  private readonly logger = new Logger(ProblemFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const { code, message, extensions } = convertToDomainError(exception);
    const status = HTTP_STATUS_BY_ERROR_CODE[code];
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    if (status >= 500) {
      this.logger.error(new RequestFailure(reply.request.id, exception));
    }
    if (status === 429 && extensions.retryAfterSeconds !== undefined) {
      reply.header('retry-after', extensions.retryAfterSeconds);
    }

    const problem: ProblemDto = { title: STATUS_CODES[status], status, code, detail: message, ...extensions };
    reply.status(status).type('application/problem+json').send(problem);
  }
}

function convertToDomainError(exception: unknown): DomainError {
  if (exception instanceof DomainError) {
    return exception;
  }
  const zodError = exception instanceof ZodValidationException ? exception.getZodError() : null;
  if (zodError instanceof ZodError) {
    const problems = zodError.issues.map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`);
    return new DomainError('INVALID_REQUEST', problems.join('; '));
  }
  if (exception instanceof HttpException && exception.getStatus() < 500) {
    return new DomainError(FRAMEWORK_ERROR_CODES[exception.getStatus()] ?? 'INVALID_REQUEST', exception.message);
  }
  if (isConnectionError(exception)) {
    return new DomainError('DATABASE_UNAVAILABLE', 'The database connection failed; the outcome is unknown');
  }
  return new DomainError('INTERNAL_ERROR', 'Unexpected server error');
}
