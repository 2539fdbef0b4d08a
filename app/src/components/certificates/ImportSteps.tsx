import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCertificatesApi } from '../../api/certificates';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import { useHasSecureStorage } from '../../hooks/useHasSecureStorage';
import type { CertificateBundle, OpenedCertificate } from '../../lib/certificates/certificateTypes';
import { MemberPinStep } from '../auth/MemberPinStep';
import { SuccessScreen } from '../shared/SuccessScreen';
import { TextStep } from '../shared/TextStep';
import { CertificateCard } from './CertificateCard';
import { CertificateFileStep } from './CertificateFileStep';
import { CertificatePasswordStep } from './CertificatePasswordStep';

const TRANSFER_CODE_LENGTH = 13;

type Step =
  | { name: 'file' | 'transferCode' }
  | { name: 'password'; bundle: CertificateBundle }
  | { name: 'pin' | 'registered'; bundle: CertificateBundle; certificate: OpenedCertificate };

export function ImportSteps(): ReactNode {
  const { t } = useTranslation();
  const api = useCertificatesApi();
  const hasSecureStorage = useHasSecureStorage();
  const [step, setStep] = useState<Step>({ name: 'file' });
  const returnToFile = (): void => setStep({ name: 'file' });
  useCaptureBlock();

  async function registerCertificate(
    certificate: OpenedCertificate,
    bundle: CertificateBundle,
    pin: string,
  ): Promise<void> {
    await api.registerCertificate(certificate, pin);
    await api.storeCertificate(certificate, bundle);
    setStep({ name: 'registered', bundle, certificate });
  }

  switch (step.name) {
    case 'file':
      return (
        <CertificateFileStep
          title={t('certificates.import.title')}
          description={
            hasSecureStorage ? t('certificates.import.phoneDescription') : t('certificates.import.browserDescription')
          }
          secondaryAction={
            hasSecureStorage
              ? { label: t('certificates.transfer.receive'), onPress: () => setStep({ name: 'transferCode' }) }
              : undefined
          }
          onPicked={(bundle) => setStep({ name: 'password', bundle })}
        />
      );
    case 'transferCode':
      return (
        <TextStep
          header={{ title: t('certificates.transfer.receive') }}
          question={t('certificates.transfer.question')}
          description={t('certificates.transfer.receiveDescription')}
          fieldProps={{ label: t('certificates.transfer.codeLabel') }}
          digitCount={TRANSFER_CODE_LENGTH}
          submitLabel={t('common.next')}
          onSubmit={async (code) => setStep({ name: 'password', ...(await api.redeemTransfer(code)) })}
          onStepBack={returnToFile}
        />
      );
    case 'password':
      return (
        <CertificatePasswordStep
          bundle={step.bundle}
          submitLabel={t('common.next')}
          onOpened={(certificate) => setStep({ name: 'pin', bundle: step.bundle, certificate })}
          onStepBack={returnToFile}
        />
      );
    case 'pin':
      return (
        <MemberPinStep
          description={t('certificates.import.pinPurpose', { holderName: step.certificate.holderName })}
          onSubmit={(pin) => registerCertificate(step.certificate, step.bundle, pin)}
          onCancel={() => setStep({ name: 'password', bundle: step.bundle })}
        />
      );
    case 'registered':
      return (
        <SuccessScreen title={t('certificates.import.done')} message={t('certificates.import.doneMessage')}>
          <CertificateCard certificate={step.certificate} />
        </SuccessScreen>
      );
  }
}
