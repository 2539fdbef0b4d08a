import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AssetsModule } from '../assets/assets.module.js';
import { ContractsModule } from '../contracts/contracts.module.js';
import { TransactionsModule } from '../transactions/transactions.module.js';
import { UsersModule } from '../users/users.module.js';
import { ScheduleItem } from './schedule-item.entity.js';
import { ScheduleItemsService } from './schedule-items.service.js';
import { ScheduleController } from './schedule.controller.js';
import { ScheduleService } from './schedule.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([ScheduleItem]), AssetsModule, ContractsModule, TransactionsModule, UsersModule],
  controllers: [ScheduleController],
  providers: [ScheduleItemsService, ScheduleService],
  exports: [ScheduleItemsService, ScheduleService],
})
export class ScheduleModule {}
