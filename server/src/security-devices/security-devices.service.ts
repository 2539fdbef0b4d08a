import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, IsNull, Not, Repository } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';
import { removeDigitSeparators } from '../common/typed-text.js';
import { OtpService } from './otp.service.js';
import { SecurityCardsService } from './security-cards.service.js';
import { SecurityDevice } from './security-device.entity.js';

@Injectable()
export class SecurityDevicesService {
  constructor(
    @InjectRepository(SecurityDevice) private readonly securityDevices: Repository<SecurityDevice>,
    private readonly otpService: OtpService,
    private readonly securityCardsService: SecurityCardsService,
  ) {}

  /** At most one of each kind, suspended ones included. */
  listRegisteredDevices(userId: string): Promise<SecurityDevice[]> {
    return this.securityDevices.find({ where: { userId, registeredAt: Not(IsNull()) }, order: { kind: 'ASC' } });
  }

  async getSecurityDevice(userId: string, id: string): Promise<SecurityDevice> {
    const securityDevice = await this.securityDevices.findOneBy({ id, userId });
    if (!securityDevice) {
      throw new DomainError('NOT_FOUND', `Security device ${id} not found`);
    }
    return securityDevice;
  }

  verifyCode(securityDevice: SecurityDevice, typedCode: string): Promise<void> {
    const verifier = securityDevice.kind === 'digital_otp' ? this.otpService : this.securityCardsService;
    return verifier.verifyCode(securityDevice, removeDigitSeparators(typedCode));
  }

  /** Replaces the member's current device of the same kind. */
  async markRegistered(manager: EntityManager, { id, userId, kind }: SecurityDevice): Promise<void> {
    await manager.update(SecurityDevice, { userId, kind }, { registeredAt: null });
    await manager.update(SecurityDevice, { id }, { registeredAt: new Date() });
  }

  async deleteSecurityDevices(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(SecurityDevice, { userId });
  }
}
