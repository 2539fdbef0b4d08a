import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { DataSource } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';
import type { Principal } from '../common/http/principal.decorator.js';
import { type PreparedQuery, runPreparedQuery } from '../database/prepared-query.js';
import { createRowLoader } from '../database/row-loader.js';

const ACCESS_TOKEN_TTL_SECONDS = 600;

const SESSION_QUERY: PreparedQuery = { name: 'sessions_by_id', text: 'SELECT id FROM sessions WHERE id = ANY($1)' };

interface AccessTokenClaims {
  sub: string;
  sid: string;
}

@Injectable()
export class AccessTokensService {
  private readonly loadSessions = createRowLoader(
    (ids) => runPreparedQuery<{ id: string }>(this.dataSource, SESSION_QUERY, [ids]),
    ({ id }) => id,
  );

  constructor(
    private readonly dataSource: DataSource,
    private readonly jwtService: JwtService,
  ) {}

  signAccessToken({ userId, sessionId }: Principal): string {
    const claims: AccessTokenClaims = { sub: userId, sid: sessionId };
    return this.jwtService.sign(claims, { expiresIn: ACCESS_TOKEN_TTL_SECONDS });
  }

  /** Looks the session up on every call, so a sign-out takes effect at once on all instances. */
  async verifyAccessToken(accessToken: string): Promise<Principal> {
    const { sub: userId, sid: sessionId } = this.readClaims(accessToken);
    const sessions = await this.loadSessions(sessionId);
    if (sessions.length === 0) {
      throw new DomainError('TOKEN_INVALID', `Session ${sessionId} is revoked`);
    }
    return { userId, sessionId };
  }

  private readClaims(accessToken: string): AccessTokenClaims {
    try {
      return this.jwtService.verify<AccessTokenClaims>(accessToken);
    } catch {
      throw new DomainError('TOKEN_INVALID', 'accessToken is malformed or expired');
    }
  }
}
