import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ContractsModule } from '../contracts/contracts.module.js';
import { FilesModule } from '../files/files.module.js';
import { PaymentAccountsModule } from '../payment-accounts/payment-accounts.module.js';
import { UsersModule } from '../users/users.module.js';
import { ClaimDocumentsController } from './claim-documents.controller.js';
import { ClaimDocumentsService } from './claim-documents.service.js';
import { ClaimFilingService } from './claim-filing.service.js';
import { Claim } from './claim.entity.js';
import { ClaimsController } from './claims.controller.js';
import { ClaimsService } from './claims.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Claim]), ContractsModule, FilesModule, PaymentAccountsModule, UsersModule],
  controllers: [ClaimDocumentsController, ClaimsController],
  providers: [ClaimDocumentsService, ClaimFilingService, ClaimsService],
  exports: [ClaimDocumentsService, ClaimsService],
})
export class ClaimsModule {}
