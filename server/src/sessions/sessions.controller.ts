import { Body, Controller, HttpCode, Post, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ZodResponse } from 'nestjs-zod';
import { CurrentSessionId } from '../common/http/principal.decorator.js';
import { Public } from '../rate-limits/public.decorator.js';
import { RefreshSessionDto, TokensDto } from './dto/tokens.dto.js';
import { SessionsService } from './sessions.service.js';
import { TokenTransportService } from './token-transport.service.js';

@Controller('auth')
export class SessionsController {
  constructor(
    private readonly sessionsService: SessionsService,
    private readonly tokenTransport: TokenTransportService,
  ) {}

  @Public()
  @Post('refresh')
  @ZodResponse({ status: 200, type: TokensDto })
  async refreshSession(
    @Body() body: RefreshSessionDto,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<TokensDto> {
    const refreshToken = body.refreshToken ?? this.tokenTransport.readRefreshCookie(reply.request);
    return this.tokenTransport.deliverTokens(reply, await this.sessionsService.refreshSession(refreshToken));
  }

  @Post('sign-out')
  @HttpCode(204)
  async signOut(@CurrentSessionId() sessionId: string, @Res({ passthrough: true }) reply: FastifyReply): Promise<void> {
    await this.sessionsService.revokeSession(sessionId);
    this.tokenTransport.clearRefreshCookie(reply);
  }
}
