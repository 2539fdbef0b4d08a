import { Module } from '@nestjs/common';
import { AssetsModule } from '../assets/assets.module.js';
import { ConnectionsModule } from '../connections/connections.module.js';
import { ContractsModule } from '../contracts/contracts.module.js';
import { ProfilePhotosModule } from '../profile-photos/profile-photos.module.js';
import { NetWorthController } from './net-worth.controller.js';
import { NetWorthService } from './net-worth.service.js';

@Module({
  imports: [AssetsModule, ConnectionsModule, ContractsModule, ProfilePhotosModule],
  controllers: [NetWorthController],
  providers: [NetWorthService],
  exports: [NetWorthService],
})
export class NetWorthModule {}
