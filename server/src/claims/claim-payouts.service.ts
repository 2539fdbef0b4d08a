import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { ContractsService } from '../contracts/contracts.service.js';
import type { TransactionOutcome } from '../gateways/core-system/core-transaction.schema.js';
import { CoreTransactionsGateway } from '../gateways/core-system/core-transactions.gateway.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import { defineReconciliationJob, type JobDefinition } from '../jobs/job-definition.js';
import { JobRunner } from '../jobs/job-runner.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { PaymentAccountsService } from '../payment-accounts/payment-accounts.service.js';
import type { Transaction } from '../transactions/transaction.entity.js';
import { TransactionsService } from '../transactions/transactions.service.js';
import { UsersService } from '../users/users.service.js';
import { Claim } from './claim.entity.js';
import { ClaimsService } from './claims.service.js';

const PAY_CLAIM_JOB: JobDefinition<{ userId: string; transactionId: string }> = {
  name: 'pay_claim',
  gateway: 'core_system',
  payloadSchema: z.object({ userId: z.uuid(), transactionId: z.uuid() }),
};

export const RECONCILE_PAYOUTS_JOB = defineReconciliationJob('reconcile_payouts');

/** Pays an approved claim exactly once: it has one payout that has not failed, whose id the core system executes once. */
@Injectable()
export class ClaimPayoutsService implements OnModuleInit {
  private readonly logger = new Logger(ClaimPayoutsService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly jobRunner: JobRunner,
    private readonly usersService: UsersService,
    private readonly notificationsService: NotificationsService,
    private readonly contractsService: ContractsService,
    private readonly paymentAccountsService: PaymentAccountsService,
    private readonly transactionsService: TransactionsService,
    private readonly claimsService: ClaimsService,
    private readonly coreTransactionsGateway: CoreTransactionsGateway,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(PAY_CLAIM_JOB, ({ userId, transactionId }) => this.payClaim(userId, transactionId));
    this.jobRunner.registerHandler(RECONCILE_PAYOUTS_JOB, async () => {
      for (const payout of await this.transactionsService.listPendingPayouts()) {
        await this.schedulePayout(this.dataSource.manager, payout);
      }
    });
  }

  async startPayout(
    manager: EntityManager,
    { id, userId, contractId, payoutAccountId }: Claim,
    amountKrw: string,
  ): Promise<void> {
    const fields = { claimId: id, userId, contractId, paymentAccountId: payoutAccountId, amountKrw };
    await this.schedulePayout(manager, await this.transactionsService.insertPendingPayout(manager, fields));
  }

  /** Does nothing unless the latest payout was refused, so a repeated request starts one payout. */
  async retryPayout(userId: string, id: string, payoutAccountId: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const claim = await this.claimsService.lockClaim(manager, { id, userId });
      if (!claim.isPayoutRefused || claim.approvedAmountKrw === null) {
        return;
      }
      await this.paymentAccountsService.getActiveAccount(userId, payoutAccountId, manager);
      await manager.save(manager.merge(Claim, claim, { payoutAccountId, isPayoutRefused: false }));
      await this.startPayout(manager, claim, claim.approvedAmountKrw);
    });
  }

  async schedulePayout(manager: EntityManager, { id, userId }: Pick<Transaction, 'id' | 'userId'>): Promise<void> {
    await enqueueJob(manager, PAY_CLAIM_JOB, { payload: { userId, transactionId: id }, key: `${userId}:${id}` });
  }

  private async payClaim(userId: string, transactionId: string): Promise<void> {
    const { state, claimId, amountKrw } = await this.transactionsService.getTransaction(userId, transactionId);
    if (state !== 'pending' || claimId === null) {
      return;
    }
    const { contract, payoutAccount, benefitName } = await this.claimsService.getClaim({ id: claimId, userId });
    if (!payoutAccount || !benefitName) {
      throw new Error(`Approved claim ${claimId} has no payoutAccount or benefitName`);
    }

    const request = { contractNo: contract.contractNo, accountId: payoutAccount.coreAccountId, benefitName, amountKrw };
    const outcome = await this.coreTransactionsGateway.submitPayout(
      await this.usersService.getCi(userId),
      transactionId,
      request,
    );
    await this.dataSource.transaction(async (manager) => {
      await this.saveOutcome(
        manager,
        await this.claimsService.lockClaim(manager, { id: claimId, userId }),
        transactionId,
        outcome,
      );
    });
  }

  private async saveOutcome(
    manager: EntityManager,
    claim: Claim,
    transactionId: string,
    outcome: TransactionOutcome,
  ): Promise<void> {
    const change =
      outcome.result === 'done'
        ? ({ state: 'done', receiptNo: outcome.receiptNo } as const)
        : ({ state: 'failed', failureReason: outcome.reason } as const);
    // False if a parallel job has stored the same outcome.
    if (!(await this.transactionsService.changeState(manager, transactionId, change))) {
      return;
    }
    if (outcome.result === 'refused') {
      this.logger.error(`The core system refused payout ${transactionId} with ${outcome.reason}`);
      await manager.update(Claim, { id: claim.id }, { isPayoutRefused: true });
      await this.notificationsService.notifyMember(manager, claim.userId, 'claim_payout_refused', claim.id);
      return;
    }

    await this.contractsService.saveCoreContract(manager, claim.userId, outcome.contract);
    claim.paidAmountKrw = claim.approvedAmountKrw;
    await this.claimsService.changeState(manager, claim, { state: 'paid' });
    await this.notificationsService.notifyMember(manager, claim.userId, 'claim_paid', claim.id);
  }
}
