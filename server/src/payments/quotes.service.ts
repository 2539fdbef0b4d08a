import { Injectable } from '@nestjs/common';
import { DomainError } from '../common/errors/domain-error.js';
import { listAvailableKinds } from '../contracts/available-kinds.js';
import type { Contract } from '../contracts/contract.entity.js';
import { ContractsService } from '../contracts/contracts.service.js';
import type { CoreQuoteRequest } from '../gateways/core-system/core-transaction.schema.js';
import { CoreTransactionsGateway } from '../gateways/core-system/core-transactions.gateway.js';
import { PaymentAccountsService } from '../payment-accounts/payment-accounts.service.js';
import { TransactionsService } from '../transactions/transactions.service.js';
import { UsersService } from '../users/users.service.js';
import { AmountLimitsService } from './amount-limits.service.js';
import { requiresSecurityDevice } from './authorization.service.js';
import type { AmountLimitDto, PaymentTargetDto, QuoteDto, QuoteRequestDto } from './dto/payment.dto.js';

/** Decides whether a payment is possible and what it costs. Writes nothing. */
@Injectable()
export class QuotesService {
  constructor(
    private readonly usersService: UsersService,
    private readonly contractsService: ContractsService,
    private readonly transactionsService: TransactionsService,
    private readonly paymentAccountsService: PaymentAccountsService,
    private readonly amountLimitsService: AmountLimitsService,
    private readonly coreTransactionsGateway: CoreTransactionsGateway,
  ) {}

  async getAmountLimit(userId: string, target: PaymentTargetDto): Promise<AmountLimitDto> {
    const contract = await this.getEligibleContract(userId, target);
    return { maxAmountKrw: await this.amountLimitsService.getMaxAmountKrw(contract, target.kind) };
  }

  async createQuote(userId: string, request: QuoteRequestDto): Promise<QuoteDto> {
    const coreRequest = await this.validatePayment(userId, request);
    const quote = await this.coreTransactionsGateway.requestQuote(await this.usersService.getCi(userId), coreRequest);
    if (quote.result === 'refused') {
      throw new DomainError(quote.reason, `The core system refused a quote for contractId ${request.contractId}`);
    }
    return {
      ...quote,
      amountKrw: request.amountKrw,
      requiresSecurityDevice: requiresSecurityDevice(request.amountKrw),
    };
  }

  /** Checks the payment against the stored contract and returns it in the core system's terms. */
  async validatePayment(userId: string, request: QuoteRequestDto): Promise<CoreQuoteRequest> {
    const contract = await this.getEligibleContract(userId, request);
    const account = await this.paymentAccountsService.getActiveAccount(userId, request.paymentAccountId);
    await this.amountLimitsService.validateAmount(contract, request);
    return {
      contractNo: contract.contractNo,
      accountId: account.coreAccountId,
      kind: request.kind,
      amountKrw: request.amountKrw,
      dueDate: request.kind === 'premium' ? contract.nextDueDate : null,
    };
  }

  private async getEligibleContract(userId: string, { contractId, kind }: PaymentTargetDto): Promise<Contract> {
    const contract = await this.contractsService.getContract(userId, contractId);
    const pendingTransactions = await this.transactionsService.listPendingTransactions(userId);
    const pendingTransaction = pendingTransactions.find((transaction) => transaction.contractId === contractId);
    if (pendingTransaction) {
      throw new DomainError('TRANSACTION_ALREADY_PENDING', `contractId ${contractId} has a pending transaction`, {
        pendingTransactionId: pendingTransaction.id,
      });
    }
    if (contract.status !== 'active') {
      throw new DomainError('CONTRACT_NOT_ACTIVE', `contractId ${contractId} has status ${contract.status}`);
    }
    if (!listAvailableKinds(contract).includes(kind)) {
      throw new DomainError(
        'TRANSACTION_KIND_NOT_AVAILABLE',
        `kind ${kind} is not available on contractId ${contractId}`,
      );
    }
    return contract;
  }
}
