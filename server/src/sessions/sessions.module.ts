import { createSecretKey } from 'node:crypto';
import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule, type JwtModuleOptions } from '@nestjs/jwt';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CONFIG, type Config } from '../config/config.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { AccessTokensService } from './access-tokens.service.js';
import { Device } from './device.entity.js';
import { DevicesController } from './devices.controller.js';
import { DevicesService } from './devices.service.js';
import { LoginRecord } from './login-record.entity.js';
import { LoginRecordsController } from './login-records.controller.js';
import { LoginRecordsService } from './login-records.service.js';
import { SessionGuard } from './session.guard.js';
import { SessionsController } from './sessions.controller.js';
import { SessionsService } from './sessions.service.js';
import { TokenTransportService } from './token-transport.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([Device, LoginRecord]),
    NotificationsModule,
    JwtModule.registerAsync({
      inject: [CONFIG],
      useFactory: (config: Config): JwtModuleOptions => ({
        // jsonwebtoken tries to parse a string secret as a public key on every call; a KeyObject skips that.
        secret: createSecretKey(Buffer.from(config.JWT_SECRET)),
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
  ],
  controllers: [DevicesController, LoginRecordsController, SessionsController],
  providers: [
    AccessTokensService,
    DevicesService,
    LoginRecordsService,
    SessionsService,
    TokenTransportService,
    { provide: APP_GUARD, useClass: SessionGuard },
  ],
  exports: [DevicesService, LoginRecordsService, SessionsService, TokenTransportService],
})
export class SessionsModule {}
