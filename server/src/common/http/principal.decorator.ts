import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

export interface Principal {
  userId: string;
  sessionId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by the session guard on every route that is not public. */
    principal?: Principal;
  }
}

export const CurrentPrincipal = createParamDecorator((_data, context) => getPrincipal(context));
export const CurrentUserId = createParamDecorator((_data, context) => getPrincipal(context).userId);
export const CurrentSessionId = createParamDecorator((_data, context) => getPrincipal(context).sessionId);

export function getPrincipal(context: ExecutionContext): Principal {
  const { principal } = context.switchToHttp().getRequest<FastifyRequest>();
  if (!principal) {
    throw new Error(`Handler ${context.getHandler().name} is public and has no principal`);
  }
  return principal;
}
