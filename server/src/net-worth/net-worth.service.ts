import { Injectable } from '@nestjs/common';
import { AssetsService } from '../assets/assets.service.js';
import type { AssetDto } from '../assets/dto/asset.dto.js';
import { getToday } from '../common/dates.js';
import { ConnectionsService } from '../connections/connections.service.js';
import { ContractsService } from '../contracts/contracts.service.js';
import { ProfilePhotosService } from '../profile-photos/profile-photos.service.js';
import { mapContractsToAssets } from './contract-assets.js';
import type { AssetOverviewDto, HistoryRange, NetWorthHistory } from './dto/net-worth.dto.js';
import { buildHistory } from './history.js';
import { calculateTotals } from './net-worth.js';
import { SnapshotsService } from './snapshots.service.js';

@Injectable()
export class NetWorthService {
  constructor(
    private readonly contractsService: ContractsService,
    private readonly assetsService: AssetsService,
    private readonly connectionsService: ConnectionsService,
    private readonly photosService: ProfilePhotosService,
    private readonly snapshotsService: SnapshotsService,
  ) {}

  async getOverview(userId: string): Promise<AssetOverviewDto> {
    // Read first, so that a connection which shows as synced has its assets among the items.
    const connections = await this.connectionsService.listConnections(userId);
    const today = getToday();
    const [{ items, areContractsIncluded }, photoId, snapshots] = await Promise.all([
      this.listItems(userId),
      this.photosService.findPhotoId(userId),
      this.snapshotsService.listSnapshots(userId, 'month', today),
    ]);
    const totals = calculateTotals(items);
    return {
      ...totals,
      monthHistory: buildHistory('month', snapshots, { date: today, netWorthKrw: totals.netWorthKrw }),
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

  async getHistory(userId: string, range: HistoryRange): Promise<NetWorthHistory> {
    const today = getToday();
    const [{ items }, snapshots] = await Promise.all([
      this.listItems(userId),
      this.snapshotsService.listSnapshots(userId, range, today),
    ]);
    return buildHistory(range, snapshots, { date: today, netWorthKrw: calculateTotals(items).netWorthKrw });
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
    .map((item) => ({ item, valueKrw: BigInt(item.amountKrw ?? 0) }))
    .sort((left, right) => Number(right.valueKrw - left.valueKrw) || left.item.id.localeCompare(right.item.id))
    .map(({ item }) => item);
}
