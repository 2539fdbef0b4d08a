import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { IS_BLOCKED_WHEN_FROZEN_KEY } from '../common/http/blocked-when-frozen.decorator.js';
import { getPrincipal } from '../common/http/principal.decorator.js';
import { assertNotFrozen } from '../users/assert-not-frozen.js';
import { UsersService } from '../users/users.service.js';

/** Runs after the session guard, and reads the member only on routes marked `@BlockedWhenFrozen()`. */
@Injectable()
export class FreezeGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly usersService: UsersService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride<boolean>(IS_BLOCKED_WHEN_FROZEN_KEY, targets)) {
      assertNotFrozen(await this.usersService.getUser(getPrincipal(context).userId));
    }
    return true;
  }
}
