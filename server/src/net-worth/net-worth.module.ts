import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AssetsModule } from '../assets/assets.module.js';
import { ConnectionsModule } from '../connections/connections.module.js';
import { ContractsModule } from '../contracts/contracts.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { ProfilePhotosModule } from '../profile-photos/profile-photos.module.js';
import { UsersModule } from '../users/users.module.js';
import { NetWorthSnapshot } from './net-worth-snapshot.entity.js';
import { NetWorthController } from './net-worth.controller.js';
import { NetWorthService } from './net-worth.service.js';
import { SnapshotRecorderService } from './snapshot-recorder.service.js';
import { SnapshotsService } from './snapshots.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([NetWorthSnapshot]),
    AssetsModule,
    ConnectionsModule,
    ContractsModule,
    JobsModule,
    ProfilePhotosModule,
    UsersModule,
  ],
  controllers: [NetWorthController],
  providers: [NetWorthService, SnapshotRecorderService, SnapshotsService],
  exports: [NetWorthService, SnapshotsService],
})
export class NetWorthModule {}
