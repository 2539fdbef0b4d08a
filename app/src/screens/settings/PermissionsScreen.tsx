import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PERMISSION_ICONS } from '../../components/permissions/permissionIcons';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { Badge } from '../../components/shared/Badge';
import { Banner } from '../../components/shared/Banner';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { Screen } from '../../components/shared/Screen';
import { CERTIFICATE_PERMISSIONS, usePermissions } from '../../hooks/usePermissions';
import type { PermissionName, PermissionStatus } from '../../services/permissions';
import type { Tone } from '../../theme/colors';

const PERMISSION_NAMES: PermissionName[] = [...CERTIFICATE_PERMISSIONS, 'camera'];

const STATUS_TONES: Record<PermissionStatus, Tone> = {
  granted: 'success',
  denied: 'error',
  undetermined: 'neutral',
  notApplicable: 'neutral',
};

export function PermissionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { statuses, openSettings } = usePermissions();
  const hasSystemSettings = Object.values(statuses ?? {}).some((status) => status !== 'notApplicable');
  return (
    <Screen
      title={t('permissions.title')}
      aside={<Banner message={hasSystemSettings ? t('permissions.notice') : t('permissions.noneApply')} />}
      footer={
        hasSystemSettings && <Button label={t('permissions.openSettings')} variant="tonal" onPress={openSettings} />
      }
    >
      <Card>
        {PERMISSION_NAMES.map((name) => (
          <SettingsRow
            key={name}
            icon={PERMISSION_ICONS[name]}
            tone="primary"
            title={t(`permissions.${name}.title`)}
            subtitle={t(`permissions.${name}.purpose`)}
            trailing={
              statuses && (
                <Badge label={t(`permissions.statuses.${statuses[name]}`)} tone={STATUS_TONES[statuses[name]]} />
              )
            }
          />
        ))}
        <SettingsRow
          icon="images"
          tone="primary"
          title={t('permissions.photos.title')}
          subtitle={t('permissions.photos.purpose')}
          trailing={<Badge label={t('permissions.statuses.notApplicable')} tone={STATUS_TONES.notApplicable} />}
        />
      </Card>
    </Screen>
  );
}
