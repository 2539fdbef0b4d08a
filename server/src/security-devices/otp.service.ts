import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, IsNull, Repository } from 'typeorm';
import { CryptoService } from '../common/crypto/crypto.service.js';
import { createTotpUri, findTotpCounter, generateTotpSecret } from '../common/crypto/totp.js';
import type { Device } from '../sessions/device.entity.js';
import { CodeAttemptsService, type CodeCheck } from './code-attempts.service.js';
import type { OtpSecretDto } from './dto/security-device.dto.js';
import { SecurityDevice } from './security-device.entity.js';

@Injectable()
export class OtpService {
  constructor(
    @InjectRepository(SecurityDevice) private readonly securityDevices: Repository<SecurityDevice>,
    private readonly cryptoService: CryptoService,
    private readonly codeAttemptsService: CodeAttemptsService,
  ) {}

  /** Creates an OTP that is not registered yet, and discards any other unregistered one. */
  async createOtp({ id, userId, platform }: Device): Promise<OtpSecretDto> {
    const secret = generateTotpSecret();
    await this.securityDevices.delete({ userId, kind: 'digital_otp', registeredAt: IsNull() });
    const otp = await this.securityDevices.save({
      userId,
      kind: 'digital_otp',
      serial: randomUUID(),
      deviceId: platform === 'web' ? null : id,
      encryptedOtpSecret: this.cryptoService.encryptText(secret),
    });
    return { securityDeviceId: otp.id, uri: createTotpUri(secret, 'OTP') };
  }

  verifyCode({ id }: SecurityDevice, code: string): Promise<void> {
    return this.codeAttemptsService.verifyAttempt(id, (lockedOtp) => this.evaluateCode(lockedOtp, code));
  }

  async revokeOtp(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(SecurityDevice, { userId, kind: 'digital_otp' });
  }

  private evaluateCode({ id, encryptedOtpSecret, lastOtpCounter }: SecurityDevice, code: string): CodeCheck {
    if (!encryptedOtpSecret) {
      throw new Error(`Security device ${id} has no OTP secret`);
    }
    const counter = findTotpCounter(this.cryptoService.decryptText(encryptedOtpSecret), code);
    if (counter === null) {
      return { result: 'incorrect' };
    }
    return counter > lastOtpCounter ? { result: 'correct', changes: { lastOtpCounter: counter } } : { result: 'used' };
  }
}
