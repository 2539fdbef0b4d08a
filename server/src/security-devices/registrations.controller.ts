import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { BlockedWhenFrozen } from '../common/http/blocked-when-frozen.decorator.js';
import { CurrentPrincipal, CurrentSessionId, type Principal } from '../common/http/principal.decorator.js';
import { DevicesService } from '../sessions/devices.service.js';
import { VerificationDto, VerifyCodeDto } from '../verification-codes/dto/verification.dto.js';
import {
  CardSerialDto,
  CompleteRegistrationDto,
  mapToSecurityDeviceDto,
  OtpSecretDto,
  SecurityDeviceDto,
  StartRegistrationDto,
} from './dto/security-device.dto.js';
import { OtpService } from './otp.service.js';
import { RegistrationsService } from './registrations.service.js';
import { SecurityCardsService } from './security-cards.service.js';

/** In order: start, verify, then `otp` or `card`, then complete. */
@BlockedWhenFrozen()
@Controller('security-devices/registration')
export class RegistrationsController {
  constructor(
    private readonly devicesService: DevicesService,
    private readonly registrationsService: RegistrationsService,
    private readonly otpService: OtpService,
    private readonly securityCardsService: SecurityCardsService,
  ) {}

  @Post()
  @ZodResponse({ status: 201, type: VerificationDto })
  startRegistration(
    @CurrentPrincipal() principal: Principal,
    @Body() body: StartRegistrationDto,
  ): Promise<VerificationDto> {
    return this.registrationsService.startRegistration(principal, body);
  }

  @Post('verify')
  @HttpCode(204)
  verifyDepositCode(@CurrentSessionId() sessionId: string, @Body() body: VerifyCodeDto): Promise<void> {
    return this.registrationsService.authorizeRegistration(sessionId, body);
  }

  @Post('otp')
  @ZodResponse({ status: 201, type: OtpSecretDto })
  async createOtp(@CurrentSessionId() sessionId: string): Promise<OtpSecretDto> {
    await this.registrationsService.assertAuthorized(sessionId);
    return this.otpService.createOtp(await this.devicesService.getSessionDevice(sessionId));
  }

  @Post('card')
  @ZodResponse({ status: 201, type: SecurityDeviceDto })
  async prepareCard(
    @CurrentPrincipal() { userId, sessionId }: Principal,
    @Body() { serial }: CardSerialDto,
  ): Promise<SecurityDeviceDto> {
    await this.registrationsService.assertAuthorized(sessionId);
    return mapToSecurityDeviceDto(await this.securityCardsService.prepareCard(userId, serial));
  }

  @Post('complete')
  @HttpCode(204)
  completeRegistration(@CurrentPrincipal() principal: Principal, @Body() body: CompleteRegistrationDto): Promise<void> {
    return this.registrationsService.completeRegistration(principal, body);
  }
}
