import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { isReadRequest } from '../common/http/read-request.js';
import { ClientLimitsService } from './client-limits.service.js';

@Injectable()
export class ClientLimitGuard implements CanActivate {
  constructor(private readonly clientLimitsService: ClientLimitsService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    await this.clientLimitsService.countRequest(request.ip, isReadRequest(request) ? 'read' : 'write');
    return true;
  }
}
