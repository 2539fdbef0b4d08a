import { createPublicKey, verify } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { ChallengesService } from '../challenges/challenges.service.js';
import { getInstantAfter } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import type { Device } from '../sessions/device.entity.js';
import { UsersService } from '../users/users.service.js';
import { AuthMethodsService } from './auth-methods.service.js';
import type { BiometricProof, EnableBiometricsDto } from './dto/auth-method.dto.js';
import { PinService } from './pin.service.js';

/** A member who has just chosen the PIN is not asked for it a third time. */
const PIN_EXEMPTION_AFTER_JOIN_SECONDS = 300;

@Injectable()
export class BiometricsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly usersService: UsersService,
    private readonly pinService: PinService,
    private readonly authMethodsService: AuthMethodsService,
    private readonly challengesService: ChallengesService,
    private readonly notificationsService: NotificationsService,
  ) {}

  async enableBiometrics({ id, userId, tokenHash }: Device, { publicKey, pin }: EnableBiometricsDto): Promise<void> {
    if (tokenHash === null) {
      throw new DomainError('DEVICE_NOT_REGISTERED', `Device ${id} has no deviceToken`);
    }
    if (pin) {
      await this.pinService.verifyPin(userId, pin);
    }

    // The lock orders this against a concurrent PIN lock, which deactivates biometrics.
    await this.dataSource.transaction(async (manager) => {
      const user = await this.usersService.lockMember(manager, userId);
      if (user.pinLocked) {
        throw new DomainError('PIN_LOCKED', 'Biometrics require an active PIN');
      }
      if (!pin && user.createdAt <= getInstantAfter(-PIN_EXEMPTION_AFTER_JOIN_SECONDS)) {
        throw new DomainError(
          'PIN_REQUIRED',
          `pin is required from ${PIN_EXEMPTION_AFTER_JOIN_SECONDS} s after joining`,
        );
      }
      await this.authMethodsService.activateMethod(
        { userId, kind: 'biometric', credentialId: id, deviceId: id, publicKey },
        manager,
      );
      await this.notificationsService.notifyMember(manager, userId, 'biometrics_enabled');
    });
  }

  async disableBiometrics({ id, userId }: Device): Promise<void> {
    await this.authMethodsService.deactivateMethods({ userId, kind: 'biometric', credentialId: id });
  }

  async verifyProof(device: Device, { challenge, signature }: BiometricProof, scope: string): Promise<void> {
    const method = await this.authMethodsService.findActiveMethod('biometric', device.id);
    if (!method?.publicKey) {
      throw new DomainError('BIOMETRICS_NOT_ENABLED', `Device ${device.id} has no active biometric key`);
    }
    await this.challengesService.consumeChallenge(challenge, scope);

    const x = Buffer.from(method.publicKey, 'hex').toString('base64url');
    const publicKey = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } });
    if (!verify(null, Buffer.from(challenge), publicKey, Buffer.from(signature, 'hex'))) {
      throw new DomainError('SIGNATURE_INVALID', `signature does not match the biometric key of device ${device.id}`);
    }
  }
}
