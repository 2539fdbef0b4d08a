import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSecurityDevices } from '../../api/securityDevices';
import type { Payment } from '../../api/types';
import { RegistrationHold } from '../security-devices/RegistrationHold';
import { SecurityDevicesCard } from '../security-devices/SecurityDevicesCard';
import { BackGuard } from '../shared/BackGuard';
import { Banner } from '../shared/Banner';
import { Button } from '../shared/Button';
import { Screen } from '../shared/Screen';
import { StepScreen } from '../shared/StepScreen';

interface SecurityDevicePromptProps {
  payment: Payment;
  notice?: string;
  onStepBack: () => void;
}

/** Registration opens above the payment, which continues with its amount when the member returns. */
export function SecurityDevicePrompt({
  payment: { contractId, kind },
  notice,
  onStepBack,
}: SecurityDevicePromptProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, dataUpdatedAt, refetch } = useSecurityDevices();
  const title = t('payments.confirm.title');
  const noticeBanner = notice !== undefined && <Banner tone="error" icon="alert-circle" message={notice} />;

  if (data?.registrationHoldSeconds) {
    const changeAmount = (): void => navigation.dispatch(StackActions.popTo('PaymentAmount', { contractId, kind }));
    return (
      <Screen
        title={title}
        background="surface"
        footer={kind !== 'premium' && <Button label={t('payments.amount.change')} onPress={changeAmount} />}
      >
        {noticeBanner}
        <RegistrationHold
          key={dataUpdatedAt}
          title={t('payments.securityDeviceOnHold')}
          holdSeconds={data.registrationHoldSeconds}
          onEnded={refetch}
        />
        <BackGuard onStepBack={onStepBack} />
      </Screen>
    );
  }

  return (
    <StepScreen
      header={{ title }}
      question={t('payments.registerSecurityDevice')}
      description={t('errors.SECURITY_DEVICE_REQUIRED')}
    >
      {noticeBanner}
      <SecurityDevicesCard />
      <BackGuard onStepBack={onStepBack} />
    </StepScreen>
  );
}
