import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../state/connectionStore';
import { Banner } from '../shared/Banner';

/** Renders nothing while online. */
export function CultureOfflineBanner(): ReactNode {
  const { t } = useTranslation();
  return useIsOffline() && <Banner icon="cloud-offline-outline" message={t('culture.offline')} />;
}
