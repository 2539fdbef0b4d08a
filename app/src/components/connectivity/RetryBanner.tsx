import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../state/connectionStore';
import { Banner } from '../shared/Banner';
import { Icon } from '../shared/Icon';
import { Touchable } from '../shared/Touchable';

/**
 * Replaces a warning that could not be loaded, whose absence would mean that all is well. Renders nothing offline,
 * which the screen reports and a reconnection reloads.
 */
export function RetryBanner({ title, onRetry }: { title: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isOffline) {
    return null;
  }
  return (
    <Touchable onPress={onRetry}>
      <Banner
        icon="cloud-offline-outline"
        title={title}
        message={t('common.tapToRetry')}
        trailing={<Icon name="refresh" color="primary" />}
      />
    </Touchable>
  );
}
