import { Injectable } from '@nestjs/common';
import { DomainError } from '../common/errors/domain-error.js';
import type { Principal } from '../common/http/principal.decorator.js';
import { DevicesService } from '../sessions/devices.service.js';
import { BiometricsService } from './biometrics.service.js';
import type { FirstFactor } from './dto/auth-method.dto.js';
import { PinService } from './pin.service.js';

/** Confirms an action of a signed-in member by PIN or biometrics. */
@Injectable()
export class FirstFactorService {
  constructor(
    private readonly devicesService: DevicesService,
    private readonly pinService: PinService,
    private readonly biometricsService: BiometricsService,
  ) {}

  /** `scope` is that of the challenge which a biometric proof must sign. Returns the method used. */
  async verifyFirstFactor(
    { userId, sessionId }: Principal,
    { pin, biometricProof }: FirstFactor,
    scope: string,
  ): Promise<'pin' | 'biometric'> {
    if (biometricProof) {
      await this.biometricsService.verifyProof(
        await this.devicesService.getSessionDevice(sessionId),
        biometricProof,
        scope,
      );
      return 'biometric';
    }
    if (!pin) {
      throw new DomainError('PIN_REQUIRED', 'Either pin or biometricProof is required');
    }
    await this.pinService.verifyPin(userId, pin);
    return 'pin';
  }
}
