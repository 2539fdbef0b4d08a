import { Injectable } from '@nestjs/common';
import { WaitingClaimsService } from '../claims/waiting-claims.service.js';
import { ConnectionsService } from '../connections/connections.service.js';
import { IrpApplicationsService } from '../irp/irp-applications.service.js';
import { ScheduleService } from '../schedule/schedule.service.js';
import { TransactionsService } from '../transactions/transactions.service.js';
import { createClaimItem, listConnectionItems, listPaymentItems, selectMostUrgent } from './action-items.js';
import type { ActionItemListDto } from './dto/action-item.dto.js';

/** Items are derived on each read, so one disappears as soon as its cause is resolved. */
@Injectable()
export class ActionItemsService {
  constructor(
    private readonly waitingClaimsService: WaitingClaimsService,
    private readonly scheduleService: ScheduleService,
    private readonly transactionsService: TransactionsService,
    private readonly connectionsService: ConnectionsService,
    private readonly irpApplicationsService: IrpApplicationsService,
  ) {}

  async listActionItems(userId: string): Promise<ActionItemListDto> {
    const [claims, forecast, pendingTransactions, connections, irpDrafts] = await Promise.all([
      this.waitingClaimsService.listWaitingClaims(userId),
      this.scheduleService.forecastPayments(userId),
      this.transactionsService.listPendingTransactions(userId),
      this.connectionsService.listConnections(userId),
      this.irpApplicationsService.listDrafts(userId),
    ]);
    return {
      items: selectMostUrgent([
        ...claims.map(createClaimItem),
        ...listPaymentItems(forecast, pendingTransactions),
        ...listConnectionItems(connections.items),
        ...irpDrafts.map(({ id }) => ({ kind: 'irp_draft' as const, id })),
      ]),
    };
  }
}
