import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';
import { removeDigitSeparators } from '../common/typed-text.js';
import { CoreSecurityCardsGateway } from '../gateways/core-system/core-security-cards.gateway.js';
import { UsersService } from '../users/users.service.js';
import { CARD_CODE_COUNT, createCardChallenge } from './card-challenge.js';
import { CodeAttemptsService, createSuspendedError } from './code-attempts.service.js';
import { SecurityDevice } from './security-device.entity.js';

@Injectable()
export class SecurityCardsService {
  constructor(
    @InjectRepository(SecurityDevice) private readonly securityDevices: Repository<SecurityDevice>,
    private readonly usersService: UsersService,
    private readonly codeAttemptsService: CodeAttemptsService,
    private readonly coreSecurityCardsGateway: CoreSecurityCardsGateway,
  ) {}

  /** Returns the member's card with this serial, ready to answer its challenge. */
  async prepareCard(userId: string, typedSerial: string): Promise<SecurityDevice> {
    const serial = removeDigitSeparators(typedSerial);
    const isIssued =
      /^\d+$/.test(serial) &&
      (await this.coreSecurityCardsGateway.checkIsIssued(await this.usersService.getCi(userId), serial));
    if (!isIssued) {
      throw new DomainError('SECURITY_CARD_NOT_FOUND', `No card with this serial was issued to userId ${userId}`);
    }

    const cardKey = { userId, kind: 'security_card', serial } as const;
    await this.securityDevices
      .createQueryBuilder()
      .insert()
      .values({ ...cardKey, cardCodeCount: CARD_CODE_COUNT, cardChallenge: createCardChallenge() })
      .orIgnore()
      .execute();
    const card = await this.securityDevices.findOneByOrFail(cardKey);
    if (card.status === 'suspended') {
      throw createSuspendedError(card.id);
    }
    return card;
  }

  async verifyCode({ id, userId, serial, cardChallenge }: SecurityDevice, answer: string): Promise<void> {
    if (!cardChallenge) {
      throw new Error(`Security device ${id} has no card challenge`);
    }
    // Asked before the row is locked. The result is revealed only under the lock, so parallel guesses gain nothing.
    const ci = await this.usersService.getCi(userId);
    const isCorrect = await this.coreSecurityCardsGateway.checkAnswer(ci, { ...cardChallenge, serial, answer });

    await this.codeAttemptsService.verifyAttempt(id, (lockedCard) => {
      if (!isDeepStrictEqual(lockedCard.cardChallenge, cardChallenge)) {
        return { result: 'used' };
      }
      return isCorrect
        ? { result: 'correct', changes: { cardChallenge: createCardChallenge(cardChallenge) } }
        : { result: 'incorrect' };
    });
  }
}
