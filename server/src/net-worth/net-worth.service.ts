import { Injectable } from '@nestjs/common';
import Big from 'big.js';
import { AssetsService } from '../assets/assets.service.js';
import type { AssetDto } from '../assets/dto/asset.dto.js';
import { ConnectionsService } from '../connections/connections.service.js';
import { ContractsService } from '../contracts/contracts.service.js';
import { ProfilePhotosService } from '../profile-photos/profile-photos.service.js';
import { mapContractsToAssets } from './contract-assets.js';
import type { AssetOverviewDto } from './dto/net-worth.dto.js';
import { calculateTotals } from './net-worth.js';

@Injectable()
export class NetWorthService {
  constructor(
    private readonly contractsService: ContractsService,
    private readonly assetsService: AssetsService,
    private readonly connectionsService: ConnectionsService,
    private readonly photosService: ProfilePhotosService,
  ) {}

  async getOverview(userId: string): Promise<AssetOverviewDto> {
    // Read first, so that a connection which shows as synced has its assets among the items.
    const connections = await this.connectionsService.listConnections(userId);
    const [{ items, areContractsIncluded }, photoId] = await Promise.all([
      this.listItems(userId),
      this.photosService.findPhotoId(userId),
    ]);
    return {
      ...calculateTotals(items),
      items,
      connections: connections.items.map((connection) => ({
        ...connection,
        netKrw: calculateTotals(items.filter(({ connectionId }) => connectionId === connection.id)).netWorthKrw,
      })),
      areContractsIncluded,
      photoId,
      calculatedAt: new Date().toISOString(),
    };
  }

  async listItems(userId: string): Promise<Pick<AssetOverviewDto, 'items' | 'areContractsIncluded'>> {
    const [assets, contracts] = await Promise.all([
      this.assetsService.listAssets(userId),
      this.contractsService.findContractList(userId),
    ]);
    const items = contracts ? [...mapContractsToAssets(contracts), ...assets] : assets;
    return { items: sortByValue(items), areContractsIncluded: contracts !== null };
  }
}

function sortByValue(items: AssetDto[]): AssetDto[] {
  return items
    .map((item) => ({ item, valueKrw: new Big(item.amountKrw ?? 0) }))
    .sort((left, right) => right.valueKrw.cmp(left.valueKrw) || left.item.id.localeCompare(right.item.id))
    .map(({ item }) => item);
}
