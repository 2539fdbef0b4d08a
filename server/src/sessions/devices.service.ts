import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, Repository } from 'typeorm';
import { generateToken, hashToken } from '../common/crypto/opaque-token.js';
import { DomainError } from '../common/errors/domain-error.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { Device } from './device.entity.js';
import { LoginRecord } from './login-record.entity.js';
import { Session } from './session.entity.js';

export type DeviceDescription = Pick<Device, 'deviceId' | 'deviceName' | 'platform'>;

@Injectable()
export class DevicesService {
  constructor(
    @InjectRepository(Device) private readonly devices: Repository<Device>,
    private readonly notificationsService: NotificationsService,
  ) {}

  /** Adds the device to the member's list, or updates it. The PIN works there only after `issueDeviceToken`. */
  async saveDevice(
    manager: EntityManager,
    userId: string,
    { deviceId, deviceName, platform }: DeviceDescription,
  ): Promise<Device> {
    const hasSignedInBefore = await manager.existsBy(LoginRecord, { userId });
    if (hasSignedInBefore && !(await manager.existsBy(Device, { userId, deviceId }))) {
      await this.notificationsService.notifyMember(manager, userId, 'device_added');
    }
    await manager
      .createQueryBuilder()
      .insert()
      .into(Device)
      .values({ userId, deviceId, deviceName, platform, registeredAt: new Date() })
      .orUpdate(['device_name', 'platform'], ['user_id', 'device_id'])
      .execute();
    return manager.findOneByOrFail(Device, { userId, deviceId });
  }

  /** Replaces any earlier token of the device. */
  async issueDeviceToken(manager: EntityManager, { id }: Device): Promise<string> {
    const deviceToken = generateToken();
    await manager.update(Device, { id }, { tokenHash: hashToken(deviceToken) });
    return deviceToken;
  }

  async findDeviceByToken(deviceToken: string | undefined): Promise<Device | null> {
    return deviceToken ? this.devices.findOneBy({ tokenHash: hashToken(deviceToken) }) : null;
  }

  async getDeviceByToken(deviceToken: string | undefined): Promise<Device> {
    const device = await this.findDeviceByToken(deviceToken);
    if (!device) {
      throw new DomainError('DEVICE_TOKEN_INVALID', 'deviceToken is missing or belongs to no registered device');
    }
    return device;
  }

  async getSessionDevice(sessionId: string): Promise<Device> {
    const [session] = await this.devices.manager.find(Session, {
      where: { id: sessionId },
      relations: { device: true },
    });
    if (!session) {
      throw new DomainError('TOKEN_INVALID', `Session ${sessionId} is revoked`);
    }
    return session.device;
  }

  listDevices(userId: string): Promise<Device[]> {
    return this.devices.find({ where: { userId }, order: { registeredAt: 'DESC' } });
  }

  /** The deletion cascades to the device's sessions and keys. */
  async removeDevice(userId: string, id: string): Promise<void> {
    await this.devices.manager.transaction(async (manager) => {
      const { affected } = await manager.delete(Device, { id, userId });
      if (!affected) {
        throw new DomainError('NOT_FOUND', `Device ${id} not found`);
      }
      await this.notificationsService.notifyMember(manager, userId, 'device_removed');
    });
  }

  async deleteDevices(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(Device, { userId });
  }
}
