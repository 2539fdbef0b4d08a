import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AssetsModule } from '../assets/assets.module.js';
import { ClaimsModule } from '../claims/claims.module.js';
import { ConnectionsModule } from '../connections/connections.module.js';
import { ContractsModule } from '../contracts/contracts.module.js';
import { CredentialsModule } from '../credentials/credentials.module.js';
import { CultureModule } from '../culture/culture.module.js';
import { IrpModule } from '../irp/irp.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { NetWorthModule } from '../net-worth/net-worth.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ProfilePhotosModule } from '../profile-photos/profile-photos.module.js';
import { RetirementModule } from '../retirement/retirement.module.js';
import { ScheduleModule } from '../schedule/schedule.module.js';
import { SecurityDevicesModule } from '../security-devices/security-devices.module.js';
import { SessionsModule } from '../sessions/sessions.module.js';
import { TaxCreditModule } from '../tax-credit/tax-credit.module.js';
import { TransactionsModule } from '../transactions/transactions.module.js';
import { UsersModule } from '../users/users.module.js';
import { AccountClosureService } from './account-closure.service.js';
import { DeletionRequest } from './deletion-request.entity.js';
import { DeletionRequestsController } from './deletion-requests.controller.js';
import { DeletionRequestsService } from './deletion-requests.service.js';
import { PersonalDataService } from './personal-data.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([DeletionRequest]),
    AssetsModule,
    ClaimsModule,
    ConnectionsModule,
    ContractsModule,
    CredentialsModule,
    CultureModule,
    IrpModule,
    JobsModule,
    NetWorthModule,
    NotificationsModule,
    ProfilePhotosModule,
    RetirementModule,
    ScheduleModule,
    SecurityDevicesModule,
    SessionsModule,
    TaxCreditModule,
    TransactionsModule,
    UsersModule,
  ],
  controllers: [DeletionRequestsController],
  providers: [AccountClosureService, DeletionRequestsService, PersonalDataService],
})
export class DeletionRequestsModule {}
