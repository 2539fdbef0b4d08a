import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBiometricAvailability, useBiometricKind, useBiometricsApi, useHasBiometrics } from '../../api/biometrics';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { SIGN_IN_METHOD_ICONS } from '../auth/signInMethodIcons';
import { useToast } from '../shared/Toast';
import { Toggle } from '../shared/Toggle';
import { SettingsRow } from './SettingsRow';

export function BiometricsRow({ isDeviceRegistered }: { isDeviceRegistered: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const availability = useBiometricAvailability();
  const name = useBiometricKind() ?? 'biometric';
  const isEnabled = useHasBiometrics();
  const disableMutation = useMutation({
    mutationFn: useBiometricsApi().disableBiometrics,
    onError: (error) => showToast(getErrorMessage(error)),
  });

  function getUnavailableReason(): string | undefined {
    if (availability === 'unsupported' || availability === 'notEnrolled') {
      return t(`biometrics.unavailable.${availability}`);
    }
    return isDeviceRegistered ? undefined : t('errors.DEVICE_NOT_REGISTERED');
  }

  function toggleBiometrics(): void {
    if (isEnabled) {
      disableMutation.mutate();
    } else {
      navigation.navigate('EnableBiometrics');
    }
  }

  const reason = getUnavailableReason();
  const title = t(`signIn.methods.${name}`);
  return (
    <SettingsRow
      icon={SIGN_IN_METHOD_ICONS[name]}
      tone={reason ? 'neutral' : 'primary'}
      title={title}
      subtitle={reason}
      trailing={
        (isEnabled || !reason) && (
          <Toggle label={title} isOn={isEnabled && !disableMutation.isPending} onToggle={toggleBiometrics} />
        )
      }
    />
  );
}
