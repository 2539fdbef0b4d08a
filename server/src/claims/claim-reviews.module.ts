import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../audit-log/audit-log.module.js';
import { ContractsModule } from '../contracts/contracts.module.js';
import { FilesModule } from '../files/files.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { StaffModule } from '../staff/staff.module.js';
import { UsersModule } from '../users/users.module.js';
import { ClaimQueueService } from './claim-queue.service.js';
import { ClaimReviewsController } from './claim-reviews.controller.js';
import { ClaimReviewsService } from './claim-reviews.service.js';
import { Claim } from './claim.entity.js';
import { ClaimsModule } from './claims.module.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([Claim]),
    AuditLogModule,
    ClaimsModule,
    ContractsModule,
    FilesModule,
    NotificationsModule,
    StaffModule,
    UsersModule,
  ],
  controllers: [ClaimReviewsController],
  providers: [ClaimQueueService, ClaimReviewsService],
})
export class ClaimReviewsModule {}
