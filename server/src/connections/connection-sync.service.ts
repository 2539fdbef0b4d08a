import { randomUUID } from 'node:crypto';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { IsNull, Repository } from 'typeorm';
import { AssetsService } from '../assets/assets.service.js';
import { CryptoService } from '../common/crypto/crypto.service.js';
import { addToDate, getToday } from '../common/dates.js';
import { MyDataGateway } from '../gateways/my-data/my-data.gateway.js';
import { type HoldingList, MyDataRefusal, responseCacheSchema } from '../gateways/my-data/my-data.types.js';
import { JobRunner } from '../jobs/job-runner.service.js';
import { canSync } from './connection-state.js';
import { ConnectionTokensService, SyncSupersededError } from './connection-tokens.service.js';
import { Connection } from './connection.entity.js';
import { enqueueSync, type PendingSync, SYNC_CONNECTION_JOB } from './connection.jobs.js';

/** The member watches the progress, so the retries are few and soon. */
const RETRY_DELAYS_SECONDS = [1, 3];

/** The job that copies one institution's holdings. */
@Injectable()
export class ConnectionSyncService implements OnModuleInit {
  private readonly logger = new Logger(ConnectionSyncService.name);

  constructor(
    @InjectRepository(Connection) private readonly connections: Repository<Connection>,
    private readonly jobRunner: JobRunner,
    private readonly cryptoService: CryptoService,
    private readonly assetsService: AssetsService,
    private readonly tokensService: ConnectionTokensService,
    private readonly myDataGateway: MyDataGateway,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(SYNC_CONNECTION_JOB, (sync) => this.runSync(sync));
  }

  /** Starts the next attempt under a new `syncId`, or marks the connection as failed after the last. */
  async failAttempt(connection: Connection): Promise<void> {
    const { id, syncId, syncFailCount } = connection;
    if (syncId === null) {
      return;
    }
    const delaySeconds = RETRY_DELAYS_SECONDS[syncFailCount];
    if (delaySeconds === undefined) {
      await this.connections.update({ id, syncId }, { state: 'error', syncId: null });
      return;
    }
    const nextAttempt = { syncId: randomUUID(), syncFailCount: syncFailCount + 1, syncStartedAt: null };
    await this.connections.manager.transaction(async (manager) => {
      const { affected } = await manager.update(Connection, { id, syncId }, nextAttempt);
      if (affected) {
        await enqueueSync(manager, { ...connection, ...nextAttempt }, delaySeconds);
      }
    });
  }

  private async runSync(sync: PendingSync): Promise<void> {
    const { affected } = await this.connections.update(
      { ...sync, syncStartedAt: IsNull() },
      { syncStartedAt: new Date() },
    );
    const connection = await this.connections
      .createQueryBuilder('connection')
      .addSelect(['connection.encryptedTokens', 'connection.encryptedResponses'])
      .where(sync)
      .getOne();
    if (!connection) {
      return;
    }
    if (!affected) {
      // An earlier run started this attempt and stored no result, as happens when its process crashes.
      await this.failAttempt(connection);
      return;
    }
    if (!canSync(connection)) {
      await this.saveExpiry(sync, connection.consentUntil);
      return;
    }

    try {
      await this.saveHoldings(sync, connection.userId, await this.fetchHoldings(connection));
    } catch (error) {
      if (error instanceof MyDataRefusal && error.reason === 'consent_ended') {
        await this.saveExpiry(sync, addToDate(getToday(), { days: -1 }));
      } else if (!(error instanceof SyncSupersededError)) {
        this.logger.warn(error);
        await this.failAttempt(connection);
      }
    }
  }

  private async fetchHoldings(connection: Connection): Promise<HoldingList> {
    const {
      institutionCode: code,
      institutionName: name,
      institutionNameEn: nameEn,
      industry,
      encryptedResponses,
    } = connection;
    const previousResponses = encryptedResponses
      ? responseCacheSchema.parse(JSON.parse(this.cryptoService.decryptText(encryptedResponses)))
      : {};
    const request = { institution: { code, name, nameEn, industry }, type: connection.syncType, previousResponses };
    try {
      return await this.tokensService.runWithAccessToken(connection, (accessToken) =>
        this.myDataGateway.listHoldings({ ...request, accessToken }, connection.consentScope),
      );
    } catch (error) {
      if (error instanceof MyDataRefusal && error.reason === 'not_a_customer') {
        return { holdings: [], responseCache: {} };
      }
      throw error;
    }
  }

  private async saveHoldings(
    sync: PendingSync,
    userId: string,
    { holdings, responseCache }: HoldingList,
  ): Promise<void> {
    const encryptedResponses = this.cryptoService.encryptText(JSON.stringify(responseCache));
    await this.connections.manager.transaction(async (manager) => {
      // The update also locks the row, so a parallel unlink deletes these assets too.
      const { affected } = await manager.update(Connection, sync, {
        state: 'active',
        syncId: null,
        lastSyncAt: new Date(),
        encryptedResponses,
      });
      if (affected) {
        await this.assetsService.replaceHoldings(manager, { userId, connectionId: sync.id }, holdings);
      }
    });
  }

  private async saveExpiry(sync: PendingSync, consentUntil: string): Promise<void> {
    await this.connections.update(sync, {
      state: 'expired',
      consentUntil,
      syncId: null,
      encryptedTokens: null,
      encryptedResponses: null,
    });
  }
}
