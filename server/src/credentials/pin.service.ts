import { Inject, Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import { DataSource, type EntityManager } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { UsersService } from '../users/users.service.js';
import { validatePinStrength } from './pin-policy.js';

const MAX_PIN_FAIL_COUNT = 5;

@Injectable()
export class PinService {
  private readonly pepper: Buffer;

  constructor(
    @Inject(CONFIG) config: Config,
    private readonly dataSource: DataSource,
    private readonly usersService: UsersService,
  ) {
    this.pepper = Buffer.from(config.PIN_PEPPER);
  }

  /** Refuses a weak PIN; otherwise returns its argon2id hash. */
  async hashNewPin(pin: string, birthDate: string): Promise<string> {
    validatePinStrength(pin, birthDate);
    return hash(pin, { secret: this.pepper });
  }

  async replacePin(manager: EntityManager, userId: string, simplePinHash: string): Promise<void> {
    await this.usersService.updatePinState(manager, userId, { simplePinHash, pinFailCount: 0, pinLocked: false });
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
    const user = await this.usersService.lockUser(manager, userId);
    if (user.pinLocked) {
      return MAX_PIN_FAIL_COUNT;
    }

    const isCorrect = await verify(user.simplePinHash, pin, { secret: this.pepper });
    const pinFailCount = isCorrect ? 0 : user.pinFailCount + 1;
    await this.usersService.updatePinState(manager, userId, {
      pinFailCount,
      pinLocked: pinFailCount >= MAX_PIN_FAIL_COUNT,
    });
    return pinFailCount;
  }
}
