import { Controller, Get, HttpStatus, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { SkipSessionGuard } from '../common/http/skip-session-guard.decorator.js';
import { HealthService } from './health.service.js';

interface HealthStatus {
  status: 'up' | 'down';
}

@SkipSessionGuard()
@Controller('health')
export class HealthController {
  constructor(private readonly healthService: HealthService) {}

  @Get('live')
  getLiveness(): HealthStatus {
    return { status: 'up' };
  }

  @Get('ready')
  async getReadiness(@Res({ passthrough: true }) reply: FastifyReply): Promise<HealthStatus> {
    if (await this.healthService.isReady()) {
      return { status: 'up' };
    }
    reply.status(HttpStatus.SERVICE_UNAVAILABLE);
    return { status: 'down' };
  }
}
