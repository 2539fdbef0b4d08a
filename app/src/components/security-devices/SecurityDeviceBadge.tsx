import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SecurityDevice } from '../../api/types';
import { Badge } from '../shared/Badge';

export function SecurityDeviceBadge({ status }: Pick<SecurityDevice, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`securityDevices.statuses.${status}`)} tone={status === 'active' ? 'success' : 'error'} />;
}
