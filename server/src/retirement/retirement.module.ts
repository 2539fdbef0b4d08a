import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { NetWorthModule } from '../net-worth/net-worth.module.js';
import { UsersModule } from '../users/users.module.js';
import { RetirementPlan } from './retirement-plan.entity.js';
import { RetirementController } from './retirement.controller.js';
import { RetirementService } from './retirement.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([RetirementPlan]), NetWorthModule, UsersModule],
  controllers: [RetirementController],
  providers: [RetirementService],
  exports: [RetirementService],
})
export class RetirementModule {}
