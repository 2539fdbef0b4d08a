import { type DynamicModule, Module } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ZodSerializerInterceptor, ZodValidationPipe } from 'nestjs-zod';
import { AccountFreezeModule } from './account-freeze/account-freeze.module.js';
import { ActionItemsModule } from './action-items/action-items.module.js';
import { AssetsModule } from './assets/assets.module.js';
import { AuthModule } from './auth/auth.module.js';
import { CertificatesModule } from './certificates/certificates.module.js';
import { ClaimReviewsModule } from './claims/claim-reviews.module.js';
import { ClaimsModule } from './claims/claims.module.js';
import { CryptoModule } from './common/crypto/crypto.module.js';
import { ProblemFilter } from './common/errors/problem.filter.js';
import type { Config } from './config/config.js';
import { ConfigModule } from './config/config.module.js';
import { ConnectionsModule } from './connections/connections.module.js';
import { ContractSyncModule } from './contract-sync/contract-sync.module.js';
import { ContractsModule } from './contracts/contracts.module.js';
import { CoverageModule } from './coverage/coverage.module.js';
import { CredentialsModule } from './credentials/credentials.module.js';
import { CultureEditingModule } from './culture/culture-editing.module.js';
import { CultureModule } from './culture/culture.module.js';
import { createDataSourceOptions } from './database/data-source-options.js';
import { DeletionRequestsModule } from './deletion-requests/deletion-requests.module.js';
import { ExchangeRatesModule } from './exchange-rates/exchange-rates.module.js';
import { HealthModule } from './health/health.module.js';
import { IrpReviewsModule } from './irp/irp-reviews.module.js';
import { IrpModule } from './irp/irp.module.js';
import { LaunchChecksModule } from './launch-checks/launch-checks.module.js';
import { MetricsModule } from './metrics/metrics.module.js';
import { NetWorthModule } from './net-worth/net-worth.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { OperationsModule } from './operations/operations.module.js';
import { PaymentAccountsModule } from './payment-accounts/payment-accounts.module.js';
import { PaymentsModule } from './payments/payments.module.js';
import { ProfilePhotosModule } from './profile-photos/profile-photos.module.js';
import { PurgeModule } from './purge/purge.module.js';
import { ClientLimitsModule } from './rate-limits/client-limits.module.js';
import { RetirementModule } from './retirement/retirement.module.js';
import { ScheduleModule } from './schedule/schedule.module.js';
import { SecurityDevicesModule } from './security-devices/security-devices.module.js';
import { SessionsModule } from './sessions/sessions.module.js';
import { StaffModule } from './staff/staff.module.js';
import { TaxCreditModule } from './tax-credit/tax-credit.module.js';
import { TransactionsModule } from './transactions/transactions.module.js';
import { UsersModule } from './users/users.module.js';

export const MEMBER_API_MODULES = [
  LaunchChecksModule,
  UsersModule,
  SessionsModule,
  CredentialsModule,
  CertificatesModule,
  ContractsModule,
  TaxCreditModule,
  TransactionsModule,
  PaymentAccountsModule,
  ContractSyncModule,
  SecurityDevicesModule,
  PaymentsModule,
  AuthModule,
  AccountFreezeModule,
  NotificationsModule,
  ClaimsModule,
  IrpModule,
  ExchangeRatesModule,
  AssetsModule,
  ProfilePhotosModule,
  ConnectionsModule,
  NetWorthModule,
  ScheduleModule,
  RetirementModule,
  CoverageModule,
  CultureModule,
  ActionItemsModule,
  DeletionRequestsModule,
];

export const STAFF_API_MODULES = [
  StaffModule,
  ClaimReviewsModule,
  IrpReviewsModule,
  CultureEditingModule,
  OperationsModule,
];

@Module({
  imports: [
    CryptoModule,
    HealthModule,
    MetricsModule,
    ClientLimitsModule,
    PurgeModule,
    ...MEMBER_API_MODULES,
    ...STAFF_API_MODULES,
  ],
  providers: [
    { provide: APP_PIPE, useClass: ZodValidationPipe },
    { provide: APP_INTERCEPTOR, useClass: ZodSerializerInterceptor },
    { provide: APP_FILTER, useClass: ProblemFilter },
  ],
})
export class AppModule {
  static forRoot(config: Config): DynamicModule {
    return {
      module: AppModule,
      imports: [
        ConfigModule.forRoot(config),
        TypeOrmModule.forRoot({ ...createDataSourceOptions(config.DATABASE_URL), retryAttempts: 1 }),
      ],
    };
  }
}
