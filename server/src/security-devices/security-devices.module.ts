import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CredentialsModule } from '../credentials/credentials.module.js';
import { GatewaysModule } from '../gateways/gateways.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { PaymentAccountsModule } from '../payment-accounts/payment-accounts.module.js';
import { SessionsModule } from '../sessions/sessions.module.js';
import { UsersModule } from '../users/users.module.js';
import { VerificationCodesModule } from '../verification-codes/verification-codes.module.js';
import { CodeAttemptsService } from './code-attempts.service.js';
import { OtpService } from './otp.service.js';
import { RegistrationsController } from './registrations.controller.js';
import { RegistrationsService } from './registrations.service.js';
import { SecurityCardsService } from './security-cards.service.js';
import { SecurityDeviceRegistration } from './security-device-registration.entity.js';
import { SecurityDevice } from './security-device.entity.js';
import { SecurityDevicesController } from './security-devices.controller.js';
import { SecurityDevicesService } from './security-devices.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([SecurityDevice, SecurityDeviceRegistration]),
    NotificationsModule,
    CredentialsModule,
    GatewaysModule,
    PaymentAccountsModule,
    SessionsModule,
    UsersModule,
    VerificationCodesModule,
  ],
  controllers: [RegistrationsController, SecurityDevicesController],
  providers: [CodeAttemptsService, OtpService, RegistrationsService, SecurityCardsService, SecurityDevicesService],
  exports: [OtpService, SecurityDevicesService],
})
export class SecurityDevicesModule {}
