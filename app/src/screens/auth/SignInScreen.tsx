import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInMethod } from '../../api/types';
import { IdentityFlow } from '../../components/auth/IdentityFlow';
import { PinSignIn } from '../../components/auth/PinSignIn';
import { SignInMethodPicker } from '../../components/auth/SignInMethodPicker';
import { JointCertificateSignIn } from '../../components/certificates/JointCertificateSignIn';
import { ProviderSignIn } from '../../components/certificates/ProviderSignIn';
import { PermissionGuard } from '../../components/permissions/PermissionGuard';
import { CERTIFICATE_PERMISSIONS } from '../../hooks/usePermissions';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useAuthState } from '../../state/authStore';
import { usePreferences } from '../../state/preferencesStore';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { sessionManager } = useRuntime();
  const { isDeviceRegistered } = useAuthState();
  const { lastSignInMethod, isBiometricsEnabled } = usePreferences();
  const [method, setMethod] = useState<SignInMethod | null>(lastSignInMethod ?? (isDeviceRegistered ? 'pin' : null));
  const [isAnotherPerson, setIsAnotherPerson] = useState(false);
  const [notice, setNotice] = useState<string>();
  const isMemberKnown = isDeviceRegistered && !isAnotherPerson;
  const hasBiometricKey = isMemberKnown && isBiometricsEnabled;
  const openPicker = (): void => setMethod(null);

  function switchPerson(): void {
    setIsAnotherPerson(true);
    openPicker();
  }

  function forgetDevice(): void {
    setNotice(t('errors.DEVICE_TOKEN_INVALID'));
    void sessionManager.forgetDevice();
  }

  switch (method) {
    case null:
      return <SignInMethodPicker hasBiometricKey={hasBiometricKey} onSelect={setMethod} />;
    case 'pin':
    case 'biometric':
      return isMemberKnown ? (
        <PinSignIn
          hasBiometricKey={hasBiometricKey}
          promptsOnOpen={method === 'biometric'}
          otherActions={[
            { label: t('signIn.otherMethods'), onPress: openPicker },
            { label: t('auth.signInAsAnother'), onPress: switchPerson },
          ]}
          onDeviceRejected={forgetDevice}
        />
      ) : (
        <IdentityFlow purpose="signIn" initialNotice={notice} onStepBack={openPicker} />
      );
    case 'third_party_cert':
    case 'financial_cert':
      return (
        <PermissionGuard requestedNames={['phone']} blockingNames={CERTIFICATE_PERMISSIONS} onStepBack={openPicker}>
          <ProviderSignIn
            kind={method}
            onSwitchPerson={switchPerson}
            isMemberKnown={isMemberKnown}
            onDeviceRejected={forgetDevice}
            onOtherMethods={openPicker}
          />
        </PermissionGuard>
      );
    case 'joint_cert':
      return (
        <PermissionGuard requestedNames={CERTIFICATE_PERMISSIONS} onStepBack={openPicker}>
          <JointCertificateSignIn onOtherMethods={openPicker} />
        </PermissionGuard>
      );
  }
}
