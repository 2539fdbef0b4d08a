import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthMethods } from '../../api/authMethods';
import { useHasBiometrics } from '../../api/biometrics';
import { useConsentApi } from '../../api/connections';
import type { InstitutionList } from '../../api/types';
import { useIsOffline } from '../../state/connectionStore';
import { MemberPinStep } from '../auth/MemberPinStep';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { BackGuard } from '../shared/BackGuard';
import { Button } from '../shared/Button';
import { StepScreen } from '../shared/StepScreen';
import { CertificateConsentSteps } from './CertificateConsentSteps';
import { ConsentTerms } from './ConsentTerms';

interface ConsentStepsProps {
  /** Its items are the institutions that the consent covers. */
  selection: InstitutionList;
  kind: 'link' | 'renewal';
  onConsented: () => void;
  onStepBack?: () => void;
}

/** States the terms, then takes the PIN, biometrics or a certificate's signature. */
export function ConsentSteps({ selection, kind, onConsented, onStepBack }: ConsentStepsProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasBiometrics = useHasBiometrics();
  const hasCertificate = useAuthMethods().data?.items.some((method) => method.kind === 'joint_cert');
  const api = useConsentApi(selection.items.map(({ code }) => code));
  const [step, setStep] = useState<'terms' | 'pin' | 'certificate'>('terms');
  const purpose = t('connections.consent.pinPurpose');

  if (step === 'pin') {
    return (
      <MemberPinStep
        description={purpose}
        onSubmit={(pin) => api.consentWithPin(pin).then(onConsented)}
        onUseBiometrics={hasBiometrics ? () => api.consentWithBiometrics(purpose).then(onConsented) : undefined}
        promptsOnOpen
        onCancel={() => setStep('terms')}
      />
    );
  }
  if (step === 'certificate') {
    return (
      <CertificateConsentSteps
        onOpened={(certificate) => api.consentWithCertificate(certificate).then(onConsented)}
        onStepBack={() => setStep('terms')}
      />
    );
  }
  return (
    <StepScreen
      header={{ title: t(kind === 'link' ? 'connections.link' : 'connections.renewConsent') }}
      question={t(`connections.consent.question.${kind}`)}
      description={t('connections.consent.description')}
      footer={<Button label={t('connections.consent.agree')} isDisabled={isOffline} onPress={() => setStep('pin')} />}
    >
      <OfflineNotice />
      <ConsentTerms selection={selection} />
      {hasCertificate && (
        <Button
          label={t('connections.consent.useCertificate')}
          variant="tonal"
          isDisabled={isOffline}
          onPress={() => setStep('certificate')}
        />
      )}
      <BackGuard onStepBack={onStepBack} />
    </StepScreen>
  );
}
