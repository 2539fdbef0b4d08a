import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountdown } from '../../hooks/useCountdown';
import { splitDuration } from '../../lib/dates';
import { AppText } from '../shared/AppText';
import { StatusView } from '../shared/StatusView';

export function RegistrationHold({ holdSeconds, onEnded }: { holdSeconds: number; onEnded: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(holdSeconds);
  const duration = splitDuration(remainingSeconds);
  useEffect(() => {
    if (remainingSeconds === 0) {
      onEnded();
    }
  }, [remainingSeconds, onEnded]);

  return (
    <StatusView
      icon="hourglass-outline"
      tone="warning"
      title={t('securityDevices.hold.title')}
      message={t('errors.REGISTRATION_ON_HOLD')}
    >
      <AppText variant="cardTitle" color="warning" align="center">
        {duration.hours > 0
          ? t('securityDevices.hold.hoursLeft', duration)
          : t('securityDevices.hold.minutesLeft', duration)}
      </AppText>
    </StatusView>
  );
}
