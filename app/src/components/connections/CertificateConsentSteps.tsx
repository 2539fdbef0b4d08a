import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredCertificate } from '../../api/certificates';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import type { CertificateBundle, OpenedCertificate } from '../../lib/certificates/certificateTypes';
import { CertificateCard } from '../certificates/CertificateCard';
import { CertificateFileStep } from '../certificates/CertificateFileStep';
import { CertificatePasswordStep } from '../certificates/CertificatePasswordStep';
import { PermissionGuard } from '../permissions/PermissionGuard';
import { Screen } from '../shared/Screen';
import { Skeleton } from '../shared/Skeleton';

interface CertificateConsentStepsProps {
  onOpened: (certificate: OpenedCertificate) => Promise<void>;
  onStepBack: () => void;
}

/** Opens the certificate that this device stores, or else a file. */
export function CertificateConsentSteps({ onOpened, onStepBack }: CertificateConsentStepsProps): ReactNode {
  const { t } = useTranslation();
  const { data: storedCertificate, isPending } = useStoredCertificate();
  const [pickedBundle, setPickedBundle] = useState<CertificateBundle | null>(null);
  const bundle = storedCertificate?.bundle ?? pickedBundle;
  useCaptureBlock();

  if (isPending) {
    return (
      <Screen background="surface">
        <Skeleton rowCounts={[3]} />
      </Screen>
    );
  }
  if (!bundle) {
    return (
      <PermissionGuard requestedNames={['storage']} onStepBack={onStepBack}>
        <CertificateFileStep
          title={t('signIn.methods.joint_cert')}
          description={t('connections.consent.chooseCertificate')}
          onPicked={setPickedBundle}
          onStepBack={onStepBack}
        />
      </PermissionGuard>
    );
  }
  return (
    <CertificatePasswordStep
      bundle={bundle}
      submitLabel={t('connections.consent.sign')}
      onOpened={onOpened}
      onStepBack={pickedBundle ? () => setPickedBundle(null) : onStepBack}
    >
      {storedCertificate && <CertificateCard certificate={storedCertificate} />}
    </CertificatePasswordStep>
  );
}
