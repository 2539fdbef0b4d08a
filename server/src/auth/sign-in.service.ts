import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { ContractSyncService } from '../contract-sync/contract-sync.service.js';
import { PinService } from '../credentials/pin.service.js';
import type { Device } from '../sessions/device.entity.js';
import { DevicesService } from '../sessions/devices.service.js';
import { LoginRecordsService } from '../sessions/login-records.service.js';
import { type IssuedTokens, SessionsService } from '../sessions/sessions.service.js';

@Injectable()
export class SignInService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly pinService: PinService,
    private readonly devicesService: DevicesService,
    private readonly sessionsService: SessionsService,
    private readonly loginRecordsService: LoginRecordsService,
    private readonly contractSyncService: ContractSyncService,
  ) {}

  async signInWithPin(deviceToken: string | undefined, pin: string): Promise<IssuedTokens> {
    const device = await this.devicesService.getDeviceByToken(deviceToken);
    await this.verifySignInPin(device, pin);
    const tokens = await this.dataSource.transaction((manager) => this.startSession(manager, device));
    await this.contractSyncService.syncOrScheduleRetry(device.userId);
    return tokens;
  }

  /** Checks the PIN and writes a LoginRecord if it fails. */
  async verifySignInPin({ userId, deviceId }: Pick<Device, 'userId' | 'deviceId'>, pin: string): Promise<void> {
    try {
      await this.pinService.verifyPin(userId, pin);
    } catch (error) {
      await this.loginRecordsService.recordAttempt(this.dataSource.manager, {
        userId,
        deviceId,
        method: 'pin',
        success: false,
      });
      throw error;
    }
  }

  async startSession(manager: EntityManager, device: Device): Promise<IssuedTokens> {
    const { userId, deviceId } = device;
    await this.loginRecordsService.recordAttempt(manager, { userId, deviceId, method: 'pin', success: true });
    return this.sessionsService.createSession(manager, device);
  }
}
