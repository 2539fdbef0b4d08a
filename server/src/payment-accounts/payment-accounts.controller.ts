import { Body, Controller, Get, Post } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { BlockedWhenFrozen } from '../common/http/blocked-when-frozen.decorator.js';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { VerificationDto, VerifyCodeDto } from '../verification-codes/dto/verification.dto.js';
import { AccountVerificationsService } from './account-verifications.service.js';
import { BankAccountDto, BankListDto, PaymentAccountDto, PaymentAccountListDto } from './dto/payment-account.dto.js';
import { PaymentAccountsService } from './payment-accounts.service.js';

@Controller('payment-accounts')
export class PaymentAccountsController {
  constructor(
    private readonly paymentAccountsService: PaymentAccountsService,
    private readonly accountVerificationsService: AccountVerificationsService,
  ) {}

  @Get()
  @ZodResponse({ status: 200, type: PaymentAccountListDto })
  async listAccounts(@CurrentUserId() userId: string): Promise<PaymentAccountListDto> {
    return { items: await this.paymentAccountsService.listActiveAccounts(userId) };
  }

  @Get('banks')
  @ZodResponse({ status: 200, type: BankListDto })
  async listBanks(): Promise<BankListDto> {
    return { items: await this.paymentAccountsService.listBanks() };
  }

  @BlockedWhenFrozen()
  @Post('verifications')
  @ZodResponse({ status: 201, type: VerificationDto })
  startVerification(@CurrentUserId() userId: string, @Body() body: BankAccountDto): Promise<VerificationDto> {
    return this.accountVerificationsService.startVerification(userId, body);
  }

  @BlockedWhenFrozen()
  @Post()
  @ZodResponse({ status: 201, type: PaymentAccountDto })
  addAccount(@CurrentUserId() userId: string, @Body() body: VerifyCodeDto): Promise<PaymentAccountDto> {
    return this.accountVerificationsService.completeVerification(userId, body);
  }
}
