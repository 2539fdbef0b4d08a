import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.js';
import { PinService } from './pin.service.js';

@Module({ imports: [UsersModule], providers: [PinService], exports: [PinService] })
export class CredentialsModule {}
