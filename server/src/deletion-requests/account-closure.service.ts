import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { ClaimsService } from '../claims/claims.service.js';
import { AuthMethodsService } from '../credentials/auth-methods.service.js';
import { IrpApplicationsService } from '../irp/irp-applications.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { SecurityDevicesService } from '../security-devices/security-devices.service.js';
import { DevicesService } from '../sessions/devices.service.js';
import { SessionsService } from '../sessions/sessions.service.js';
import { TransactionsService } from '../transactions/transactions.service.js';
import { UsersService } from '../users/users.service.js';
import type { ClosureBlocker } from './dto/deletion-request.dto.js';

@Injectable()
export class AccountClosureService {
  constructor(
    private readonly usersService: UsersService,
    private readonly notificationsService: NotificationsService,
    private readonly sessionsService: SessionsService,
    private readonly devicesService: DevicesService,
    private readonly authMethodsService: AuthMethodsService,
    private readonly securityDevicesService: SecurityDevicesService,
    private readonly transactionsService: TransactionsService,
    private readonly claimsService: ClaimsService,
    private readonly irpApplicationsService: IrpApplicationsService,
  ) {}

  async listBlockers(manager: EntityManager, userId: string): Promise<ClosureBlocker[]> {
    const blockers: ClosureBlocker[] = [];
    if (await this.transactionsService.hasPendingTransaction(manager, userId)) {
      blockers.push('pending_transaction');
    }
    if (await this.claimsService.hasUnfinishedClaim(manager, userId)) {
      blockers.push('open_claim');
    }
    if (await this.irpApplicationsService.hasUnfinishedApplication(manager, userId)) {
      blockers.push('open_irp_application');
    }
    return blockers;
  }

  /** The user's row stays, because retained contracts, transactions, claims and login records refer to it. */
  async closeAccount(manager: EntityManager, userId: string): Promise<void> {
    await this.sessionsService.revokeSessionsOfClosedAccount(manager, userId);
    await this.devicesService.deleteDevices(manager, userId);
    await this.securityDevicesService.deleteSecurityDevices(manager, userId);
    await this.authMethodsService.deleteMethods(manager, userId);
    await this.notificationsService.deleteNotifications(manager, userId);
    await this.usersService.endMembership(manager, userId);
    await this.notificationsService.notifyMember(manager, userId, 'account_closed');
  }
}
