import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ContractsModule } from '../contracts/contracts.module.js';
import { CoverageModule } from '../coverage/coverage.module.js';
import { FilesModule } from '../files/files.module.js';
import { GatewaysModule } from '../gateways/gateways.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { PaymentAccountsModule } from '../payment-accounts/payment-accounts.module.js';
import { TransactionsModule } from '../transactions/transactions.module.js';
import { UsersModule } from '../users/users.module.js';
import { ClaimDocumentsController } from './claim-documents.controller.js';
import { ClaimDocumentsService } from './claim-documents.service.js';
import { ClaimFilingService } from './claim-filing.service.js';
import { ClaimPayoutsController } from './claim-payouts.controller.js';
import { ClaimPayoutsService } from './claim-payouts.service.js';
import { Claim } from './claim.entity.js';
import { ClaimsController } from './claims.controller.js';
import { ClaimsService } from './claims.service.js';
import { PolicyOptionsService } from './policy-options.service.js';
import { WaitingClaimsService } from './waiting-claims.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([Claim]),
    ContractsModule,
    CoverageModule,
    FilesModule,
    GatewaysModule,
    JobsModule,
    NotificationsModule,
    PaymentAccountsModule,
    TransactionsModule,
    UsersModule,
  ],
  controllers: [ClaimDocumentsController, ClaimPayoutsController, ClaimsController],
  providers: [
    ClaimDocumentsService,
    ClaimFilingService,
    ClaimPayoutsService,
    ClaimsService,
    PolicyOptionsService,
    WaitingClaimsService,
  ],
  exports: [ClaimDocumentsService, ClaimFilingService, ClaimPayoutsService, ClaimsService, WaitingClaimsService],
})
export class ClaimsModule {}
