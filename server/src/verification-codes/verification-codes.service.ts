import { randomInt, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, MoreThan } from 'typeorm';
import { CryptoService } from '../common/crypto/crypto.service.js';
import { getInstantAfter } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import { removeDigitSeparators } from '../common/typed-text.js';
import type { VerificationDto } from './dto/verification.dto.js';
import { VerificationCode } from './verification-code.entity.js';

const MAX_CODE_FAIL_COUNT = 5;

export interface CodeFormat {
  length: number;
  ttlSeconds: number;
}

interface IssuedCode {
  code: string;
  verification: VerificationDto;
}

export function createCodeExpiredError(verificationId: string): DomainError {
  return new DomainError('CODE_EXPIRED', `verificationId ${verificationId} is unknown, expired or already used`);
}

@Injectable()
export class VerificationCodesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly cryptoService: CryptoService,
  ) {}

  async issueCode({ length, ttlSeconds }: CodeFormat): Promise<IssuedCode> {
    const id = randomUUID();
    const code = String(randomInt(10 ** length)).padStart(length, '0');
    const expiresAt = getInstantAfter(ttlSeconds);
    await this.dataSource.manager.insert(VerificationCode, { id, codeHash: this.hashCode(id, code), expiresAt });
    return {
      code,
      verification: {
        verificationId: id,
        expiresAt: expiresAt.toISOString(),
        expiresInSeconds: ttlSeconds,
        codeLength: length,
      },
    };
  }

  /** A correct code stays valid until `consumeCode`, so the caller can retry after a gateway failure. */
  async verifyCode(id: string, typedCode: string): Promise<void> {
    // Thrown after the commit, because an exception inside the transaction would roll back failCount.
    const error = await this.dataSource.transaction((manager) => this.recordAttempt(manager, id, typedCode));
    if (error) {
      throw error;
    }
  }

  async consumeCode(manager: EntityManager, id: string): Promise<void> {
    const { affected } = await manager.delete(VerificationCode, { id });
    if (!affected) {
      throw createCodeExpiredError(id);
    }
  }

  private async recordAttempt(manager: EntityManager, id: string, typedCode: string): Promise<DomainError | null> {
    const storedCode = await manager.findOne(VerificationCode, {
      where: { id, expiresAt: MoreThan(new Date()) },
      lock: { mode: 'pessimistic_write' },
    });
    if (!storedCode) {
      return createCodeExpiredError(id);
    }
    if (storedCode.failCount >= MAX_CODE_FAIL_COUNT) {
      return createAttemptError(storedCode.failCount);
    }
    if (storedCode.codeHash === this.hashCode(id, removeDigitSeparators(typedCode))) {
      return null;
    }
    await manager.increment(VerificationCode, { id }, 'failCount', 1);
    return createAttemptError(storedCode.failCount + 1);
  }

  private hashCode(id: string, code: string): string {
    return this.cryptoService.computeHmac(`${id}:${code}`);
  }
}

function createAttemptError(failCount: number): DomainError {
  const remainingAttempts = MAX_CODE_FAIL_COUNT - failCount;
  const errorCode = remainingAttempts > 0 ? 'CODE_INCORRECT' : 'CODE_ATTEMPTS_EXHAUSTED';
  return new DomainError(errorCode, `code failed ${failCount} of ${MAX_CODE_FAIL_COUNT} attempts`, {
    remainingAttempts,
  });
}
