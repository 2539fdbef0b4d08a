import { Injectable } from '@nestjs/common';
import { ContractsService } from '../contracts/contracts.service.js';
import type { TransactionOutcome } from '../gateways/core-system/core-transaction.schema.js';
import { CoreTransactionsGateway } from '../gateways/core-system/core-transactions.gateway.js';
import { PaymentAccountsService } from '../payment-accounts/payment-accounts.service.js';
import type { Transaction } from '../transactions/transaction.entity.js';
import { UsersService } from '../users/users.service.js';

/** Obtains a transaction's outcome from the core system, using only the stored row. */
@Injectable()
export class CoreSubmissionService {
  constructor(
    private readonly usersService: UsersService,
    private readonly contractsService: ContractsService,
    private readonly paymentAccountsService: PaymentAccountsService,
    private readonly coreTransactionsGateway: CoreTransactionsGateway,
  ) {}

  async submitTransaction(transaction: Transaction): Promise<TransactionOutcome> {
    const { id, userId, contractId, paymentAccountId, kind, amountKrw, feeKrw, dueDate } = transaction;
    if (kind === 'payout' || paymentAccountId === null) {
      throw new Error(`Transaction ${id} with kind ${kind} was not requested by a member`);
    }

    const ci = await this.usersService.getCi(userId);
    const { contractNo } = await this.contractsService.getContract(userId, contractId);
    const { coreAccountId } = await this.paymentAccountsService.getReferencedAccount(userId, paymentAccountId);
    const request = { contractNo, accountId: coreAccountId, kind, amountKrw, feeKrw, dueDate };
    return this.coreTransactionsGateway.submitTransaction(ci, id, request);
  }

  /** Asks for the outcome, and resubmits under the same id if the request never arrived. */
  async recoverOutcome(transaction: Transaction): Promise<TransactionOutcome> {
    const ci = await this.usersService.getCi(transaction.userId);
    const status = await this.coreTransactionsGateway.getTransactionStatus(ci, transaction.id);
    return status.result === 'not_received' ? this.submitTransaction(transaction) : status;
  }
}
