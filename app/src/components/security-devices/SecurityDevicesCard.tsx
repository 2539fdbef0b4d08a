import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSecurityDevices } from '../../api/securityDevices';
import type { SecurityDevice, SecurityDeviceKind } from '../../api/types';
import { SettingsRow } from '../settings/SettingsRow';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { QueryView } from '../shared/QueryView';
import { Skeleton } from '../shared/Skeleton';
import { SecurityDeviceBadge } from './SecurityDeviceBadge';
import { SECURITY_DEVICE_ICONS } from './securityDeviceIcons';

const KINDS: SecurityDeviceKind[] = ['digital_otp', 'security_card'];

/** One row per kind. It opens an active device's details, and otherwise its registration. */
export function SecurityDevicesCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSecurityDevices();

  function renderRow(kind: SecurityDeviceKind, status: SecurityDevice['status'] | undefined): ReactNode {
    const actionLabel = (
      <AppText variant="secondary" weight="semibold" color="primary">
        {status ? t('securityDevices.replace') : t('securityDevices.register')}
      </AppText>
    );
    return (
      <SettingsRow
        key={kind}
        icon={SECURITY_DEVICE_ICONS[kind]}
        tone={status === 'suspended' ? 'error' : 'pension'}
        title={t(`securityDevices.kinds.${kind}`)}
        subtitle={status === 'suspended' ? t('securityDevices.statuses.suspended') : undefined}
        trailing={status === 'active' ? <SecurityDeviceBadge status={status} /> : actionLabel}
        onPress={() => navigation.navigate(status === 'active' ? 'SecurityDevice' : 'RegisterSecurityDevice', { kind })}
      />
    );
  }

  return (
    <QueryView query={query} skeleton={<Skeleton rowCounts={[2]} />}>
      {({ items }) => (
        <Card>{KINDS.map((kind) => renderRow(kind, items.find((item) => item.kind === kind)?.status))}</Card>
      )}
    </QueryView>
  );
}
