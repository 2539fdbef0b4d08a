import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ChallengesModule } from '../challenges/challenges.module.js';
import { CredentialsModule } from '../credentials/credentials.module.js';
import { GatewaysModule } from '../gateways/gateways.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.js';
import { UsersModule } from '../users/users.module.js';
import { VerificationCodesModule } from '../verification-codes/verification-codes.module.js';
import { ApprovalRequest } from './approval-request.entity.js';
import { ApprovalRequestsService } from './approval-requests.service.js';
import { CertificateTransfer } from './certificate-transfer.entity.js';
import { CertificateTransfersService } from './certificate-transfers.service.js';
import { CertificatesController } from './certificates.controller.js';
import { JointCertificatesService } from './joint-certificates.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([ApprovalRequest, CertificateTransfer]),
    NotificationsModule,
    ChallengesModule,
    CredentialsModule,
    GatewaysModule,
    RateLimitsModule,
    UsersModule,
    VerificationCodesModule,
  ],
  controllers: [CertificatesController],
  providers: [ApprovalRequestsService, CertificateTransfersService, JointCertificatesService],
  exports: [ApprovalRequestsService, JointCertificatesService],
})
export class CertificatesModule {}
