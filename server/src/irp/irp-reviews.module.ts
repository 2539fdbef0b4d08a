import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../audit-log/audit-log.module.js';
import { ContractsModule } from '../contracts/contracts.module.js';
import { GatewaysModule } from '../gateways/gateways.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { StaffModule } from '../staff/staff.module.js';
import { UsersModule } from '../users/users.module.js';
import { IrpApplication } from './irp-application.entity.js';
import { IrpReviewsController } from './irp-reviews.controller.js';
import { IrpReviewsService } from './irp-reviews.service.js';
import { IrpModule } from './irp.module.js';
import { PensionOpeningService } from './pension-opening.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([IrpApplication]),
    AuditLogModule,
    ContractsModule,
    GatewaysModule,
    IrpModule,
    JobsModule,
    NotificationsModule,
    StaffModule,
    UsersModule,
  ],
  controllers: [IrpReviewsController],
  providers: [IrpReviewsService, PensionOpeningService],
})
export class IrpReviewsModule {}
