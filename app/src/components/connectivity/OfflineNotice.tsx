import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../state/connectionStore';
import { Banner } from '../shared/Banner';

/** Says why a form's buttons are disabled. Renders nothing while online. */
export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  return useIsOffline() && <Banner icon="cloud-offline-outline" message={t('common.offline.formPaused')} />;
}
