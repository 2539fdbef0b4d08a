import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { generateOtpCode, getOtpSecondsLeft, OTP_PERIOD_SECONDS } from '../../lib/otp';
import { ExpiringCodeCard } from '../shared/ExpiringCodeCard';

export function OtpCodeCard({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <ExpiringCodeCard
      label={t('securityDevices.otp.codeLabel')}
      code={generateOtpCode(uri, now)}
      remainingSeconds={getOtpSecondsLeft(now)}
      totalSeconds={OTP_PERIOD_SECONDS}
    />
  );
}
