import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContractStatus } from '../../api/types';
import type { Tone } from '../../theme/colors';
import { Badge } from '../shared/Badge';

const STATUS_TONES: Record<ContractStatus, Tone> = {
  active: 'success',
  lapsed: 'error',
  matured: 'neutral',
  closed: 'neutral',
};

export function ContractStatusBadge({ status }: { status: ContractStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`contracts.status.${status}`)} tone={STATUS_TONES[status]} />;
}
