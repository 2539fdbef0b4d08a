import { Controller, HttpCode, Post } from '@nestjs/common';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { ContractSyncService } from './contract-sync.service.js';

@Controller('contracts/sync')
export class ContractSyncController {
  constructor(private readonly contractSyncService: ContractSyncService) {}

  @Post()
  @HttpCode(204)
  syncContracts(@CurrentUserId() userId: string): Promise<void> {
    return this.contractSyncService.syncContracts(userId);
  }
}
