import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CertificatesModule } from '../certificates/certificates.module.js';
import { ChallengesModule } from '../challenges/challenges.module.js';
import { ContractSyncModule } from '../contract-sync/contract-sync.module.js';
import { CredentialsModule } from '../credentials/credentials.module.js';
import { GatewaysModule } from '../gateways/gateways.module.js';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.js';
import { SecurityDevicesModule } from '../security-devices/security-devices.module.js';
import { SessionsModule } from '../sessions/sessions.module.js';
import { UsersModule } from '../users/users.module.js';
import { VerificationCodesModule } from '../verification-codes/verification-codes.module.js';
import { CertificateSignInController } from './certificate-sign-in.controller.js';
import { EnrollmentService } from './enrollment.service.js';
import { JoinController } from './join.controller.js';
import { JointSignInService } from './joint-sign-in.service.js';
import { PhoneVerification } from './phone-verification.entity.js';
import { PhoneVerificationsService } from './phone-verifications.service.js';
import { ProviderSignInService } from './provider-sign-in.service.js';
import { SignInController } from './sign-in.controller.js';
import { SignInService } from './sign-in.service.js';
import { SmsCodesService } from './sms-codes.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([PhoneVerification]),
    CertificatesModule,
    ChallengesModule,
    ContractSyncModule,
    CredentialsModule,
    GatewaysModule,
    RateLimitsModule,
    SecurityDevicesModule,
    SessionsModule,
    UsersModule,
    VerificationCodesModule,
  ],
  controllers: [CertificateSignInController, JoinController, SignInController],
  providers: [
    EnrollmentService,
    JointSignInService,
    PhoneVerificationsService,
    ProviderSignInService,
    SignInService,
    SmsCodesService,
  ],
  exports: [PhoneVerificationsService],
})
export class AuthModule {}
