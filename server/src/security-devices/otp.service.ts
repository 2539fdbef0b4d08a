import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Secret, TOTP } from 'otpauth';
import { type EntityManager, IsNull, Repository } from 'typeorm';
import { CryptoService } from '../common/crypto/crypto.service.js';
import type { Device } from '../sessions/device.entity.js';
import { CodeAttemptsService, type CodeVerdict } from './code-attempts.service.js';
import type { OtpSecretDto } from './dto/security-device.dto.js';
import { SecurityDevice } from './security-device.entity.js';

const SECRET_SIZE_BYTES = 20;
/** Accepts the previous and the next 30-second step, for typing time and clock drift. */
const ACCEPTED_STEP_WINDOW = 1;

/** RFC 6238 codes with the parameters that every authenticator app supports: SHA-1, 6 digits, 30 seconds. */
@Injectable()
export class OtpService {
  constructor(
    @InjectRepository(SecurityDevice) private readonly securityDevices: Repository<SecurityDevice>,
    private readonly cryptoService: CryptoService,
    private readonly codeAttemptsService: CodeAttemptsService,
  ) {}

  /** Creates an OTP that is not registered yet, and discards any other unregistered one. */
  async createOtp({ id, userId, platform }: Device): Promise<OtpSecretDto> {
    const totp = new TOTP({ issuer: 'Ondam', label: 'OTP', secret: new Secret({ size: SECRET_SIZE_BYTES }) });
    await this.securityDevices.delete({ userId, kind: 'digital_otp', registeredAt: IsNull() });
    const otp = await this.securityDevices.save({
      userId,
      kind: 'digital_otp',
      serial: randomUUID(),
      deviceId: platform === 'web' ? null : id,
      encryptedOtpSecret: this.cryptoService.encryptText(totp.secret.base32),
    });
    return { securityDeviceId: otp.id, uri: totp.toString() };
  }

  verifyCode({ id }: SecurityDevice, code: string): Promise<void> {
    return this.codeAttemptsService.verifyAttempt(id, (lockedOtp) => this.evaluateCode(lockedOtp, code));
  }

  async revokeOtp(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(SecurityDevice, { userId, kind: 'digital_otp' });
  }

  private evaluateCode({ id, encryptedOtpSecret, lastOtpCounter }: SecurityDevice, code: string): CodeVerdict {
    if (!encryptedOtpSecret) {
      throw new Error(`Security device ${id} has no OTP secret`);
    }
    const totp = new TOTP({ secret: this.cryptoService.decryptText(encryptedOtpSecret) });
    const timestamp = Date.now();
    // otpauth throws on a token with multi-byte characters.
    const stepOffset = /^\d+$/.test(code)
      ? totp.validate({ token: code, timestamp, window: ACCEPTED_STEP_WINDOW })
      : null;
    if (stepOffset === null) {
      return { result: 'incorrect' };
    }
    const counter = totp.counter({ timestamp }) + stepOffset;
    return counter > lastOtpCounter ? { result: 'correct', changes: { lastOtpCounter: counter } } : { result: 'used' };
  }
}
