import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Banner } from '../shared/Banner';

export function LiftHoldBanner({ holdEndsAt }: { holdEndsAt: string }): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  return (
    <Banner
      tone="warning"
      icon="hourglass"
      title={t('accountFreeze.hold.title', { time: formatRecentTime(holdEndsAt) })}
      message={t('accountFreeze.hold.message')}
    />
  );
}
