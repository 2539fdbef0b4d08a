import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBiometricsApi } from '../../api/biometrics';
import { useSessionApi } from '../../api/sessions';
import { hasErrorCode } from '../../lib/apiError';
import { useAuthState } from '../../state/authStore';
import type { ButtonProps } from '../shared/Button';
import { PinStep } from './PinStep';

interface PinSignInProps {
  hasBiometricKey: boolean;
  promptsOnOpen: boolean;
  otherActions: ButtonProps[];
  onDeviceRejected: () => void;
}

/** Sign-in on a registered device, by PIN or biometrics. */
export function PinSignIn({
  hasBiometricKey,
  promptsOnOpen,
  otherActions,
  onDeviceRejected,
}: PinSignInProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signInWithPin } = useSessionApi();
  const biometricsApi = useBiometricsApi();
  const { hasSessionExpired } = useAuthState();

  function openPinReset(params?: { reason: 'locked' }): void {
    navigation.dispatch(StackActions.replace('ResetPin', params));
  }

  function handleError(error: unknown): never {
    if (hasErrorCode(error, 'PIN_LOCKED')) {
      openPinReset({ reason: 'locked' });
    } else if (hasErrorCode(error, 'DEVICE_TOKEN_INVALID')) {
      onDeviceRejected();
    }
    throw error;
  }

  return (
    <PinStep
      title={t('auth.pin.enter')}
      description={hasSessionExpired ? t('errors.SESSION_ENDED') : t('auth.pin.toSignIn')}
      secondaryActions={[{ label: t('auth.pin.forgot'), onPress: openPinReset }, ...otherActions]}
      onSubmit={(pin) => signInWithPin(pin).catch(handleError)}
      onUseBiometrics={
        hasBiometricKey ? () => biometricsApi.signIn(t('auth.pin.toSignIn')).catch(handleError) : undefined
      }
      promptsOnOpen={promptsOnOpen}
    />
  );
}
