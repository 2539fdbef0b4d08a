import { Module } from '@nestjs/common';
import { ClaimsModule } from '../claims/claims.module.js';
import { ConnectionsModule } from '../connections/connections.module.js';
import { IrpModule } from '../irp/irp.module.js';
import { ScheduleModule } from '../schedule/schedule.module.js';
import { TransactionsModule } from '../transactions/transactions.module.js';
import { ActionItemsController } from './action-items.controller.js';
import { ActionItemsService } from './action-items.service.js';

@Module({
  imports: [ClaimsModule, ConnectionsModule, IrpModule, ScheduleModule, TransactionsModule],
  controllers: [ActionItemsController],
  providers: [ActionItemsService],
})
export class ActionItemsModule {}
