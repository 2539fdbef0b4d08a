import type { ReactNode } from 'react';
import type { AssetOverview } from '../../api/types';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { ChartSlice } from '../../lib/assets';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { ConnectionsCard } from '../connections/ConnectionsCard';
import { AssetActions } from './AssetActions';
import { CategoryChartCard } from './CategoryChartCard';
import { HistoryCard } from './HistoryCard';
import { MissingContractsBanner } from './MissingContractsBanner';
import { NetWorthCard } from './NetWorthCard';
import { NoAssets } from './NoAssets';
import { PlanningCard } from './PlanningCard';

interface AssetHubSummaryProps {
  overview: AssetOverview;
  slices: ChartSlice[];
  selectedSlice: ChartSlice | undefined;
  onSelectSlice: (sliceId: ChartSlice['id'] | null) => void;
  onAddAsset: () => void;
}

/** Everything but the list of assets. Above a filtered list it ends at the chart, so that the list is in view. */
export function AssetHubSummary({
  overview,
  slices,
  selectedSlice,
  onSelectSlice,
  onAddAsset,
}: AssetHubSummaryProps): ReactNode {
  const isWide = useIsWideLayout();
  const { items, connections, monthHistory, areContractsIncluded } = overview;
  return (
    <>
      <OfflineBanner updatedAt={overview.calculatedAt} />
      {!areContractsIncluded && <MissingContractsBanner />}
      <NetWorthCard overview={overview} />
      {slices.length > 0 && (
        <CategoryChartCard
          assetsKrw={overview.assetsKrw}
          slices={slices}
          selectedSlice={selectedSlice}
          onSelect={onSelectSlice}
        />
      )}
      {/* In the wide layout it fills the list's column instead. */}
      {!isWide && areContractsIncluded && items.length === 0 && connections.length === 0 && <NoAssets />}
      {(isWide || !selectedSlice) && (
        <>
          <AssetActions onAddAsset={onAddAsset} />
          {monthHistory.change && <HistoryCard monthHistory={monthHistory} />}
          {connections.length > 0 && <ConnectionsCard connections={connections} />}
          <PlanningCard />
        </>
      )}
    </>
  );
}
