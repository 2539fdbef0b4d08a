import type { LoggerService } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { type LevelWithSilent, type Logger, pino } from 'pino';

/** Writes JSON lines. Bodies, headers, query strings and error properties may hold member data and are omitted. */
export class PinoLogger implements LoggerService {
  private readonly logger: Logger;

  constructor(level: LevelWithSilent) {
    this.logger = pino({ level }, pino.destination({ sync: false }));
  }

  log(message: unknown, context?: string): void {
    this.logger.info({ context }, String(message));
  }

  warn(message: unknown, context?: string): void {
    this.logger.warn({ context }, String(message));
  }

  error(message: unknown, stack?: string, context?: string): void {
    this.logger.error({ context, stack: message instanceof Error ? message.stack : stack }, String(message));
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
