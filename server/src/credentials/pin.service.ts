import { Inject, Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, Not } from 'typeorm';
import { PasswordHasher } from '../common/crypto/password-hasher.service.js';
import { DomainError } from '../common/errors/domain-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import type { Device } from '../sessions/device.entity.js';
import { SessionsService } from '../sessions/sessions.service.js';
import type { User } from '../users/user.entity.js';
import { UsersService } from '../users/users.service.js';
import { AuthMethodsService } from './auth-methods.service.js';
import type { ChangePinDto } from './dto/auth-method.dto.js';
import { validatePinStrength } from './pin-policy.js';

const MAX_PIN_FAIL_COUNT = 5;

@Injectable()
export class PinService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly dataSource: DataSource,
    private readonly usersService: UsersService,
    private readonly sessionsService: SessionsService,
    private readonly authMethodsService: AuthMethodsService,
    private readonly notificationsService: NotificationsService,
    private readonly passwordHasher: PasswordHasher,
  ) {}

  /** Refuses a weak PIN; otherwise returns its argon2id hash. */
  async hashNewPin(pin: string, birthDate: string): Promise<string> {
    validatePinStrength(pin, birthDate);
    return this.passwordHasher.hashPassword(pin);
  }

  /** Lists a PIN that was just chosen among the member's sign-in methods. */
  async activatePin(manager: EntityManager, userId: string): Promise<void> {
    await this.authMethodsService.activateMethod({ userId, kind: 'pin', credentialId: userId }, manager);
  }

  /** Replaces a forgotten or locked PIN. Biometrics, which the old PIN authorized, end with it. */
  async resetPin(manager: EntityManager, userId: string, simplePinHash: string): Promise<void> {
    await this.usersService.updatePinState(manager, userId, {
      simplePinHash,
      pinFailCount: 0,
      pinLocked: false,
      pinResetAt: new Date(),
    });
    await this.activatePin(manager, userId);
    await this.authMethodsService.deactivateMethods({ userId, kind: 'biometric' }, manager);
    await this.notificationsService.notifyMember(manager, userId, 'pin_reset');
  }

  /** Whoever holds the member's phone can reset the PIN, so a reset starts a hold. Null if none is running. */
  getResetHoldEnd({ pinResetAt }: User): Date | null {
    const holdEnd = pinResetAt && new Date(pinResetAt.getTime() + this.config.PIN_RESET_HOLD_SECONDS * 1000);
    return holdEnd && holdEnd > new Date() ? holdEnd : null;
  }

  async validatePinChange(userId: string, { currentPin, newPin }: ChangePinDto): Promise<void> {
    if (newPin === currentPin) {
      throw new DomainError('PIN_UNCHANGED', 'newPin equals currentPin');
    }
    const { birthDate } = await this.usersService.getUser(userId);
    validatePinStrength(newPin, birthDate);
  }

  /** The old PIN may have leaked, so the other devices lose their sessions and biometrics. */
  async changePin(device: Device, request: ChangePinDto): Promise<void> {
    const { userId } = device;
    await this.validatePinChange(userId, request);
    const simplePinHash = await this.passwordHasher.hashPassword(request.newPin);
    await this.verifyPin(userId, request.currentPin);
    await this.dataSource.transaction(async (manager) => {
      await this.usersService.updatePinState(manager, userId, { simplePinHash });
      await this.activatePin(manager, userId);
      await this.authMethodsService.deactivateMethods(
        { userId, kind: 'biometric', credentialId: Not(device.id) },
        manager,
      );
      await this.sessionsService.revokeOtherSessions(manager, device);
      await this.notificationsService.notifyMember(manager, userId, 'pin_changed');
    });
  }

  /** Every PIN check goes through this method, so all of them share one failure counter. */
  async verifyPin(userId: string, pin: string): Promise<void> {
    // Thrown after the commit, because an exception inside the transaction would roll back the counter.
    const failCount = await this.dataSource.transaction((manager) => this.recordAttempt(manager, userId, pin));
    if (failCount >= MAX_PIN_FAIL_COUNT) {
      throw new DomainError('PIN_LOCKED', `pin is locked after ${MAX_PIN_FAIL_COUNT} failed attempts`);
    }
    if (failCount > 0) {
      throw new DomainError('PIN_INCORRECT', 'pin is incorrect', { remainingAttempts: MAX_PIN_FAIL_COUNT - failCount });
    }
  }

  /** Returns the failure count after the attempt. The row lock serializes parallel attempts. */
  private async recordAttempt(manager: EntityManager, userId: string, pin: string): Promise<number> {
    const user = await this.usersService.lockMember(manager, userId);
    if (user.pinLocked) {
      return MAX_PIN_FAIL_COUNT;
    }

    const verifiedHash = await this.passwordHasher.verifyPassword(user.simplePinHash, pin);
    const pinFailCount = verifiedHash ? 0 : user.pinFailCount + 1;
    const pinLocked = pinFailCount >= MAX_PIN_FAIL_COUNT;
    const simplePinHash = verifiedHash ?? user.simplePinHash;
    await this.usersService.updatePinState(manager, userId, { simplePinHash, pinFailCount, pinLocked });
    if (pinLocked) {
      await this.authMethodsService.deactivateMethods({ userId, kind: 'pin' }, manager);
      await this.authMethodsService.deactivateMethods({ userId, kind: 'biometric' }, manager);
      await this.notificationsService.notifyMember(manager, userId, 'pin_locked');
    }
    return pinFailCount;
  }
}
