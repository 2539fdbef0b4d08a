import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { PhoneVerificationsService } from '../auth/phone-verifications.service.js';
import { DomainError } from '../common/errors/domain-error.js';
import { PinService } from '../credentials/pin.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { DevicesService } from '../sessions/devices.service.js';
import { SessionsService } from '../sessions/sessions.service.js';
import type { User } from '../users/user.entity.js';
import { UsersService } from '../users/users.service.js';
import type { LiftFreezeDto, LiftHoldDto } from './dto/account-freeze.dto.js';

@Injectable()
export class AccountFreezeService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly usersService: UsersService,
    private readonly notificationsService: NotificationsService,
    private readonly devicesService: DevicesService,
    private readonly sessionsService: SessionsService,
    private readonly pinService: PinService,
    private readonly phoneVerificationsService: PhoneVerificationsService,
  ) {}

  /** Returns the frozen member. A repeated call changes nothing. */
  async freezeAccount(sessionId: string): Promise<User> {
    const device = await this.devicesService.getSessionDevice(sessionId);
    return this.dataSource.transaction(async (manager) => {
      const user = await this.usersService.lockMember(manager, device.userId);
      if (!user.frozenAt) {
        user.frozenAt = new Date();
        await this.usersService.updateFrozenAt(manager, user.id, user.frozenAt);
        await this.sessionsService.revokeOtherSessions(manager, device);
        await this.notificationsService.notifyMember(manager, user.id, 'account_frozen');
      }
      return user;
    });
  }

  async getLiftHold(userId: string): Promise<LiftHoldDto> {
    const holdEnd = this.pinService.getResetHoldEnd(await this.usersService.getUser(userId));
    return { holdEndsAt: holdEnd?.toISOString() ?? null };
  }

  async liftFreeze(userId: string, { verificationToken, pin }: LiftFreezeDto): Promise<void> {
    const user = await this.usersService.getUser(userId);
    // A retry after a lost response.
    if (!user.frozenAt) {
      return;
    }
    const verifiedAt = await this.verifySamePerson(userId, verificationToken);
    this.validateLift(user, verifiedAt);
    await this.pinService.verifyPin(userId, pin);

    await this.dataSource.transaction(async (manager) => {
      const lockedUser = await this.usersService.lockMember(manager, userId);
      if (!lockedUser.frozenAt) {
        return;
      }
      // A PIN reset or a new freeze may have committed since the first validation.
      this.validateLift(lockedUser, verifiedAt);
      await this.phoneVerificationsService.consumeToken(manager, verificationToken);
      await this.usersService.updateFrozenAt(manager, userId, null);
      await this.notificationsService.notifyMember(manager, userId, 'account_freeze_lifted');
    });
  }

  /** Returns when the SMS code was verified. No refusal is a 401, which a client takes for the end of its session. */
  private async verifySamePerson(userId: string, verificationToken: string): Promise<Date> {
    const verification = await this.phoneVerificationsService.findCompletedVerification(verificationToken);
    if (!verification) {
      throw new DomainError('REVERIFICATION_REQUIRED', 'verificationToken is unknown, expired or already used');
    }
    if (verification.identity.ci !== (await this.usersService.getCi(userId))) {
      throw new DomainError('VERIFIED_PERSON_MISMATCH', `The CI of verificationToken is not that of userId ${userId}`);
    }
    return verification.verifiedAt;
  }

  private validateLift(user: User, verifiedAt: Date): void {
    const holdEnd = this.pinService.getResetHoldEnd(user);
    if (holdEnd) {
      throw new DomainError('FREEZE_LIFT_ON_HOLD', `A PIN reset delays the lift until ${holdEnd.toISOString()}`);
    }
    // The caller of a scam may have obtained an SMS code just before the freeze.
    if (user.frozenAt && verifiedAt < user.frozenAt) {
      throw new DomainError('REVERIFICATION_REQUIRED', 'verificationToken was issued before the freeze');
    }
  }
}
