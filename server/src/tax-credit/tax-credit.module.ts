import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ContractsModule } from '../contracts/contracts.module.js';
import { UsersModule } from '../users/users.module.js';
import { TaxCreditController } from './tax-credit.controller.js';
import { TaxCreditService } from './tax-credit.service.js';
import { TaxProfile } from './tax-profile.entity.js';

@Module({
  imports: [TypeOrmModule.forFeature([TaxProfile]), ContractsModule, UsersModule],
  controllers: [TaxCreditController],
  providers: [TaxCreditService],
  exports: [TaxCreditService],
})
export class TaxCreditModule {}
