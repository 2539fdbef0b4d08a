import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShortfall } from '../../api/schedule';
import { useFormatters } from '../../hooks/useFormatters';
import { RetryBanner } from '../connectivity/RetryBanner';
import { Banner } from '../shared/Banner';
import { UpdateBalancesButton } from './UpdateBalancesButton';

/** Renders nothing while the linked deposits cover the next 7 days, or none is linked. */
export function ShortfallBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, formatDate, formatRecentTime } = useFormatters();
  const query = useShortfall();
  if (!query.data) {
    return <RetryBanner title={t('schedule.shortfall.loadFailed')} query={query} />;
  }
  const { shortfall } = query.data;
  if (!shortfall) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="wallet"
      title={t('schedule.shortfall.title', {
        date: formatDate(shortfall.date, 'monthDay'),
        amount: formatKrw(shortfall.amountKrw),
      })}
      message={t(`schedule.shortfall.${shortfall.debitsKrw === '0' ? 'message' : 'messageWithDebits'}`, {
        payments: formatKrw(shortfall.paymentsKrw),
        deposits: formatKrw(shortfall.depositsKrw),
        debits: formatKrw(shortfall.debitsKrw),
        time: formatRecentTime(shortfall.depositsUpdatedAt),
      })}
      trailing={<UpdateBalancesButton />}
    />
  );
}
