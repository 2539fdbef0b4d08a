import { Injectable } from '@nestjs/common';
import { DomainError } from '../common/errors/domain-error.js';
import type { Principal } from '../common/http/principal.decorator.js';
import { mapToTransactionDto } from '../transactions/dto/transaction.dto.js';
import { TransactionsService } from '../transactions/transactions.service.js';
import { assertNotFrozen } from '../users/assert-not-frozen.js';
import { UsersService } from '../users/users.service.js';
import { AuthorizationService } from './authorization.service.js';
import type { CreatedTransactionDto, CreateTransactionDto } from './dto/payment.dto.js';
import { QuotesService } from './quotes.service.js';
import { SettlementService } from './settlement.service.js';

/** A replay must repeat these fields. */
const PAYMENT_IDENTITY_FIELDS = ['contractId', 'kind', 'amountKrw', 'paymentAccountId'] as const;

interface PaymentRequest extends CreateTransactionDto {
  idempotencyKey: string;
}

@Injectable()
export class PaymentsService {
  constructor(
    private readonly usersService: UsersService,
    private readonly transactionsService: TransactionsService,
    private readonly quotesService: QuotesService,
    private readonly authorizationService: AuthorizationService,
    private readonly settlementService: SettlementService,
  ) {}

  async createTransaction(principal: Principal, request: PaymentRequest): Promise<CreatedTransactionDto> {
    // Checked before the credentials: a retry carries an OTP or a signature that is already used.
    const replay = await this.findReplay(principal.userId, request);
    if (replay) {
      return replay;
    }

    try {
      return await this.executePayment(principal, request);
    } catch (error) {
      // A parallel request with the same key may have committed after the first check and caused this error.
      const concurrentReplay = error instanceof DomainError ? await this.findReplay(principal.userId, request) : null;
      if (concurrentReplay) {
        return concurrentReplay;
      }
      throw error;
    }
  }

  private async executePayment(principal: Principal, request: PaymentRequest): Promise<CreatedTransactionDto> {
    const { userId } = principal;
    // Not left to the freeze guard, which would also refuse the replay of a payment that was made.
    assertNotFrozen(await this.usersService.getUser(userId));
    const { dueDate } = await this.quotesService.validatePayment(userId, request);
    const securityStep = await this.authorizationService.authorizeTransaction(principal, request);
    const transaction = await this.settlementService.startSettlement({
      userId,
      idempotencyKey: request.idempotencyKey,
      contractId: request.contractId,
      paymentAccountId: request.paymentAccountId,
      kind: request.kind,
      amountKrw: request.amountKrw,
      feeKrw: request.feeKrw,
      dueDate,
      securityStep,
    });
    return { ...mapToTransactionDto(transaction), isReplay: false };
  }

  private async findReplay(userId: string, request: PaymentRequest): Promise<CreatedTransactionDto | null> {
    const transaction = await this.transactionsService.findByIdempotencyKey(userId, request.idempotencyKey);
    if (!transaction) {
      return null;
    }

    const changedField = PAYMENT_IDENTITY_FIELDS.find((field) => transaction[field] !== request[field]);
    if (changedField) {
      throw new DomainError('IDEMPOTENCY_KEY_REUSED', `Idempotency-Key was first used with another ${changedField}`);
    }
    return { ...mapToTransactionDto(transaction), isReplay: true };
  }
}
