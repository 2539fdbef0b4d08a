import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { DomainError } from '../common/errors/domain-error.js';

const IDEMPOTENCY_KEY_PATTERN = /^[!-~]{1,100}$/;

export const IdempotencyKey = createParamDecorator((_data, context): string => {
  const key = context.switchToHttp().getRequest<FastifyRequest>().headers['idempotency-key'];
  if (typeof key !== 'string' || !IDEMPOTENCY_KEY_PATTERN.test(key)) {
    throw new DomainError('INVALID_REQUEST', 'Idempotency-Key header must have 1 to 100 printable ASCII characters');
  }
  return key;
});
