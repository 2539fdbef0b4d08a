import type { ClientBase } from 'pg';
import type { DataSourceOptions } from 'typeorm';
import { Asset } from '../assets/asset.entity.js';
import { AuditEntry } from '../audit-log/audit-entry.entity.js';
import { PhoneVerification } from '../auth/phone-verification.entity.js';
import { ApprovalRequest } from '../certificates/approval-request.entity.js';
import { CertificateTransfer } from '../certificates/certificate-transfer.entity.js';
import { Challenge } from '../challenges/challenge.entity.js';
import { ClaimDocument } from '../claims/claim-document.entity.js';
import { ClaimEvent } from '../claims/claim-event.entity.js';
import { Claim } from '../claims/claim.entity.js';
import { Connection } from '../connections/connection.entity.js';
import { ContractSyncState } from '../contracts/contract-sync-state.entity.js';
import { Contract } from '../contracts/contract.entity.js';
import { AuthMethod } from '../credentials/auth-method.entity.js';
import { Bookmark } from '../culture/bookmark.entity.js';
import { CultureItem } from '../culture/culture-item.entity.js';
import { DailyAssignment } from '../culture/daily-assignment.entity.js';
import { NotificationPref } from '../culture/notification-pref.entity.js';
import { DeletionRequest } from '../deletion-requests/deletion-request.entity.js';
import { ExchangeRate } from '../exchange-rates/exchange-rate.entity.js';
import { StoredFile } from '../files/stored-file.entity.js';
import { IrpApplication } from '../irp/irp-application.entity.js';
import { WorkerHeartbeat } from '../jobs/worker-heartbeat.entity.js';
import { NetWorthSnapshot } from '../net-worth/net-worth-snapshot.entity.js';
import { Notification } from '../notifications/notification.entity.js';
import { AccountVerification } from '../payment-accounts/account-verification.entity.js';
import { PaymentAccount } from '../payment-accounts/payment-account.entity.js';
import { ProfilePhoto } from '../profile-photos/profile-photo.entity.js';
import { RateLimitCounter } from '../rate-limits/rate-limit-counter.entity.js';
import { RetirementPlan } from '../retirement/retirement-plan.entity.js';
import { ScheduleItem } from '../schedule/schedule-item.entity.js';
import { SecurityDeviceRegistration } from '../security-devices/security-device-registration.entity.js';
import { SecurityDevice } from '../security-devices/security-device.entity.js';
import { ClosedAccountToken } from '../sessions/closed-account-token.entity.js';
import { Device } from '../sessions/device.entity.js';
import { LoginRecord } from '../sessions/login-record.entity.js';
import { RefreshToken } from '../sessions/refresh-token.entity.js';
import { Session } from '../sessions/session.entity.js';
import { StaffAccount } from '../staff/staff-account.entity.js';
import { StaffSession } from '../staff/staff-session.entity.js';
import { TaxProfile } from '../tax-credit/tax-profile.entity.js';
import { Transaction } from '../transactions/transaction.entity.js';
import { User } from '../users/user.entity.js';
import { VerificationCode } from '../verification-codes/verification-code.entity.js';
import { MIGRATIONS } from './migrations/index.js';
import { SnakeNamingStrategy } from './snake-naming.strategy.js';

const CONNECT_TIMEOUT_MS = 10_000;

/**
 * TypeORM adds its listener a microtask after the pool has removed its own, and an error event between the two would end
 * the process. The connection's next query still rejects.
 */
function ignoreErrorEvents(client: ClientBase): void {
  client.on('error', () => undefined);
}

export function createDataSourceOptions(databaseUrl: string): DataSourceOptions {
  return {
    type: 'postgres',
    url: databaseUrl,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    extra: { onConnect: ignoreErrorEvents },
    // Selects gen_random_uuid(), which PostgreSQL 13 and later provide without an extension.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    namingStrategy: new SnakeNamingStrategy(),
    migrations: MIGRATIONS,
    entities: [
      AccountVerification,
      ApprovalRequest,
      Asset,
      AuditEntry,
      AuthMethod,
      Bookmark,
      CertificateTransfer,
      Challenge,
      Claim,
      ClaimDocument,
      ClaimEvent,
      ClosedAccountToken,
      Connection,
      Contract,
      ContractSyncState,
      CultureItem,
      DailyAssignment,
      DeletionRequest,
      Device,
      ExchangeRate,
      IrpApplication,
      LoginRecord,
      NetWorthSnapshot,
      Notification,
      NotificationPref,
      PaymentAccount,
      PhoneVerification,
      ProfilePhoto,
      RateLimitCounter,
      RefreshToken,
      RetirementPlan,
      ScheduleItem,
      SecurityDevice,
      SecurityDeviceRegistration,
      Session,
      StaffAccount,
      StaffSession,
      StoredFile,
      TaxProfile,
      Transaction,
      User,
      VerificationCode,
      WorkerHeartbeat,
    ],
  };
}
