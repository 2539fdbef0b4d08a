import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../hooks/usePermissions';
import { Banner } from '../shared/Banner';
import { Button } from '../shared/Button';

/** Renders nothing unless the camera is denied. `message` says what the member can do instead. */
export function CameraDeniedNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const { statuses, openSettings } = usePermissions();
  if (statuses?.camera !== 'denied') {
    return null;
  }
  return (
    <>
      <Banner icon="camera" tone="warning" title={t('permissions.camera.denied')} message={message} />
      <Button label={t('permissions.openSettings')} variant="text" size="small" onPress={openSettings} />
    </>
  );
}
