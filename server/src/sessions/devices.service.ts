import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, Repository } from 'typeorm';
import { generateToken, hashToken } from '../common/crypto/opaque-token.js';
import { DomainError } from '../common/errors/domain-error.js';
import { Device } from './device.entity.js';

export type DeviceDescription = Pick<Device, 'deviceId' | 'deviceName' | 'platform'>;

interface DeviceRegistration {
  device: Device;
  deviceToken: string;
}

@Injectable()
export class DevicesService {
  constructor(@InjectRepository(Device) private readonly devices: Repository<Device>) {}

  /** Registering a known device again replaces its token. */
  async registerDevice(
    manager: EntityManager,
    userId: string,
    { deviceId, deviceName, platform }: DeviceDescription,
  ): Promise<DeviceRegistration> {
    const deviceToken = generateToken();
    await manager.upsert(
      Device,
      { userId, deviceId, deviceName, platform, tokenHash: hashToken(deviceToken), registeredAt: new Date() },
      ['userId', 'deviceId'],
    );
    return { device: await manager.findOneByOrFail(Device, { userId, deviceId }), deviceToken };
  }

  async getDeviceByToken(deviceToken: string | undefined): Promise<Device> {
    const device = deviceToken ? await this.devices.findOneBy({ tokenHash: hashToken(deviceToken) }) : null;
    if (!device) {
      throw new DomainError('DEVICE_TOKEN_INVALID', 'deviceToken is missing or belongs to no registered device');
    }
    return device;
  }
}
