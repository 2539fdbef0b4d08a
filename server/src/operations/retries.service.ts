import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { type Actor, AuditLogService } from '../audit-log/audit-log.service.js';
import { ClaimPayoutsService } from '../claims/claim-payouts.service.js';
import { getToday, SECONDS_PER_DAY } from '../common/dates.js';
import { scheduleDeletion } from '../deletion-requests/deletion-requests.service.js';
import { REFRESH_RATES_JOB } from '../exchange-rates/exchange-rates.service.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { SettlementService } from '../payments/settlement.service.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import type { StuckWorkKind, StuckWorkRow } from './stuck-work.query.js';
import { StuckWorkService } from './stuck-work.service.js';

/** A retry only brings the work's own idempotent job forward. It never decides an outcome. */
@Injectable()
export class RetriesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly auditLogService: AuditLogService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly notificationsService: NotificationsService,
    private readonly settlementService: SettlementService,
    private readonly claimPayoutsService: ClaimPayoutsService,
    private readonly stuckWorkService: StuckWorkService,
  ) {}

  async retryWork(admin: Actor, kind: StuckWorkKind, id: string): Promise<void> {
    const item = await this.stuckWorkService.getItem(kind, id);
    if (kind === 'refused_payout') {
      await this.rateLimitsService.consumeQuota({
        key: `payout-reminder:${id}`,
        maxRequestCount: 1,
        windowSeconds: SECONDS_PER_DAY,
        errorCode: 'REMINDER_ALREADY_SENT',
      });
    }
    await this.dataSource.transaction(async (manager) => {
      await this.scheduleRetry(manager, item);
      await this.auditLogService.recordAction(manager, admin, {
        action: `${kind}_retried`,
        targetId: id,
        targetLabel: item.claimNo ?? id,
      });
    });
  }

  async retryExchangeRates(admin: Actor): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      await enqueueJob(manager, REFRESH_RATES_JOB, { payload: {}, key: 'retry' });
      await this.auditLogService.recordAction(manager, admin, {
        action: 'exchange_rates_retried',
        targetId: null,
        targetLabel: getToday(),
      });
    });
  }

  private scheduleRetry(manager: EntityManager, { kind, id, userId }: StuckWorkRow): Promise<void> {
    switch (kind) {
      case 'transaction':
        return this.settlementService.scheduleRecheck(manager, { id, userId }, 0);
      case 'payout':
        return this.claimPayoutsService.schedulePayout(manager, { id, userId });
      case 'refused_payout':
        // Only the member may choose another account, so the retry asks them again.
        return this.notificationsService.notifyMember(manager, userId, 'claim_payout_refused', id);
      case 'message':
        return this.notificationsService.retrySms(manager, userId, id);
      case 'deletion':
        return scheduleDeletion(manager, userId);
    }
  }
}
