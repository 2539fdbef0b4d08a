import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { User } from '../users/user.entity.js';
import { LoginRecord } from './login-record.entity.js';

type SignInAttempt = Pick<LoginRecord, 'userId' | 'method' | 'deviceId' | 'success'>;

@Injectable()
export class LoginRecordsService {
  async recordAttempt(manager: EntityManager, attempt: SignInAttempt): Promise<void> {
    const { phoneHash } = await manager.findOneByOrFail(User, { id: attempt.userId });
    await manager.insert(LoginRecord, { ...attempt, phoneHash, at: new Date() });
  }
}
