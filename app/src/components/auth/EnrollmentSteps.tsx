import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBiometricKind } from '../../api/biometrics';
import { useEnrollmentApi } from '../../api/enrollment';
import type { VerificationResult } from '../../api/types';
import { type ApiError, hasErrorCode } from '../../lib/apiError';
import type { StepHeader } from '../shared/StepScreen';
import { useToast } from '../shared/Toast';
import { ConsentStep } from './ConsentStep';
import type { IdentityPurpose } from './IdentityFlow';
import { NewPinSteps } from './NewPinSteps';
import { PinStep } from './PinStep';
import { ResetNoticeStep } from './ResetNoticeStep';

type EnrollmentStep = 'consent' | 'currentPin' | 'resetNotice' | 'lockNotice' | 'newPin';

interface EnrollmentStepsProps {
  header: StepHeader;
  purpose: IdentityPurpose;
  verification: VerificationResult;
  /** The verification can no longer be used and has to be repeated. */
  onVerificationRejected: (error: ApiError) => void;
}

/** What follows a verified identity: joining, registering this device, or resetting the PIN. */
export function EnrollmentSteps({
  header,
  purpose,
  verification,
  onVerificationRejected,
}: EnrollmentStepsProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const navigation = useNavigation();
  const biometricKind = useBiometricKind();
  const api = useEnrollmentApi(verification.verificationToken);
  const [step, setStep] = useState(getFirstStep(purpose, verification));

  function handleError(error: unknown): never {
    if (hasErrorCode(error, 'VERIFICATION_TOKEN_INVALID', 'ALREADY_MEMBER', 'NOT_A_MEMBER')) {
      onVerificationRejected(error);
    } else if (hasErrorCode(error, 'PIN_LOCKED')) {
      setStep('lockNotice');
    }
    throw error;
  }

  async function saveNewPin(pin: string): Promise<void> {
    if (verification.isMember) {
      await api.resetPin(pin);
      showToast(t('auth.pinWasReset'));
    } else {
      await api.completeJoin(pin);
      if (biometricKind) {
        navigation.navigate('EnableBiometrics', { reason: 'joined' });
      } else {
        showToast(t('auth.joined'));
      }
    }
  }

  switch (step) {
    case 'consent':
      return (
        <ConsentStep
          header={{ ...header, title: t('auth.join') }}
          description={purpose === 'join' ? t('auth.consent.description') : t('auth.consent.notMemberYet')}
          onAccept={() => setStep('newPin')}
        />
      );
    case 'currentPin':
      return (
        <PinStep
          title={t('auth.pin.enter')}
          description={purpose === 'join' ? t('auth.pin.alreadyMember') : t('auth.pin.toSignIn')}
          secondaryActions={[{ label: t('auth.pin.forgot'), onPress: () => setStep('resetNotice') }]}
          onSubmit={(pin) => api.registerDevice(pin).catch(handleError)}
        />
      );
    case 'resetNotice':
      return (
        <ResetNoticeStep
          header={header}
          onAccept={() => setStep('newPin')}
          onCancel={purpose === 'resetPin' ? undefined : () => setStep('currentPin')}
        />
      );
    case 'lockNotice':
      return <ResetNoticeStep header={header} notice={t('errors.PIN_LOCKED')} onAccept={() => setStep('newPin')} />;
    case 'newPin':
      return (
        <NewPinSteps
          onValidate={(pin) => api.validatePin(pin).catch(handleError)}
          onSubmit={(pin) => saveNewPin(pin).catch(handleError)}
        />
      );
  }
}

function getFirstStep(purpose: IdentityPurpose, { isMember }: VerificationResult): EnrollmentStep {
  if (!isMember) {
    return 'consent';
  }
  return purpose === 'resetPin' ? 'resetNotice' : 'currentPin';
}
