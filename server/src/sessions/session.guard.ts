import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { DomainError } from '../common/errors/domain-error.js';
import { SKIPS_SESSION_GUARD_KEY } from '../common/http/skip-session-guard.decorator.js';
import { AccessTokensService } from './access-tokens.service.js';

@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly accessTokensService: AccessTokensService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (
      this.reflector.getAllAndOverride<boolean>(SKIPS_SESSION_GUARD_KEY, [context.getHandler(), context.getClass()])
    ) {
      return true;
    }

    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const [scheme, accessToken] = request.headers.authorization?.split(' ') ?? [];
    if (scheme?.toLowerCase() !== 'bearer' || !accessToken) {
      throw new DomainError('TOKEN_INVALID', 'Authorization header has no Bearer token');
    }
    request.principal = await this.accessTokensService.verifyAccessToken(accessToken);
    return true;
  }
}
