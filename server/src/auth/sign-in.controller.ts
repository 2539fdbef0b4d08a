import { Body, Controller, HttpCode, Post, Req, Res } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ZodResponse } from 'nestjs-zod';
import { ChallengesService, SIGN_IN_SCOPE } from '../challenges/challenges.service.js';
import { ChallengeDto } from '../challenges/dto/challenge.dto.js';
import { BiometricsService } from '../credentials/biometrics.service.js';
import { Public } from '../rate-limits/public.decorator.js';
import type { Device } from '../sessions/device.entity.js';
import { DevicesService } from '../sessions/devices.service.js';
import { TokensDto } from '../sessions/dto/tokens.dto.js';
import { TokenTransportService } from '../sessions/token-transport.service.js';
import { BiometricSignInDto, DeviceTokenDto, PinSignInDto, VerifiedSignInDto } from './dto/sign-in.dto.js';
import { EnrollmentService } from './enrollment.service.js';
import { SignInService } from './sign-in.service.js';

@Public()
@Controller('auth')
export class SignInController {
  constructor(
    private readonly devicesService: DevicesService,
    private readonly challengesService: ChallengesService,
    private readonly biometricsService: BiometricsService,
    private readonly signInService: SignInService,
    private readonly enrollmentService: EnrollmentService,
    private readonly tokenTransport: TokenTransportService,
  ) {}

  @Post('pin')
  @ZodResponse({ status: 200, type: TokensDto })
  async signInWithPin(@Body() body: PinSignInDto, @Res({ passthrough: true }) reply: FastifyReply): Promise<TokensDto> {
    const device = await this.getDevice(body, reply.request);
    return this.tokenTransport.deliverTokens(reply, await this.signInService.signInWithPin(device, body));
  }

  @Post('challenges')
  @ZodResponse({ status: 201, type: ChallengeDto })
  issueChallenge(): Promise<ChallengeDto> {
    return this.challengesService.issueChallenge(SIGN_IN_SCOPE);
  }

  @Post('biometric')
  @ZodResponse({ status: 200, type: TokensDto })
  async signInWithBiometrics(
    @Body() body: BiometricSignInDto,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<TokensDto> {
    const device = await this.getDevice(body, reply.request);
    return this.tokenTransport.deliverTokens(reply, await this.signInService.signInWithBiometrics(device, body));
  }

  /** Needs no session, because a phone discovers changed biometrics while it is signing in. */
  @Post('biometric/disable')
  @HttpCode(204)
  async disableBiometrics(@Body() body: DeviceTokenDto, @Req() request: FastifyRequest): Promise<void> {
    await this.biometricsService.disableBiometrics(await this.getDevice(body, request));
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

  private getDevice({ deviceToken }: DeviceTokenDto, request: FastifyRequest): Promise<Device> {
    return this.devicesService.getDeviceByToken(deviceToken ?? this.tokenTransport.readDeviceCookie(request));
  }
}
