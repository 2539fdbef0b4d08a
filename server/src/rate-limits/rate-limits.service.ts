import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, MoreThan, Repository } from 'typeorm';
import { getInstantAfter } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import type { ErrorCode } from '../common/errors/error-code.js';
import { RateLimitCounter } from './rate-limit-counter.entity.js';

export interface RateLimit {
  key: string;
  maxRequestCount: number;
  /** The window opens with its first request. */
  windowSeconds: number;
  /** Each counted request restarts the window, so a full one blocks for all of `windowSeconds`. */
  isSliding?: boolean;
  errorCode: ErrorCode;
}

@Injectable()
export class RateLimitsService {
  constructor(@InjectRepository(RateLimitCounter) private readonly counters: Repository<RateLimitCounter>) {}

  /** Counts one request, or throws the limit's `errorCode` when its window is full. */
  async consumeQuota({ key, maxRequestCount, windowSeconds, isSliding, errorCode }: RateLimit): Promise<void> {
    await this.counters.manager.transaction(async (manager) => {
      const counter = await this.lockCounter(manager, key);
      const retryAfterSeconds = Math.ceil((counter.windowEndsAt.getTime() - Date.now()) / 1000);
      if (counter.requestCount === 0 || retryAfterSeconds <= 0) {
        await manager.update(
          RateLimitCounter,
          { key },
          { requestCount: 1, windowEndsAt: getInstantAfter(windowSeconds) },
        );
      } else if (counter.requestCount < maxRequestCount) {
        const windowEndsAt = isSliding ? getInstantAfter(windowSeconds) : counter.windowEndsAt;
        await manager.update(RateLimitCounter, { key }, { requestCount: counter.requestCount + 1, windowEndsAt });
      } else {
        const message = `Rate limit of ${maxRequestCount} per ${windowSeconds} s reached`;
        throw new DomainError(errorCode, message, { retryAfterSeconds });
      }
    });
  }

  async refundQuota({ key }: RateLimit): Promise<void> {
    await this.counters.decrement({ key, requestCount: MoreThan(0) }, 'requestCount', 1);
  }

  async resetQuota({ key }: RateLimit): Promise<void> {
    await this.counters.update({ key }, { requestCount: 0 });
  }

  private async lockCounter(manager: EntityManager, key: string): Promise<RateLimitCounter> {
    await manager
      .createQueryBuilder()
      .insert()
      .into(RateLimitCounter)
      .values({ key, requestCount: 0, windowEndsAt: new Date() })
      // Unlike DO NOTHING, this locks an existing row, so the purge cannot delete it before it is read.
      .orUpdate(['key'], ['key'])
      .execute();
    return manager.findOneOrFail(RateLimitCounter, { where: { key }, lock: { mode: 'pessimistic_write' } });
  }
}
