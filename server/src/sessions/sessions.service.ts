import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, MoreThan, Not } from 'typeorm';
import { generateToken, hashToken } from '../common/crypto/opaque-token.js';
import { getInstantAfter, SECONDS_PER_DAY } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import { AccessTokensService } from './access-tokens.service.js';
import { ClosedAccountToken } from './closed-account-token.entity.js';
import { Device, type Platform } from './device.entity.js';
import { RefreshToken } from './refresh-token.entity.js';
import { Session } from './session.entity.js';

const PHONE_SESSION_TTL_SECONDS = 30 * SECONDS_PER_DAY;
/** Exceeds the access token's 10 minutes plus the app's keep-alive interval (5) and idle timeout (10). */
const WEB_SESSION_TTL_SECONDS = 30 * 60;
const INSERT_CHUNK_SIZE = 1000;

export interface IssuedTokens {
  userId: string;
  platform: Platform;
  accessToken: string;
  refreshToken: string;
  deviceToken?: string;
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly accessTokensService: AccessTokensService,
  ) {}

  async createSession(manager: EntityManager, device: Device): Promise<IssuedTokens> {
    const session = manager.create(Session, { userId: device.userId, deviceId: device.id, lastUsedTokenId: null });
    return this.issueTokens(manager, session, device.platform);
  }

  async refreshSession(refreshToken: string | undefined): Promise<IssuedTokens> {
    // Thrown after the commit, because an exception inside the transaction would roll back a revocation.
    const tokens = refreshToken
      ? await this.dataSource.transaction((manager) => this.rotateToken(manager, refreshToken))
      : null;
    if (tokens) {
      return tokens;
    }
    if (
      refreshToken &&
      (await this.dataSource.manager.existsBy(ClosedAccountToken, { tokenHash: hashToken(refreshToken) }))
    ) {
      throw new DomainError('ACCOUNT_CLOSED', 'refreshToken belongs to an account that was closed');
    }
    throw new DomainError('TOKEN_INVALID', 'refreshToken is missing, unknown, expired or superseded');
  }

  async revokeSession(id: string): Promise<void> {
    await this.dataSource.manager.delete(Session, { id });
  }

  async revokeAllSessions(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(Session, { userId });
  }

  async revokeSessionsOfClosedAccount(manager: EntityManager, userId: string): Promise<void> {
    const tokens = await manager.findBy(RefreshToken, { session: { userId } });
    await manager.save(
      ClosedAccountToken,
      tokens.map(({ tokenHash }) => ({ tokenHash, closedAt: new Date() })),
      { chunk: INSERT_CHUNK_SIZE },
    );
    await this.revokeAllSessions(manager, userId);
  }

  async revokeOtherSessions(manager: EntityManager, { id, userId }: Device): Promise<void> {
    await manager.delete(Session, { userId, deviceId: Not(id) });
  }

  private async rotateToken(manager: EntityManager, refreshToken: string): Promise<IssuedTokens | null> {
    const token = await manager.findOneBy(RefreshToken, { tokenHash: hashToken(refreshToken) });
    if (!token) {
      return null;
    }
    const session = await manager.findOne(Session, {
      where: { id: token.sessionId, expiresAt: MoreThan(new Date()) },
      lock: { mode: 'pessimistic_write' },
    });
    if (!session) {
      return null;
    }

    // The last used token stays valid because the response with its successor may have been lost.
    const isCurrent = token.id === session.lastUsedTokenId || token.predecessorId === session.lastUsedTokenId;
    if (!isCurrent) {
      await manager.delete(Session, { id: session.id });
      return null;
    }

    session.lastUsedTokenId = token.id;
    const { platform } = await manager.findOneByOrFail(Device, { id: session.deviceId });
    return this.issueTokens(manager, session, platform);
  }

  /** Saves `session` with a new expiry and returns its next pair of tokens. */
  private async issueTokens(manager: EntityManager, session: Session, platform: Platform): Promise<IssuedTokens> {
    session.expiresAt = getInstantAfter(platform === 'web' ? WEB_SESSION_TTL_SECONDS : PHONE_SESSION_TTL_SECONDS);
    const { id: sessionId, userId, lastUsedTokenId } = await manager.save(session);

    const refreshToken = generateToken();
    await manager.insert(RefreshToken, {
      sessionId,
      predecessorId: lastUsedTokenId,
      tokenHash: hashToken(refreshToken),
    });
    const accessToken = this.accessTokensService.signAccessToken({ userId, sessionId });
    return { userId, platform, accessToken, refreshToken };
  }
}
