import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsOffline } from '../../state/connectionStore';
import { useTheme } from '../../theme/ThemeContext';
import { Banner } from '../shared/Banner';
import { Icon } from '../shared/Icon';
import { Touchable } from '../shared/Touchable';

/**
 * Replaces a warning whose `query` has no data, because its absence would mean that all is well. Renders nothing
 * before the first failure, and offline, which the screen reports and a reconnection reloads.
 */
export function RetryBanner({ title, query }: { title: string; query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  // A refetch without data clears `isError`.
  const { errorUpdateCount, isFetching, refetch } = query;
  if (errorUpdateCount === 0 || isOffline) {
    return null;
  }
  return (
    <Touchable aria-busy={isFetching} onPress={() => void refetch()}>
      <Banner
        icon="cloud-offline-outline"
        title={title}
        message={t('common.tapToRetry')}
        trailing={
          isFetching ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon name="refresh" color="primary" />
          )
        }
      />
    </Touchable>
  );
}
