import { Module } from '@nestjs/common';
import { ContractsModule } from '../contracts/contracts.module.js';
import { GatewaysModule } from '../gateways/gateways.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { PaymentAccountsModule } from '../payment-accounts/payment-accounts.module.js';
import { TransactionsModule } from '../transactions/transactions.module.js';
import { UsersModule } from '../users/users.module.js';
import { ContractSyncController } from './contract-sync.controller.js';
import { ContractSyncService } from './contract-sync.service.js';

@Module({
  imports: [ContractsModule, GatewaysModule, JobsModule, PaymentAccountsModule, TransactionsModule, UsersModule],
  controllers: [ContractSyncController],
  providers: [ContractSyncService],
  exports: [ContractSyncService],
})
export class ContractSyncModule {}
