import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaim } from '../../api/claims';
import type { Claim } from '../../api/types';
import { hasErrorCode } from '../../lib/apiError';
import { Button } from '../shared/Button';
import { ErrorState } from '../shared/ErrorState';
import { Screen } from '../shared/Screen';
import { Skeleton } from '../shared/Skeleton';
import { StatusView } from '../shared/StatusView';

interface ClaimLoaderProps {
  claimId: string;
  children: (claim: Claim) => ReactNode;
}

/** Resolves a route's `claimId`, with a whole screen for the loading, failed and unknown cases. */
export function ClaimLoader({ claimId, children }: ClaimLoaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: claim, error, refetch } = useClaim(claimId);

  // Checked before the cached claim, because a draft can be deleted on another channel.
  if (hasErrorCode(error, 'NOT_FOUND', 'INVALID_REQUEST')) {
    return (
      <Screen title={t('claims.title')} wideLayout="page">
        <StatusView
          icon="search"
          tone="neutral"
          title={t('claims.notFound.title')}
          message={t('claims.notFound.message')}
        >
          <Button label={t('claims.viewAll')} onPress={() => navigation.dispatch(StackActions.popTo('Claims'))} />
        </StatusView>
      </Screen>
    );
  }
  if (claim) {
    return children(claim);
  }
  return (
    <Screen title={t('claims.title')} wideLayout="page">
      {error ? (
        <ErrorState error={error} onRetry={() => void refetch()} />
      ) : (
        <Skeleton hasHeaderCard rowCounts={[4]} asideRowCounts={[3]} />
      )}
    </Screen>
  );
}
