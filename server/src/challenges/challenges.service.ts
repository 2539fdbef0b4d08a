import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { MoreThan, Repository } from 'typeorm';
import { generateToken } from '../common/crypto/opaque-token.js';
import { getInstantAfter } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import { Challenge } from './challenge.entity.js';
import type { ChallengeDto } from './dto/challenge.dto.js';

const CHALLENGE_TTL_SECONDS = 120;

export const SIGN_IN_SCOPE = 'sign-in';

@Injectable()
export class ChallengesService {
  constructor(@InjectRepository(Challenge) private readonly challenges: Repository<Challenge>) {}

  async issueChallenge(scope: string): Promise<ChallengeDto> {
    const text = generateToken();
    await this.challenges.insert({ text, scope, expiresAt: getInstantAfter(CHALLENGE_TTL_SECONDS) });
    return { challenge: text };
  }

  async consumeChallenge(text: string, scope: string): Promise<void> {
    const { affected } = await this.challenges.delete({ text, scope, expiresAt: MoreThan(new Date()) });
    if (!affected) {
      throw new DomainError('CHALLENGE_INVALID', 'challenge is unknown, expired, used or issued for another request');
    }
  }
}
