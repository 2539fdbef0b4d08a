import { Module } from '@nestjs/common';
import { ChallengesModule } from '../challenges/challenges.module.js';
import { ContractSyncModule } from '../contract-sync/contract-sync.module.js';
import { ContractsModule } from '../contracts/contracts.module.js';
import { CredentialsModule } from '../credentials/credentials.module.js';
import { GatewaysModule } from '../gateways/gateways.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { PaymentAccountsModule } from '../payment-accounts/payment-accounts.module.js';
import { SecurityDevicesModule } from '../security-devices/security-devices.module.js';
import { SessionsModule } from '../sessions/sessions.module.js';
import { TransactionsModule } from '../transactions/transactions.module.js';
import { UsersModule } from '../users/users.module.js';
import { AmountLimitsService } from './amount-limits.service.js';
import { AuthorizationService } from './authorization.service.js';
import { CoreSubmissionService } from './core-submission.service.js';
import { PaymentsController } from './payments.controller.js';
import { PaymentsService } from './payments.service.js';
import { QuotesService } from './quotes.service.js';
import { SettlementService } from './settlement.service.js';

@Module({
  imports: [
    NotificationsModule,
    ChallengesModule,
    ContractsModule,
    ContractSyncModule,
    CredentialsModule,
    GatewaysModule,
    JobsModule,
    PaymentAccountsModule,
    SecurityDevicesModule,
    SessionsModule,
    TransactionsModule,
    UsersModule,
  ],
  controllers: [PaymentsController],
  providers: [
    AmountLimitsService,
    AuthorizationService,
    CoreSubmissionService,
    PaymentsService,
    QuotesService,
    SettlementService,
  ],
  exports: [SettlementService],
})
export class PaymentsModule {}
