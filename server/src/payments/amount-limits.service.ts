import { Injectable } from '@nestjs/common';
import Big from 'big.js';
import { DomainError } from '../common/errors/domain-error.js';
import { clampToZero, sumKrw } from '../common/money.js';
import type { Contract } from '../contracts/contract.entity.js';
import { ContractsService } from '../contracts/contracts.service.js';
import { calculateYearlyRemainderKrw } from '../contracts/contribution-limit.js';
import type { PaymentKind } from '../gateways/core-system/core-transaction.schema.js';
import { TransactionsService } from '../transactions/transactions.service.js';
import type { QuoteRequestDto } from './dto/payment.dto.js';

@Injectable()
export class AmountLimitsService {
  constructor(
    private readonly contractsService: ContractsService,
    private readonly transactionsService: TransactionsService,
  ) {}

  async getMaxAmountKrw(contract: Contract, kind: PaymentKind): Promise<string | null> {
    switch (kind) {
      case 'premium':
        return contract.nextDueAmount;
      case 'repayment':
      case 'redeem':
        return contract.balanceKrw;
      case 'contribution':
        return this.getRemainingContributionKrw(contract.userId);
      case 'buy':
        return null;
    }
  }

  async validateAmount(contract: Contract, request: QuoteRequestDto): Promise<void> {
    const { kind, amountKrw } = request;
    if (kind === 'premium') {
      validateInstallment(contract, request);
      return;
    }

    const maxAmountKrw = await this.getMaxAmountKrw(contract, kind);
    if (maxAmountKrw !== null && new Big(amountKrw).gt(maxAmountKrw)) {
      const errorCode = kind === 'contribution' ? 'CONTRIBUTION_LIMIT_EXCEEDED' : 'AMOUNT_EXCEEDS_BALANCE';
      throw new DomainError(errorCode, `amountKrw ${amountKrw} exceeds maxAmountKrw ${maxAmountKrw}`);
    }
  }

  private async getRemainingContributionKrw(userId: string): Promise<string> {
    const pensions = await this.contractsService.listContractsOfType(userId, 'pension');
    const pendingTransactions = await this.transactionsService.listPendingTransactions(userId);
    const pendingContributions = pendingTransactions.filter(({ kind }) => kind === 'contribution');

    const pendingKrw = sumKrw(pendingContributions.map(({ amountKrw }) => amountKrw));
    return clampToZero(calculateYearlyRemainderKrw(pensions).minus(pendingKrw)).toFixed();
  }
}

function validateInstallment({ nextDueDate, nextDueAmount }: Contract, request: QuoteRequestDto): void {
  const dueDate = request.dueDate ?? nextDueDate;
  if (request.amountKrw !== nextDueAmount || dueDate !== nextDueDate) {
    throw new DomainError(
      'INSTALLMENT_MISMATCH',
      `amountKrw ${request.amountKrw} for dueDate ${dueDate} differs from the installment of ${nextDueAmount} due ${nextDueDate}`,
    );
  }
}
