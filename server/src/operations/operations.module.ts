import { Module } from '@nestjs/common';
import { AuditLogModule } from '../audit-log/audit-log.module.js';
import { ClaimsModule } from '../claims/claims.module.js';
import { ExchangeRatesModule } from '../exchange-rates/exchange-rates.module.js';
import { MetricsModule } from '../metrics/metrics.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.js';
import { StaffModule } from '../staff/staff.module.js';
import { OperationsController } from './operations.controller.js';
import { RetriesService } from './retries.service.js';
import { StuckWorkService } from './stuck-work.service.js';

@Module({
  imports: [
    AuditLogModule,
    ClaimsModule,
    ExchangeRatesModule,
    MetricsModule,
    NotificationsModule,
    PaymentsModule,
    RateLimitsModule,
    StaffModule,
  ],
  controllers: [OperationsController],
  providers: [RetriesService, StuckWorkService],
})
export class OperationsModule {}
