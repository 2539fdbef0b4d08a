import { applyDecorators, UseGuards } from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';
import { SkipSessionGuard } from '../common/http/skip-session-guard.decorator.js';
import { ClientLimitGuard } from './client-limit.guard.js';

/** Replaces the session guard of a route or controller with a rate limit per client address. */
export function Public(): ClassDecorator & MethodDecorator {
  return applyDecorators(SkipSessionGuard(), UseGuards(ClientLimitGuard), ApiSecurity({}));
}
