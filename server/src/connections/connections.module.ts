import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AssetsModule } from '../assets/assets.module.js';
import { CertificatesModule } from '../certificates/certificates.module.js';
import { ChallengesModule } from '../challenges/challenges.module.js';
import { CredentialsModule } from '../credentials/credentials.module.js';
import { GatewaysModule } from '../gateways/gateways.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { UsersModule } from '../users/users.module.js';
import { ConnectionSyncService } from './connection-sync.service.js';
import { ConnectionTokensService } from './connection-tokens.service.js';
import { Connection } from './connection.entity.js';
import { ConnectionsController } from './connections.controller.js';
import { ConnectionsService } from './connections.service.js';
import { ConsentsService } from './consents.service.js';
import { SyncSchedulerService } from './sync-scheduler.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([Connection]),
    AssetsModule,
    CertificatesModule,
    ChallengesModule,
    CredentialsModule,
    GatewaysModule,
    JobsModule,
    UsersModule,
  ],
  controllers: [ConnectionsController],
  providers: [
    ConnectionsService,
    ConnectionSyncService,
    ConnectionTokensService,
    ConsentsService,
    SyncSchedulerService,
  ],
  exports: [ConnectionsService],
})
export class ConnectionsModule {}
