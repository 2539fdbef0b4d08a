import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ChallengesModule } from '../challenges/challenges.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { SessionsModule } from '../sessions/sessions.module.js';
import { UsersModule } from '../users/users.module.js';
import { AuthMethod } from './auth-method.entity.js';
import { AuthMethodsController } from './auth-methods.controller.js';
import { AuthMethodsService } from './auth-methods.service.js';
import { BiometricsService } from './biometrics.service.js';
import { FirstFactorService } from './first-factor.service.js';
import { PinService } from './pin.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([AuthMethod]), NotificationsModule, ChallengesModule, SessionsModule, UsersModule],
  controllers: [AuthMethodsController],
  providers: [AuthMethodsService, BiometricsService, FirstFactorService, PinService],
  exports: [AuthMethodsService, BiometricsService, FirstFactorService, PinService],
})
export class CredentialsModule {}
