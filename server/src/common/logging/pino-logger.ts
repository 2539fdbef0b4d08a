import type { LoggerService } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';
import { describeError } from './describe-error.js';
import { RequestFailure } from './request-failure.js';

/** Writes JSON lines. Bodies, headers, query strings and error messages may hold member data and are omitted. */
export class PinoLogger implements LoggerService {
  private readonly logger: Logger;

  constructor(level: LevelWithSilent, destination: DestinationStream = pino.destination({ sync: false })) {
    this.logger = pino({ level }, destination);
  }

  log(message: unknown, context?: string): void {
    this.logger.info({ context }, String(message));
  }

  warn(message: unknown, context?: string): void {
    this.logger.warn({ context }, typeof message === 'string' ? message : describeError(message));
  }

  error(message: unknown, _stack?: string, context?: string): void {
    if (message instanceof RequestFailure) {
      this.logger.error({ context, requestId: message.requestId }, describeError(message.error));
    } else {
      this.logger.error({ context }, typeof message === 'string' ? message : describeError(message));
    }
  }

  logResponse(request: FastifyRequest, reply: FastifyReply): void {
    this.logger.info({
      requestId: request.id,
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
  }
}
