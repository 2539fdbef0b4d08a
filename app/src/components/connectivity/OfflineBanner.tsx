import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { Instant } from '../../lib/dates';
import { useConnectionState } from '../../state/connectionStore';
import { Banner } from '../shared/Banner';
import { IconButton } from '../shared/IconButton';

/** Renders nothing while online. `updatedAt` is when the data on screen was last current. */
export function OfflineBanner({ updatedAt }: { updatedAt: Instant }): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const queryClient = useQueryClient();
  const { isDeviceConnected, isApiReachable } = useConnectionState();
  if (isDeviceConnected && isApiReachable) {
    return null;
  }

  return (
    <Banner
      icon="cloud-offline-outline"
      title={isDeviceConnected ? t('common.offline.unreachable') : t('common.offline.disconnected')}
      message={t('common.offline.lastUpdated', { time: formatRecentTime(updatedAt) })}
      trailing={
        isDeviceConnected && (
          <IconButton
            icon="refresh"
            label={t('common.retry')}
            onPress={() => void queryClient.refetchQueries({ type: 'active' })}
          />
        )
      }
    />
  );
}
