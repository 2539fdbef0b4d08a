import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ContractSyncModule } from '../contract-sync/contract-sync.module.js';
import { CredentialsModule } from '../credentials/credentials.module.js';
import { GatewaysModule } from '../gateways/gateways.module.js';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.js';
import { SessionsModule } from '../sessions/sessions.module.js';
import { UsersModule } from '../users/users.module.js';
import { VerificationCodesModule } from '../verification-codes/verification-codes.module.js';
import { EnrollmentService } from './enrollment.service.js';
import { JoinController } from './join.controller.js';
import { PhoneVerification } from './phone-verification.entity.js';
import { PhoneVerificationsService } from './phone-verifications.service.js';
import { SignInController } from './sign-in.controller.js';
import { SignInService } from './sign-in.service.js';
import { SmsCodesService } from './sms-codes.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([PhoneVerification]),
    ContractSyncModule,
    CredentialsModule,
    GatewaysModule,
    RateLimitsModule,
    SessionsModule,
    UsersModule,
    VerificationCodesModule,
  ],
  controllers: [JoinController, SignInController],
  providers: [EnrollmentService, PhoneVerificationsService, SignInService, SmsCodesService],
})
export class AuthModule {}
