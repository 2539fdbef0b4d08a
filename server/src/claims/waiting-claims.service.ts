import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { In, Repository } from 'typeorm';
import { createMemberRowLoader } from '../database/row-loader.js';
import { Claim } from './claim.entity.js';

@Injectable()
export class WaitingClaimsService {
  private readonly loadClaims = createMemberRowLoader(this.claims, {
    where: [{ state: In(['draft', 'more_info']) }, { isPayoutRefused: true }],
    relations: { contract: true },
    order: { updatedAt: 'DESC' },
  });

  constructor(@InjectRepository(Claim) private readonly claims: Repository<Claim>) {}

  /** The claims that cannot proceed without the member, most recently changed first. */
  listWaitingClaims(userId: string): Promise<Claim[]> {
    return this.loadClaims(userId);
  }
}
