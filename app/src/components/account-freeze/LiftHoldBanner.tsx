import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { Banner } from '../shared/Banner';

interface LiftHoldBannerProps {
  holdEndsAt: string;
  onEnded: () => unknown;
}

export function LiftHoldBanner({ holdEndsAt, onEnded }: LiftHoldBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const hasEnded = useNow() >= Date.parse(holdEndsAt);
  useEffect(() => {
    if (hasEnded) {
      onEnded();
    }
  }, [hasEnded, onEnded]);

  return (
    <Banner
      tone="warning"
      icon="hourglass"
      title={t('accountFreeze.hold.title', { time: formatRecentTime(holdEndsAt) })}
      message={t('accountFreeze.hold.message')}
    />
  );
}
