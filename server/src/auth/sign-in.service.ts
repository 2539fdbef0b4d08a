import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { SIGN_IN_SCOPE } from '../challenges/challenges.service.js';
import { ContractSyncService } from '../contract-sync/contract-sync.service.js';
import { BiometricsService } from '../credentials/biometrics.service.js';
import { PinService } from '../credentials/pin.service.js';
import type { Device } from '../sessions/device.entity.js';
import { LoginRecordsService, type SignInAttempt } from '../sessions/login-records.service.js';
import { type IssuedTokens, SessionsService } from '../sessions/sessions.service.js';
import type { BiometricSignInDto, PinSignInDto } from './dto/sign-in.dto.js';

interface SignInDevice {
  device: Device;
  deviceToken?: string;
}

@Injectable()
export class SignInService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly pinService: PinService,
    private readonly biometricsService: BiometricsService,
    private readonly sessionsService: SessionsService,
    private readonly loginRecordsService: LoginRecordsService,
    private readonly contractSyncService: ContractSyncService,
  ) {}

  async signInWithPin(device: Device, { pin, simPhone }: PinSignInDto): Promise<IssuedTokens> {
    await this.loginRecordsService.verifyAttempt({ ...device, method: 'pin', simPhone }, () =>
      this.pinService.verifyPin(device.userId, pin),
    );
    return this.completeSignIn({ method: 'pin', simPhone }, () => Promise.resolve({ device }));
  }

  async signInWithBiometrics(device: Device, { simPhone, ...proof }: BiometricSignInDto): Promise<IssuedTokens> {
    await this.loginRecordsService.verifyAttempt({ ...device, method: 'biometric', simPhone }, () =>
      this.biometricsService.verifyProof(device, proof, SIGN_IN_SCOPE),
    );
    return this.completeSignIn({ method: 'biometric', simPhone }, () => Promise.resolve({ device }));
  }

  /** The end of every sign-in. `prepareDevice` runs in the transaction that creates the session. */
  async completeSignIn(
    attempt: Pick<SignInAttempt, 'method' | 'simPhone'>,
    prepareDevice: (manager: EntityManager) => Promise<SignInDevice>,
  ): Promise<IssuedTokens> {
    const tokens = await this.dataSource.transaction(async (manager) => {
      const { device, deviceToken } = await prepareDevice(manager);
      await this.loginRecordsService.recordSuccess(manager, { ...device, ...attempt });
      return { ...(await this.sessionsService.createSession(manager, device)), deviceToken };
    });
    await this.contractSyncService.syncOrScheduleRetry(tokens.userId);
    return tokens;
  }
}
