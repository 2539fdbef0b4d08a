import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { SecurityDevice, type SecurityDeviceKind } from './security-device.entity.js';

const MAX_FAIL_COUNTS: Record<SecurityDeviceKind, number> = { digital_otp: 5, security_card: 3 };

export type CodeCheck =
  | { result: 'correct'; changes: Partial<Pick<SecurityDevice, 'lastOtpCounter' | 'cardChallenge'>> }
  | { result: 'incorrect' }
  | { result: 'used' };

type EvaluateCode = (lockedDevice: SecurityDevice) => CodeCheck;

/** Counts failures and suspends. The row lock lets only one of several parallel requests use a code. */
@Injectable()
export class CodeAttemptsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly notificationsService: NotificationsService,
  ) {}

  async verifyAttempt(securityDeviceId: string, evaluateCode: EvaluateCode): Promise<void> {
    // Thrown after the commit, because an exception inside the transaction would roll back failCount.
    const error = await this.dataSource.transaction((manager) =>
      this.recordAttempt(manager, securityDeviceId, evaluateCode),
    );
    if (error) {
      throw error;
    }
  }

  private async recordAttempt(
    manager: EntityManager,
    id: string,
    evaluateCode: EvaluateCode,
  ): Promise<DomainError | null> {
    const securityDevice = await manager.findOne(SecurityDevice, {
      where: { id },
      lock: { mode: 'pessimistic_write' },
    });
    if (securityDevice?.status !== 'active') {
      return createSuspendedError(id);
    }

    const check = evaluateCode(securityDevice);
    switch (check.result) {
      case 'correct':
        await manager.update(SecurityDevice, { id }, { ...check.changes, failCount: 0 });
        return null;
      case 'used':
        return new DomainError('SECURITY_CODE_USED', `code was already used on security device ${id}`);
      case 'incorrect':
        return this.recordFailure(manager, securityDevice);
    }
  }

  private async recordFailure(
    manager: EntityManager,
    { id, userId, kind, failCount }: SecurityDevice,
  ): Promise<DomainError> {
    const remainingAttempts = MAX_FAIL_COUNTS[kind] - (failCount + 1);
    await manager.update(
      SecurityDevice,
      { id },
      { failCount: failCount + 1, status: remainingAttempts > 0 ? 'active' : 'suspended' },
    );
    if (remainingAttempts > 0) {
      return new DomainError('SECURITY_CODE_INCORRECT', `code is incorrect for security device ${id}`, {
        remainingAttempts,
      });
    }
    await this.notificationsService.notifyMember(manager, userId, 'security_device_suspended');
    return createSuspendedError(id);
  }
}

export function createSuspendedError(securityDeviceId: string): DomainError {
  return new DomainError('SECURITY_DEVICE_SUSPENDED', `Security device ${securityDeviceId} is suspended`);
}
