import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSecurityDevices } from '../../api/securityDevices';
import type { Payment, SecurityDevice } from '../../api/types';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { CardChallengeStep } from '../security-devices/CardChallengeStep';
import { OtpCodeStep } from '../security-devices/OtpCodeStep';
import { BackGuard } from '../shared/BackGuard';
import { Button } from '../shared/Button';
import { ErrorState } from '../shared/ErrorState';
import { Screen } from '../shared/Screen';
import { Skeleton } from '../shared/Skeleton';
import { SecurityDevicePrompt } from './SecurityDevicePrompt';

export interface SecurityCodeEntry {
  securityDevice: SecurityDevice;
  getCode: () => string;
}

export interface SecurityCodeRejection {
  securityDevice: SecurityDevice;
  error: unknown;
}

interface SecurityCodeStepProps {
  payment: Payment;
  rejection: SecurityCodeRejection | null;
  onSubmit: (entry: SecurityCodeEntry) => void;
  onStepBack: () => void;
}

/** Takes an OTP or security card code, or prompts for a device when the member has no active one. */
export function SecurityCodeStep({ payment, rejection, onSubmit, onStepBack }: SecurityCodeStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { data, error, isFetchedAfterMount, refetch } = useSecurityDevices();
  const [selectedKind, setSelectedKind] = useState(rejection?.securityDevice.kind);
  useCaptureBlock();

  function registerOtp(): void {
    setSelectedKind('digital_otp');
    navigation.navigate('RegisterSecurityDevice', { kind: 'digital_otp' });
  }

  // Cached positions may be outdated, and answering those would count as a failure.
  if (!data || error || !isFetchedAfterMount) {
    return (
      <Screen background="surface">
        {error ? (
          <ErrorState error={error} onRetry={() => void refetch()} />
        ) : (
          <Skeleton hasHeaderCard rowCounts={[]} />
        )}
        <BackGuard onStepBack={onStepBack} />
      </Screen>
    );
  }

  const isRejectedDeviceListed = data.items.some(({ id }) => id === rejection?.securityDevice.id);
  const errorMessage = isRejectedDeviceListed ? getErrorMessage(rejection?.error) : undefined;
  const activeDevices = data.items.filter(({ status }) => status === 'active');
  const securityDevice = activeDevices.find(({ kind }) => kind === selectedKind) ?? activeDevices[0];
  if (!securityDevice) {
    return <SecurityDevicePrompt payment={payment} notice={errorMessage} onStepBack={onStepBack} />;
  }

  const otherDevice = activeDevices.find(({ id }) => id !== securityDevice.id);
  const stepProps = {
    initialErrorMessage: otherDevice?.id === rejection?.securityDevice.id ? undefined : errorMessage,
    onStepBack,
  };
  const switchButton = otherDevice && (
    <Button
      label={t(`securityDevices.useInstead.${otherDevice.kind}`)}
      variant="text"
      size="small"
      onPress={() => setSelectedKind(otherDevice.kind)}
    />
  );
  return securityDevice.kind === 'digital_otp' ? (
    <OtpCodeStep
      {...stepProps}
      otp={securityDevice}
      onReplace={registerOtp}
      onSubmit={(getCode) => onSubmit({ securityDevice, getCode })}
    >
      {switchButton}
    </OtpCodeStep>
  ) : (
    <CardChallengeStep
      {...stepProps}
      card={securityDevice}
      submitLabel={t('common.next')}
      onSubmit={(answer) => onSubmit({ securityDevice, getCode: () => answer })}
    >
      {switchButton ?? (
        <Button label={t('securityDevices.card.unavailable')} variant="text" size="small" onPress={registerOtp} />
      )}
    </CardChallengeStep>
  );
}
