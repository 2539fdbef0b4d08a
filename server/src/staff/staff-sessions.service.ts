import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { MoreThan, Repository } from 'typeorm';
import { generateToken, hashToken } from '../common/crypto/opaque-token.js';
import { getInstantAfter } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import type { StaffAccount } from './staff-account.entity.js';
import { StaffSession } from './staff-session.entity.js';

export const STAFF_SESSION_COOKIE = 'ondam_staff_session';

const IDLE_TTL_SECONDS = 1800;
export const STAFF_SESSION_MAX_AGE_SECONDS = 12 * 3600;

@Injectable()
export class StaffSessionsService {
  constructor(@InjectRepository(StaffSession) private readonly sessions: Repository<StaffSession>) {}

  /** Returns the session token. */
  async createSession(accountId: string): Promise<string> {
    const token = generateToken();
    await this.sessions.insert({
      tokenHash: hashToken(token),
      accountId,
      createdAt: new Date(),
      lastUsedAt: new Date(),
    });
    return token;
  }

  /** Returns the session's account and restarts the idle timeout. */
  async resumeSession(token: string): Promise<StaffAccount> {
    const tokenHash = hashToken(token);
    const [session] = await this.sessions.find({
      where: {
        tokenHash,
        createdAt: MoreThan(getInstantAfter(-STAFF_SESSION_MAX_AGE_SECONDS)),
        lastUsedAt: MoreThan(getInstantAfter(-IDLE_TTL_SECONDS)),
        account: { isActive: true },
      },
      relations: { account: true },
    });
    if (!session) {
      throw new DomainError('TOKEN_INVALID', 'The staff session cookie is missing, unknown or expired');
    }
    await this.sessions.update({ tokenHash }, { lastUsedAt: new Date() });
    return session.account;
  }

  async revokeSession(token: string): Promise<void> {
    await this.sessions.delete({ tokenHash: hashToken(token) });
  }
}
