import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { getInstantAfter } from '../common/dates.js';
import { ContractSyncService } from '../contract-sync/contract-sync.service.js';
import { ContractsService } from '../contracts/contracts.service.js';
import type { TransactionOutcome } from '../gateways/core-system/core-transaction.schema.js';
import { GatewayError } from '../gateways/gateway-client.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import { JobRunner } from '../jobs/job-runner.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import type { Transaction } from '../transactions/transaction.entity.js';
import { type NewTransaction, TransactionsService } from '../transactions/transactions.service.js';
import { assertNotFrozen } from '../users/assert-not-frozen.js';
import { UsersService } from '../users/users.service.js';
import { CoreSubmissionService } from './core-submission.service.js';
import { RECHECK_TRANSACTION_JOB, RECONCILE_TRANSACTIONS_JOB } from './settlement.jobs.js';

const RECHECK_DELAY_SECONDS = 30;

/** Moves a transaction from pending to done or failed. Only an answer from the core system ends it. */
@Injectable()
export class SettlementService implements OnModuleInit {
  private readonly logger = new Logger(SettlementService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly jobRunner: JobRunner,
    private readonly usersService: UsersService,
    private readonly contractsService: ContractsService,
    private readonly transactionsService: TransactionsService,
    private readonly contractSyncService: ContractSyncService,
    private readonly coreSubmissionService: CoreSubmissionService,
    private readonly notificationsService: NotificationsService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(RECHECK_TRANSACTION_JOB, ({ userId, transactionId }) =>
      this.recheckTransaction(userId, transactionId),
    );
    this.jobRunner.registerHandler(RECONCILE_TRANSACTIONS_JOB, () => this.rescheduleOverdueRechecks());
  }

  async startSettlement(fields: NewTransaction): Promise<Transaction> {
    // The row and its recheck commit before the core call, so a crash at any later point is recovered.
    const transaction = await this.dataSource.transaction(async (manager) => {
      // A freeze takes the same lock, so no transaction is inserted after it has committed.
      assertNotFrozen(await this.usersService.lockMember(manager, fields.userId));
      const pendingTransaction = await this.transactionsService.insertPendingTransaction(manager, fields);
      await this.scheduleRecheck(manager, pendingTransaction, RECHECK_DELAY_SECONDS);
      return pendingTransaction;
    });

    const outcome = await this.awaitOutcome(transaction, this.coreSubmissionService.submitTransaction(transaction));
    if (outcome) {
      await this.dataSource.transaction((manager) => this.saveOutcome(manager, transaction, outcome));
    }
    return this.transactionsService.getTransaction(transaction.userId, transaction.id);
  }

  async scheduleRecheck(
    manager: EntityManager,
    { id, userId }: Pick<Transaction, 'id' | 'userId'>,
    delaySeconds: number,
  ): Promise<void> {
    await enqueueJob(manager, RECHECK_TRANSACTION_JOB, {
      payload: { userId, transactionId: id },
      key: `${userId}:${id}`,
      delaySeconds,
    });
  }

  private async recheckTransaction(userId: string, transactionId: string): Promise<void> {
    const transaction = await this.transactionsService.getTransaction(userId, transactionId);
    if (transaction.state !== 'pending') {
      return;
    }
    const outcome = await this.awaitOutcome(transaction, this.coreSubmissionService.recoverOutcome(transaction));
    if (!outcome) {
      return;
    }

    await this.dataSource.transaction(async (manager) => {
      if (await this.saveOutcome(manager, transaction, outcome)) {
        const kind = outcome.result === 'done' ? 'transaction_done' : 'transaction_failed';
        await this.notificationsService.notifyMember(manager, userId, kind, transactionId);
      }
    });
  }

  private async rescheduleOverdueRechecks(): Promise<void> {
    const overdueTransactions = await this.transactionsService.listPendingCreatedBefore(
      getInstantAfter(-RECHECK_DELAY_SECONDS),
    );
    for (const transaction of overdueTransactions) {
      await this.scheduleRecheck(this.dataSource.manager, transaction, 0);
    }
  }

  /** Without an answer from the core system, schedules the next recheck and returns null. */
  private async awaitOutcome(
    transaction: Transaction,
    coreCall: Promise<TransactionOutcome>,
  ): Promise<TransactionOutcome | null> {
    try {
      return await coreCall;
    } catch (error) {
      if (!(error instanceof GatewayError)) {
        throw error;
      }
      this.logger.warn(`Transaction ${transaction.id} stays pending. ${error.message}`);
      await this.scheduleRecheck(this.dataSource.manager, transaction, RECHECK_DELAY_SECONDS);
      return null;
    }
  }

  /** Returns false when a parallel call has settled the transaction first. */
  private async saveOutcome(
    manager: EntityManager,
    { id, userId }: Transaction,
    outcome: TransactionOutcome,
  ): Promise<boolean> {
    await this.contractSyncService.scheduleSync(manager, userId);
    if (outcome.result === 'refused') {
      return this.transactionsService.changeState(manager, id, { state: 'failed', failureReason: outcome.reason });
    }
    const { contract, receiptNo, balanceAfterKrw } = outcome;
    await this.contractsService.saveCoreContract(manager, userId, contract);
    return this.transactionsService.changeState(manager, id, { state: 'done', receiptNo, balanceAfterKrw });
  }
}
