import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackGuard } from '../shared/BackGuard';
import { Banner } from '../shared/Banner';
import { SecurityDevicesCard } from '../security-devices/SecurityDevicesCard';
import { StepScreen } from '../shared/StepScreen';

/** Registration opens above the payment, which continues with its amount when the member returns. */
export function SecurityDevicePrompt({ notice, onStepBack }: { notice?: string; onStepBack: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StepScreen
      header={{ title: t('payments.confirm.title') }}
      question={t('payments.registerSecurityDevice')}
      description={t('errors.SECURITY_DEVICE_REQUIRED')}
    >
      {notice !== undefined && <Banner tone="error" icon="alert-circle" message={notice} />}
      <SecurityDevicesCard />
      <BackGuard onStepBack={onStepBack} />
    </StepScreen>
  );
}
