import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIrpOverview } from '../../api/irp';
import type { IrpOverview } from '../../api/types';
import { ErrorState } from '../shared/ErrorState';
import { Screen } from '../shared/Screen';
import { Skeleton } from '../shared/Skeleton';

/** Loads the member's applications, with a whole screen for the loading and failed cases. */
export function IrpLoader({ children }: { children: (overview: IrpOverview) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useIrpOverview();
  if (data) {
    return children(data);
  }
  return (
    <Screen title={t('irp.title')} wideLayout="page">
      {error ? (
        <ErrorState error={error} onRetry={() => void refetch()} />
      ) : (
        <Skeleton hasHeaderCard rowCounts={[3]} asideRowCounts={[3]} />
      )}
    </Screen>
  );
}
