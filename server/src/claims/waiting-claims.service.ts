import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { In, Repository } from 'typeorm';
import { Claim } from './claim.entity.js';

@Injectable()
export class WaitingClaimsService {
  constructor(@InjectRepository(Claim) private readonly claims: Repository<Claim>) {}

  /** The claims that cannot proceed without the member, most recently changed first. */
  listWaitingClaims(userId: string): Promise<Claim[]> {
    return this.claims.find({
      where: [
        { userId, state: In(['draft', 'more_info']) },
        { userId, isPayoutRefused: true },
      ],
      relations: { contract: true },
      order: { updatedAt: 'DESC' },
    });
  }
}
