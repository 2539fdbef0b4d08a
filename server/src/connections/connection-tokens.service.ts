import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { CryptoService } from '../common/crypto/crypto.service.js';
import { MyDataGateway } from '../gateways/my-data/my-data.gateway.js';
import { MyDataRefusal, type MyDataTokens } from '../gateways/my-data/my-data.types.js';
import { JobRunner } from '../jobs/job-runner.service.js';
import { UsersService } from '../users/users.service.js';
import { Connection } from './connection.entity.js';
import { enqueueRevocation, REVOKE_TOKENS_JOB } from './connection.jobs.js';

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

/** The connection was deleted, or received a new consent, while its job was running. */
export class SyncSupersededError extends Error {}

/** Issues, refreshes and revokes the tokens of a connection. */
@Injectable()
export class ConnectionTokensService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly jobRunner: JobRunner,
    private readonly cryptoService: CryptoService,
    private readonly usersService: UsersService,
    private readonly myDataGateway: MyDataGateway,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(REVOKE_TOKENS_JOB, ({ institutionCode, encryptedTokens }) =>
      this.myDataGateway.revokeTokens(institutionCode, this.decryptTokens(encryptedTokens).refreshToken),
    );
  }

  /** Calls `sendRequests`, and once more with a new token if the institution refuses the first. */
  async runWithAccessToken<Result>(
    connection: Connection,
    sendRequests: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const { isConsentDelivered, encryptedTokens, institutionCode } = connection;
    const tokens =
      isConsentDelivered && encryptedTokens
        ? this.decryptTokens(encryptedTokens)
        : await this.deliverConsent(connection);
    try {
      return await sendRequests(tokens.accessToken);
    } catch (error) {
      if (!(error instanceof MyDataRefusal && error.reason === 'token_expired')) {
        throw error;
      }
      const refreshedTokens = await this.myDataGateway.refreshTokens(institutionCode, tokens.refreshToken);
      await this.saveTokens(connection, refreshedTokens);
      return sendRequests(refreshedTokens.accessToken);
    }
  }

  private async deliverConsent(connection: Connection): Promise<MyDataTokens> {
    const { userId, institutionCode, consentUntil, consentMethod } = connection;
    const ci = await this.usersService.getCi(userId);
    const tokens = await this.myDataGateway.issueTokens(institutionCode, ci, {
      endDate: consentUntil,
      method: consentMethod,
    });
    await this.saveTokens(connection, tokens);
    return tokens;
  }

  private async saveTokens(connection: Connection, tokens: MyDataTokens): Promise<void> {
    const { manager } = this.dataSource;
    const { id, syncId } = connection;
    const encryptedTokens = this.cryptoService.encryptText(JSON.stringify(tokens));
    const { affected } = await manager.update(
      Connection,
      { id, syncId },
      { encryptedTokens, isConsentDelivered: true },
    );
    if (affected) {
      return;
    }
    // Whoever deleted the connection could not know these tokens.
    if (!(await manager.existsBy(Connection, { id }))) {
      await enqueueRevocation(manager, connection, encryptedTokens);
    }
    throw new SyncSupersededError(`syncId ${syncId} of connection ${id} is no longer pending`);
  }

  private decryptTokens(encryptedTokens: string): MyDataTokens {
    return tokensSchema.parse(JSON.parse(this.cryptoService.decryptText(encryptedTokens)));
  }
}
