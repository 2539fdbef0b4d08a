import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { GatewaysModule } from '../gateways/gateways.module.js';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.js';
import { UsersModule } from '../users/users.module.js';
import { VerificationCodesModule } from '../verification-codes/verification-codes.module.js';
import { AccountVerification } from './account-verification.entity.js';
import { AccountVerificationsService } from './account-verifications.service.js';
import { DepositCodesService } from './deposit-codes.service.js';
import { PaymentAccount } from './payment-account.entity.js';
import { PaymentAccountsController } from './payment-accounts.controller.js';
import { PaymentAccountsService } from './payment-accounts.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([PaymentAccount, AccountVerification]),
    GatewaysModule,
    RateLimitsModule,
    UsersModule,
    VerificationCodesModule,
  ],
  controllers: [PaymentAccountsController],
  providers: [PaymentAccountsService, AccountVerificationsService, DepositCodesService],
  exports: [PaymentAccountsService, DepositCodesService],
})
export class PaymentAccountsModule {}
