import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionApi } from '../../api/sessions';
import { IdentityFlow } from '../../components/auth/IdentityFlow';
import { PinStep } from '../../components/auth/PinStep';
import { hasErrorCode } from '../../lib/apiError';
import type { RootScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useAuthState } from '../../state/authStore';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { sessionManager } = useRuntime();
  const { signInWithPin } = useSessionApi();
  const { isDeviceRegistered, hasSessionExpired } = useAuthState();
  const [isAnotherPerson, setIsAnotherPerson] = useState(false);
  const [notice, setNotice] = useState<string>();

  async function submitPin(pin: string): Promise<void> {
    try {
      await signInWithPin(pin);
    } catch (error) {
      if (hasErrorCode(error, 'PIN_LOCKED')) {
        navigation.replace('ResetPin', { reason: 'locked' });
      } else if (hasErrorCode(error, 'DEVICE_TOKEN_INVALID')) {
        setNotice(t('errors.DEVICE_TOKEN_INVALID'));
        await sessionManager.forgetDevice();
      }
      throw error;
    }
  }

  if (!isDeviceRegistered || isAnotherPerson) {
    return <IdentityFlow purpose="signIn" initialNotice={notice} />;
  }
  return (
    <PinStep
      title={t('auth.pin.enter')}
      description={hasSessionExpired ? t('errors.SESSION_ENDED') : t('auth.pin.toSignIn')}
      secondaryActions={[
        { label: t('auth.pin.forgot'), onPress: () => navigation.replace('ResetPin') },
        { label: t('auth.signInAsAnother'), onPress: () => setIsAnotherPerson(true) },
      ]}
      onSubmit={submitPin}
    />
  );
}
