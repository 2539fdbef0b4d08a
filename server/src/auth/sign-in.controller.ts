import { Body, Controller, Post, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ZodResponse } from 'nestjs-zod';
import { Public } from '../common/http/public.decorator.js';
import { TokensDto } from '../sessions/dto/tokens.dto.js';
import { TokenTransportService } from '../sessions/token-transport.service.js';
import { PinSignInDto, VerifiedSignInDto } from './dto/sign-in.dto.js';
import { EnrollmentService } from './enrollment.service.js';
import { SignInService } from './sign-in.service.js';

@Public()
@Controller('auth')
export class SignInController {
  constructor(
    private readonly signInService: SignInService,
    private readonly enrollmentService: EnrollmentService,
    private readonly tokenTransport: TokenTransportService,
  ) {}

  @Post('pin')
  @ZodResponse({ status: 200, type: TokensDto })
  async signInWithPin(@Body() body: PinSignInDto, @Res({ passthrough: true }) reply: FastifyReply): Promise<TokensDto> {
    const deviceToken = body.deviceToken ?? this.tokenTransport.readDeviceCookie(reply.request);
    return this.tokenTransport.deliverTokens(reply, await this.signInService.signInWithPin(deviceToken, body.pin));
  }

  @Post('devices')
  @ZodResponse({ status: 201, type: TokensDto })
  async registerDevice(
    @Body() body: VerifiedSignInDto,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<TokensDto> {
    return this.tokenTransport.deliverTokens(reply, await this.enrollmentService.registerDevice(body));
  }

  @Post('pin-reset')
  @ZodResponse({ status: 200, type: TokensDto })
  async resetPin(@Body() body: VerifiedSignInDto, @Res({ passthrough: true }) reply: FastifyReply): Promise<TokensDto> {
    return this.tokenTransport.deliverTokens(reply, await this.enrollmentService.resetPin(body));
  }
}
