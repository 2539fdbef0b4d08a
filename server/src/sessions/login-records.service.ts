import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, Repository } from 'typeorm';
import { CryptoService } from '../common/crypto/crypto.service.js';
import { fetchPage } from '../common/pagination.js';
import { normalizePhone } from '../common/typed-text.js';
import { User } from '../users/user.entity.js';
import type { LoginRecordPageDto } from './dto/login-record.dto.js';
import { LoginRecord } from './login-record.entity.js';

export interface SignInAttempt extends Pick<LoginRecord, 'userId' | 'method' | 'deviceId' | 'deviceName'> {
  /** The number of the SIM in the device, where the app may read it. Otherwise the member's number is recorded. */
  simPhone?: string;
}

@Injectable()
export class LoginRecordsService {
  constructor(
    @InjectRepository(LoginRecord) private readonly loginRecords: Repository<LoginRecord>,
    private readonly cryptoService: CryptoService,
  ) {}

  /** Runs `verifyCredential` and records a failed attempt if it rejects. */
  async verifyAttempt(attempt: SignInAttempt, verifyCredential: () => Promise<unknown>): Promise<void> {
    try {
      await verifyCredential();
    } catch (error) {
      await this.recordFailure(attempt);
      throw error;
    }
  }

  recordFailure(attempt: SignInAttempt): Promise<void> {
    return this.insertRecord(this.loginRecords.manager, { ...attempt, success: false });
  }

  recordSuccess(manager: EntityManager, attempt: SignInAttempt): Promise<void> {
    return this.insertRecord(manager, { ...attempt, success: true });
  }

  listRecords(userId: string, cursor: string | undefined): Promise<LoginRecordPageDto> {
    return fetchPage(this.loginRecords.createQueryBuilder('record').where({ userId }), {
      sortProperties: ['at', 'id'],
      direction: 'DESC',
      cursor,
      mapRow: (record) => ({ ...record, at: record.at.toISOString() }),
    });
  }

  private async insertRecord(
    manager: EntityManager,
    attempt: SignInAttempt & Pick<LoginRecord, 'success'>,
  ): Promise<void> {
    const { userId, method, deviceId, deviceName, simPhone, success } = attempt;
    const user = await manager.findOneByOrFail(User, { id: userId });
    const phoneHash = simPhone ? this.cryptoService.computeHmac(normalizePhone(simPhone)) : user.phoneHash;
    await manager.insert(LoginRecord, { userId, method, deviceId, deviceName, phoneHash, success, at: new Date() });
  }
}
