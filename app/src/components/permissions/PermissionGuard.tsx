import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../hooks/usePermissions';
import type { CertificatePermissionName } from '../../services/permissions';
import { BackGuard } from '../shared/BackGuard';
import { Button } from '../shared/Button';
import { Screen } from '../shared/Screen';
import { StatusView } from '../shared/StatusView';
import { PERMISSION_ICONS } from './permissionIcons';

interface PermissionGuardProps {
  /** Explained and requested, unless the member has already answered. */
  requestedNames: CertificatePermissionName[];
  /** A denial of any of these withholds the children. */
  blockingNames?: CertificatePermissionName[];
  onStepBack?: () => void;
  children: ReactNode;
}

export function PermissionGuard({
  requestedNames,
  blockingNames = requestedNames,
  onStepBack,
  children,
}: PermissionGuardProps): ReactNode {
  const { t } = useTranslation();
  const { statuses, requestPermission, openSettings } = usePermissions();
  const deniedName = blockingNames.find((name) => statuses?.[name] === 'denied');
  const unansweredName = requestedNames.find((name) => statuses?.[name] === 'undetermined');
  if (statuses && !deniedName && !unansweredName) {
    return children;
  }

  return (
    <Screen background="surface">
      {deniedName && (
        <StatusView
          icon={PERMISSION_ICONS[deniedName]}
          tone="warning"
          title={t(`permissions.${deniedName}.denied`)}
          message={t('permissions.deniedMessage')}
        >
          <Button label={t('permissions.openSettings')} onPress={openSettings} />
        </StatusView>
      )}
      {!deniedName && unansweredName && (
        <StatusView
          icon={PERMISSION_ICONS[unansweredName]}
          tone="primary"
          title={t(`permissions.${unansweredName}.request`)}
          message={t(`permissions.${unansweredName}.purpose`)}
        >
          <Button label={t('permissions.continue')} onPress={() => void requestPermission(unansweredName)} />
        </StatusView>
      )}
      <BackGuard onStepBack={onStepBack} />
    </Screen>
  );
}
