import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AuthModule } from '../auth/auth.module.js';
import { CredentialsModule } from '../credentials/credentials.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { SessionsModule } from '../sessions/sessions.module.js';
import { UsersModule } from '../users/users.module.js';
import { AccountFreezeController } from './account-freeze.controller.js';
import { AccountFreezeService } from './account-freeze.service.js';
import { FreezeGuard } from './freeze.guard.js';

@Module({
  imports: [AuthModule, CredentialsModule, NotificationsModule, SessionsModule, UsersModule],
  controllers: [AccountFreezeController],
  providers: [AccountFreezeService, { provide: APP_GUARD, useClass: FreezeGuard }],
})
export class AccountFreezeModule {}
