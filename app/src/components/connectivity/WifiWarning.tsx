import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useConnectionState } from '../../state/connectionStore';
import { Banner } from '../shared/Banner';
import { IconButton } from '../shared/IconButton';

/** Shown on any Wi-Fi, because the platform cannot tell a public network from a private one. */
export function WifiWarning({ isDismissible = false }: { isDismissible?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { connectionStore } = useRuntime();
  const { isWifi, isWifiWarningDismissed } = useConnectionState();
  if (!isWifi || (isDismissible && isWifiWarningDismissed)) {
    return null;
  }

  return (
    <Banner
      tone="warning"
      icon="wifi"
      title={t('common.wifi.title')}
      message={t('common.wifi.message')}
      trailing={
        isDismissible && (
          <IconButton
            icon="close"
            label={t('common.wifi.dismiss')}
            onPress={() => connectionStore.setState({ isWifiWarningDismissed: true })}
          />
        )
      }
    />
  );
}
