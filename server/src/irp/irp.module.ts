import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ContractsModule } from '../contracts/contracts.module.js';
import { FilesModule } from '../files/files.module.js';
import { PaymentAccountsModule } from '../payment-accounts/payment-accounts.module.js';
import { UsersModule } from '../users/users.module.js';
import { IrpApplication } from './irp-application.entity.js';
import { IrpApplicationsService } from './irp-applications.service.js';
import { IrpFilingService } from './irp-filing.service.js';
import { IrpController } from './irp.controller.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([IrpApplication]),
    ContractsModule,
    FilesModule,
    PaymentAccountsModule,
    UsersModule,
  ],
  controllers: [IrpController],
  providers: [IrpApplicationsService, IrpFilingService],
  exports: [IrpApplicationsService, IrpFilingService],
})
export class IrpModule {}
