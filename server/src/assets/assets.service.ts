import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, In, IsNull, Not, Repository } from 'typeorm';
import { CryptoService } from '../common/crypto/crypto.service.js';
import { DomainError } from '../common/errors/domain-error.js';
import { runPreparedQuery } from '../database/prepared-query.js';
import { createRowLoader, type RowLoader } from '../database/row-loader.js';
import { saveOwnedRow } from '../database/save-owned-row.js';
import { ExchangeRatesService } from '../exchange-rates/exchange-rates.service.js';
import type { Holding } from '../gateways/my-data/my-data.types.js';
import { UsersService } from '../users/users.service.js';
import { ASSET_LIST_QUERY, type AssetListRow, type AssetScope } from './asset-list.query.js';
import { Asset } from './asset.entity.js';
import type { AssetDto, CreateAssetDto, UpdateAssetDto } from './dto/asset.dto.js';
import { valueAsset } from './valuation.js';

const MAX_MANUAL_ASSET_COUNT = 1000;

@Injectable()
export class AssetsService {
  private readonly loadAssets = this.createLoader('all');
  private readonly loadLinkedAssets = this.createLoader('linked');

  constructor(
    @InjectRepository(Asset) private readonly assets: Repository<Asset>,
    private readonly cryptoService: CryptoService,
    private readonly usersService: UsersService,
    private readonly ratesService: ExchangeRatesService,
  ) {}

  async listAssets(userId: string): Promise<AssetDto[]> {
    return this.valueAssets(await this.loadAssets(userId));
  }

  async listLinkedAssets(userId: string): Promise<AssetDto[]> {
    return this.valueAssets(await this.loadLinkedAssets(userId));
  }

  async createAsset(userId: string, fields: CreateAssetDto): Promise<AssetDto> {
    const asset = this.assets.create({
      ...fields,
      userId,
      connectionId: null,
      nameEn: null,
      dueDate: null,
      policy: null,
      updatedAt: new Date(),
    });
    const valuedAsset = await this.valueManualAsset(asset);
    return this.assets.manager.transaction(async (manager) => {
      await this.usersService.lockMember(manager, userId);
      const owner = { userId, connectionId: IsNull() };
      const id = await saveOwnedRow(manager.getRepository(Asset), asset, {
        owner,
        maxRowCount: MAX_MANUAL_ASSET_COUNT,
      });
      return { ...valuedAsset, id };
    });
  }

  async updateAsset(userId: string, id: string, fields: UpdateAssetDto): Promise<AssetDto> {
    const changes = { ...fields, updatedAt: new Date() };
    const valuedAsset = await this.valueManualAsset(this.assets.merge(await this.getManualAsset(userId, id), changes));
    await this.assets.update({ id }, changes);
    return valuedAsset;
  }

  async deleteAsset(userId: string, id: string): Promise<void> {
    await this.assets.remove(await this.getManualAsset(userId, id));
  }

  /** `holdings` must be the institution's complete response, because the other rows are removed. */
  async replaceHoldings(
    manager: EntityManager,
    owner: { userId: string; connectionId: string },
    holdings: Holding[],
  ): Promise<void> {
    // A holding that two pages both list is stored once.
    const holdingsByKey = new Map(holdings.map((holding) => [holding.key, holding]));
    const rows = [...holdingsByKey.values()].map(
      ({ key, nameEn = null, dueDate = null, policy = null, ...fields }) => ({
        ...owner,
        ...fields,
        nameEn,
        dueDate,
        policy,
        holdingHash: this.cryptoService.computeHmac(key),
        updatedAt: new Date(),
      }),
    );
    await manager.delete(Asset, { ...owner, holdingHash: Not(In(rows.map(({ holdingHash }) => holdingHash))) });
    await manager.upsert(Asset, rows, ['connectionId', 'holdingHash']);
  }

  async deleteAssets(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(Asset, { userId });
  }

  private async getManualAsset(userId: string, id: string): Promise<Asset> {
    const asset = await this.assets.findOneBy({ id, userId, connectionId: IsNull() });
    if (!asset) {
      throw new DomainError('NOT_FOUND', `Manual asset ${id} not found`);
    }
    return asset;
  }

  private createLoader(scope: AssetScope): RowLoader<AssetListRow> {
    return createRowLoader(
      (userIds) => runPreparedQuery<AssetListRow>(this.assets.manager.dataSource, ASSET_LIST_QUERY, [userIds, scope]),
      ({ userId }) => userId,
    );
  }

  private async valueAssets([row]: AssetListRow[]): Promise<AssetDto[]> {
    const assets = row?.assets ?? [];
    const rates = assets.some(({ currency }) => currency !== 'KRW') ? await this.ratesService.listRates() : [];
    return assets.map((asset) => valueAsset(asset, rates));
  }

  private async valueManualAsset(asset: Asset): Promise<AssetDto> {
    const rates = await this.ratesService.listRates();
    const valuedAsset = valueAsset({ ...asset, updatedAt: asset.updatedAt.toISOString() }, rates);
    if (valuedAsset.amountKrw === null) {
      throw new DomainError('CURRENCY_NOT_SUPPORTED', `currency ${asset.currency} has never had an exchange rate`);
    }
    return valuedAsset;
  }
}
