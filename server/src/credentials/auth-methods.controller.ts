import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { BlockedWhenFrozen } from '../common/http/blocked-when-frozen.decorator.js';
import { CurrentSessionId, CurrentUserId } from '../common/http/principal.decorator.js';
import { DevicesService } from '../sessions/devices.service.js';
import { AuthMethodsService } from './auth-methods.service.js';
import { BiometricsService } from './biometrics.service.js';
import { AuthMethodListDto, ChangePinDto, EnableBiometricsDto, PinDto } from './dto/auth-method.dto.js';
import { PinService } from './pin.service.js';

@Controller('auth-methods')
export class AuthMethodsController {
  constructor(
    private readonly devicesService: DevicesService,
    private readonly authMethodsService: AuthMethodsService,
    private readonly pinService: PinService,
    private readonly biometricsService: BiometricsService,
  ) {}

  @Get()
  @ZodResponse({ status: 200, type: AuthMethodListDto })
  async listMethods(@CurrentSessionId() sessionId: string): Promise<AuthMethodListDto> {
    const device = await this.devicesService.getSessionDevice(sessionId);
    const methods = await this.authMethodsService.listActiveMethods(device.userId);
    return {
      items: methods.map((method) => ({
        ...method,
        registeredAt: method.registeredAt.toISOString(),
        expiresAt: method.expiresAt?.toISOString() ?? null,
      })),
      currentDevice: {
        isRegistered: device.tokenHash !== null,
        hasBiometrics: methods.some(({ deviceId }) => deviceId === device.id),
      },
    };
  }

  /** Lets a flow refuse a wrong PIN at its own step. It grants nothing: the flow's last call checks the PIN again. */
  @BlockedWhenFrozen()
  @Post('pin/verify')
  @HttpCode(204)
  verifyPin(@CurrentUserId() userId: string, @Body() { pin }: PinDto): Promise<void> {
    return this.pinService.verifyPin(userId, pin);
  }

  @BlockedWhenFrozen()
  @Post('pin/validate')
  @HttpCode(204)
  validatePinChange(@CurrentUserId() userId: string, @Body() body: ChangePinDto): Promise<void> {
    return this.pinService.validatePinChange(userId, body);
  }

  @BlockedWhenFrozen()
  @Post('pin')
  @HttpCode(204)
  async changePin(@CurrentSessionId() sessionId: string, @Body() body: ChangePinDto): Promise<void> {
    await this.pinService.changePin(await this.devicesService.getSessionDevice(sessionId), body);
  }

  @BlockedWhenFrozen()
  @Post('biometric')
  @HttpCode(204)
  async enableBiometrics(@CurrentSessionId() sessionId: string, @Body() body: EnableBiometricsDto): Promise<void> {
    await this.biometricsService.enableBiometrics(await this.devicesService.getSessionDevice(sessionId), body);
  }
}
