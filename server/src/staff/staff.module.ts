import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../audit-log/audit-log.module.js';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.js';
import { StaffAccount } from './staff-account.entity.js';
import { StaffAccountsService } from './staff-accounts.service.js';
import { StaffAdminController } from './staff-admin.controller.js';
import { StaffCredentialsService } from './staff-credentials.service.js';
import { StaffSession } from './staff-session.entity.js';
import { StaffSessionsService } from './staff-sessions.service.js';
import { StaffSignInController } from './staff-sign-in.controller.js';

@Module({
  imports: [TypeOrmModule.forFeature([StaffAccount, StaffSession]), AuditLogModule, RateLimitsModule],
  controllers: [StaffAdminController, StaffSignInController],
  providers: [StaffAccountsService, StaffCredentialsService, StaffSessionsService],
  exports: [StaffSessionsService],
})
export class StaffModule {}
