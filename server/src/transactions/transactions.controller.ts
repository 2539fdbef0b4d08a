import { Controller, Get, Param } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { IdParamsDto } from '../common/id-params.dto.js';
import { ContractsService } from '../contracts/contracts.service.js';
import { mapToTransactionDto, TransactionDto, TransactionListDto } from './dto/transaction.dto.js';
import { TransactionsService } from './transactions.service.js';

@Controller()
export class TransactionsController {
  constructor(
    private readonly contractsService: ContractsService,
    private readonly transactionsService: TransactionsService,
  ) {}

  @Get('contracts/:id/transactions')
  @ZodResponse({ status: 200, type: TransactionListDto })
  async listRecentTransactions(
    @CurrentUserId() userId: string,
    @Param() { id }: IdParamsDto,
  ): Promise<TransactionListDto> {
    const contract = await this.contractsService.getContract(userId, id);
    const transactions = await this.transactionsService.listRecentTransactions(userId, contract.id);
    return { items: transactions.map(mapToTransactionDto) };
  }

  @Get('transactions/pending')
  @ZodResponse({ status: 200, type: TransactionListDto })
  async listPendingTransactions(@CurrentUserId() userId: string): Promise<TransactionListDto> {
    const transactions = await this.transactionsService.listPendingTransactions(userId);
    return { items: transactions.map(mapToTransactionDto) };
  }

  @Get('transactions/:id')
  @ZodResponse({ status: 200, type: TransactionDto })
  async getTransaction(@CurrentUserId() userId: string, @Param() { id }: IdParamsDto): Promise<TransactionDto> {
    return mapToTransactionDto(await this.transactionsService.getTransaction(userId, id));
  }
}
