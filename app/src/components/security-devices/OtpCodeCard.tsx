import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerClock } from '../../hooks/useServerClock';
import { generateOtpCode, getOtpSecondsLeft, OTP_PERIOD_SECONDS } from '../../lib/otp';
import { ExpiringCodeCard } from '../shared/ExpiringCodeCard';

export function OtpCodeCard({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  const { now } = useServerClock();
  return (
    <ExpiringCodeCard
      label={t('securityDevices.otp.codeLabel')}
      code={generateOtpCode(uri, now)}
      remainingSeconds={getOtpSecondsLeft(now)}
      totalSeconds={OTP_PERIOD_SECONDS}
    />
  );
}
