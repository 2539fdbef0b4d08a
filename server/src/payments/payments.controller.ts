import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import { ZodResponse } from 'nestjs-zod';
import { ChallengeDto } from '../challenges/dto/challenge.dto.js';
import { BlockedWhenFrozen } from '../common/http/blocked-when-frozen.decorator.js';
import { CurrentPrincipal, CurrentUserId, type Principal } from '../common/http/principal.decorator.js';
import { AuthorizationService } from './authorization.service.js';
import {
  AmountLimitDto,
  CreatedTransactionDto,
  CreateTransactionDto,
  PaymentTargetDto,
  QuoteDto,
  QuoteRequestDto,
} from './dto/payment.dto.js';
import { IdempotencyKey } from './idempotency-key.decorator.js';
import { PaymentsService } from './payments.service.js';
import { QuotesService } from './quotes.service.js';

@Controller('transactions')
export class PaymentsController {
  constructor(
    private readonly quotesService: QuotesService,
    private readonly authorizationService: AuthorizationService,
    private readonly paymentsService: PaymentsService,
  ) {}

  @Get('limit')
  @ZodResponse({ status: 200, type: AmountLimitDto })
  getAmountLimit(@CurrentUserId() userId: string, @Query() query: PaymentTargetDto): Promise<AmountLimitDto> {
    return this.quotesService.getAmountLimit(userId, query);
  }

  @BlockedWhenFrozen()
  @Post('quote')
  @ZodResponse({ status: 200, type: QuoteDto })
  createQuote(@CurrentUserId() userId: string, @Body() body: QuoteRequestDto): Promise<QuoteDto> {
    return this.quotesService.createQuote(userId, body);
  }

  @BlockedWhenFrozen()
  @Post('challenges')
  @ZodResponse({ status: 201, type: ChallengeDto })
  issueChallenge(@CurrentUserId() userId: string, @Body() body: QuoteRequestDto): Promise<ChallengeDto> {
    return this.authorizationService.issueChallenge(userId, body);
  }

  @Post()
  @ApiHeader({ name: 'Idempotency-Key', required: true })
  @ZodResponse({ status: 201, type: CreatedTransactionDto })
  createTransaction(
    @CurrentPrincipal() principal: Principal,
    @IdempotencyKey() idempotencyKey: string,
    @Body() body: CreateTransactionDto,
  ): Promise<CreatedTransactionDto> {
    return this.paymentsService.createTransaction(principal, { ...body, idempotencyKey });
  }
}
