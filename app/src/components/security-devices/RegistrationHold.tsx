import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountdown } from '../../hooks/useCountdown';
import { splitDuration } from '../../lib/dates';
import { AppText } from '../shared/AppText';
import { StatusView } from '../shared/StatusView';

interface RegistrationHoldProps {
  title: string;
  holdSeconds: number;
  onEnded: () => unknown;
}

/** Counts down the hold that follows a PIN reset. Key it by the time at which `holdSeconds` was read. */
export function RegistrationHold({ title, holdSeconds, onEnded }: RegistrationHoldProps): ReactNode {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(holdSeconds);
  useEffect(() => {
    if (remainingSeconds === 0) {
      onEnded();
    }
  }, [remainingSeconds, onEnded]);

  function formatTimeLeft(): string {
    const { hours, minutes } = splitDuration(remainingSeconds);
    if (hours === 0) {
      return t('securityDevices.hold.minutesLeft', { minutes });
    }
    return minutes === 0
      ? t('securityDevices.hold.hoursLeft', { hours })
      : t('securityDevices.hold.hoursAndMinutesLeft', { hours, minutes });
  }

  return (
    <StatusView icon="hourglass-outline" tone="warning" title={title} message={t('securityDevices.hold.message')}>
      <AppText variant="cardTitle" color="warning" align="center">
        {formatTimeLeft()}
      </AppText>
    </StatusView>
  );
}
