import {
  applyDecorators,
  type CanActivate,
  createParamDecorator,
  type ExecutionContext,
  Injectable,
  SetMetadata,
  UseGuards,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { DomainError } from '../common/errors/domain-error.js';
import { SkipSessionGuard } from '../common/http/skip-session-guard.decorator.js';
import type { StaffRole } from '../common/staff-roles.js';
import type { StaffAccount } from './staff-account.entity.js';
import { STAFF_SESSION_COOKIE, StaffSessionsService } from './staff-sessions.service.js';

const REQUIRED_ROLE_KEY = 'requiredStaffRole';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by the staff guard. */
    staffAccount?: StaffAccount;
  }
}

@Injectable()
class StaffGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly staffSessionsService: StaffSessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const account = await this.staffSessionsService.resumeSession(request.cookies[STAFF_SESSION_COOKIE] ?? '');
    const role = this.reflector.getAllAndOverride<StaffRole | undefined>(REQUIRED_ROLE_KEY, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (role && !account.roles.includes(role)) {
      throw new DomainError('STAFF_ROLE_REQUIRED', `Staff account ${account.id} lacks role ${role}`);
    }
    request.staffAccount = account;
    return true;
  }
}

/** Replaces the member guard with the staff guard. Without `role`, any staff account passes. */
export function StaffOnly(role?: StaffRole): ClassDecorator & MethodDecorator {
  return applyDecorators(SkipSessionGuard(), SetMetadata(REQUIRED_ROLE_KEY, role), UseGuards(StaffGuard));
}

export const CurrentStaff = createParamDecorator((_data, context): StaffAccount => {
  const { staffAccount } = context.switchToHttp().getRequest<FastifyRequest>();
  if (!staffAccount) {
    throw new Error(`Handler ${context.getHandler().name} is not marked StaffOnly`);
  }
  return staffAccount;
});
