import { Injectable } from '@nestjs/common';
import { AssetsService } from '../assets/assets.service.js';
import { ConnectionsService } from '../connections/connections.service.js';
import { ContractsService } from '../contracts/contracts.service.js';
import { COVERAGE_KINDS, type CoverageDto } from './dto/coverage.dto.js';
import { summarizeKind, sumReportedKrw } from './kind-coverage.js';
import {
  type LinkedPolicy,
  mapAssetsToPolicies,
  mapContractToPolicy,
  type Policy,
  sortByProductName,
} from './policy.js';

interface LinkedCoverage extends Pick<CoverageDto, 'hasLinkedInsurer' | 'isSyncing' | 'outdatedConnections'> {
  policies: LinkedPolicy[];
}

@Injectable()
export class CoverageService {
  constructor(
    private readonly contractsService: ContractsService,
    private readonly assetsService: AssetsService,
    private readonly connectionsService: ConnectionsService,
  ) {}

  async getCoverage(userId: string): Promise<CoverageDto> {
    const [ownPolicies, linkedCoverage] = await Promise.all([
      this.listOwnPolicies(userId),
      this.getLinkedCoverage(userId),
    ]);
    const policies = [...ownPolicies, ...linkedCoverage.policies];
    return {
      ...linkedCoverage,
      monthlyPremiumKrw: sumReportedKrw(policies.map(({ monthlyPremiumKrw }) => monthlyPremiumKrw)) ?? '0',
      kinds: COVERAGE_KINDS.map((kind) => summarizeKind(kind, policies)),
      policies,
    };
  }

  async getLinkedCoverage(userId: string): Promise<LinkedCoverage> {
    // Connections are read first, so that a sync that is reported as finished has its assets in the result.
    const { items: connections } = await this.connectionsService.listConnections(userId);
    const insurers = connections.filter(({ industry }) => industry === 'insu');
    const assets = insurers.length > 0 ? await this.assetsService.listLinkedAssets(userId) : [];
    return {
      policies: sortByProductName(mapAssetsToPolicies(assets, insurers)),
      hasLinkedInsurer: insurers.length > 0,
      isSyncing: insurers.some(({ isSyncing }) => isSyncing),
      outdatedConnections: insurers.filter(
        ({ state, isSyncing }) => !isSyncing && (state === 'error' || state === 'expired'),
      ),
    };
  }

  private async listOwnPolicies(userId: string): Promise<Policy[]> {
    // Before the first sync, an empty list would report that nothing is covered.
    await this.contractsService.assertSynced(userId);
    const contracts = await this.contractsService.listActiveContracts(userId);
    return sortByProductName(contracts.filter(({ type }) => type === 'insurance').map(mapContractToPolicy));
  }
}
