import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { type ConnectionStatus, getConnectionStatus, type ValuedConnection } from '../../lib/connections';
import { groupDigits } from '../../lib/money';
import type { Tone } from '../../theme/colors';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Banner } from '../shared/Banner';
import { Card } from '../shared/Card';
import { DetailRow } from '../shared/DetailRow';
import { DisplayAmount } from '../shared/DisplayAmount';
import { HeaderCard } from '../shared/HeaderCard';
import { SplitRow } from '../shared/SplitRow';

const STATUS_TONES: Record<ConnectionStatus, Tone> = {
  expired: 'neutral',
  syncing: 'primary',
  failed: 'error',
  ending: 'warning',
  current: 'success',
};

export function ConnectionSummary({ connection }: { connection: ValuedConnection }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const { netKrw, lastSyncAt, consentUntil } = connection;
  const status = getConnectionStatus(connection);
  const hasNotice = status !== 'current' && status !== 'syncing';
  return (
    <>
      <HeaderCard>
        <SplitRow>
          <AppText variant="secondary" weight="semibold" color="onSurfaceVariant">
            {t('connections.detail.netAmount')}
          </AppText>
          <Badge label={t(`connections.statuses.${status}`)} tone={STATUS_TONES[status]} />
        </SplitRow>
        {lastSyncAt === null ? (
          <AppText variant="section" color="caption">
            {t('connections.detail.noFigures')}
          </AppText>
        ) : (
          <DisplayAmount groupedDigits={groupDigits(netKrw)} color={status === 'expired' ? 'caption' : 'amount'} />
        )}
      </HeaderCard>
      {hasNotice && <Banner tone={STATUS_TONES[status]} message={t(`connections.detail.notices.${status}`)} />}
      <Card>
        <DetailRow
          label={t('connections.detail.lastUpdate')}
          value={lastSyncAt === null ? t('connections.detail.notYet') : formatDateTime(lastSyncAt)}
        />
        <DetailRow
          label={t('connections.detail.automaticUpdates')}
          value={t(status === 'expired' ? 'connections.detail.stopped' : 'connections.detail.weekly')}
        />
        <DetailRow label={t('connections.detail.consentEnd')} value={formatDate(consentUntil, 'full')} />
      </Card>
    </>
  );
}
