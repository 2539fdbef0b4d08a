import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { ContractsService } from '../contracts/contracts.service.js';
import { CoreAccountsGateway } from '../gateways/core-system/core-accounts.gateway.js';
import { CoreContractsGateway } from '../gateways/core-system/core-contracts.gateway.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import type { JobDefinition } from '../jobs/job-definition.js';
import { JobRunner } from '../jobs/job-runner.service.js';
import { PaymentAccountsService } from '../payment-accounts/payment-accounts.service.js';
import { TransactionsService } from '../transactions/transactions.service.js';
import { UsersService } from '../users/users.service.js';

const SYNC_CONTRACTS_JOB: JobDefinition<{ userId: string }> = {
  name: 'sync_contracts',
  gateway: 'core_system',
  payloadSchema: z.object({ userId: z.uuid() }),
};

@Injectable()
export class ContractSyncService implements OnModuleInit {
  private readonly logger = new Logger(ContractSyncService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly jobRunner: JobRunner,
    private readonly usersService: UsersService,
    private readonly contractsService: ContractsService,
    private readonly transactionsService: TransactionsService,
    private readonly paymentAccountsService: PaymentAccountsService,
    private readonly coreContractsGateway: CoreContractsGateway,
    private readonly coreAccountsGateway: CoreAccountsGateway,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(SYNC_CONTRACTS_JOB, ({ userId }) => this.syncContracts(userId));
  }

  /** Copies the member's contracts, history and payment accounts from the core system. */
  async syncContracts(userId: string): Promise<void> {
    const ci = await this.usersService.getCi(userId);
    const requestedAt = new Date();
    const [coreContracts, coreAccounts] = await Promise.all([
      this.coreContractsGateway.listContracts(ci),
      this.coreAccountsGateway.listAccounts(ci),
    ]);

    await this.dataSource.transaction(async (manager) => {
      // First, because its row lock serializes parallel syncs that could otherwise deadlock.
      await this.contractsService.markSynced(manager, userId);
      for (const { contract, history } of coreContracts) {
        const contractId = await this.contractsService.saveCoreContract(manager, userId, contract);
        await this.transactionsService.importHistory(manager, { userId, contractId }, history);
      }
      await this.paymentAccountsService.replaceAccounts(manager, userId, coreAccounts, requestedAt);
    });
  }

  /** For sign-in, which must succeed while the core system is down. */
  async syncOrScheduleRetry(userId: string): Promise<void> {
    try {
      await this.syncContracts(userId);
    } catch (error) {
      this.logger.error(error);
      await this.scheduleSync(this.dataSource.manager, userId);
    }
  }

  async scheduleSync(manager: EntityManager, userId: string): Promise<void> {
    await enqueueJob(manager, SYNC_CONTRACTS_JOB, { payload: { userId }, key: userId });
  }
}
