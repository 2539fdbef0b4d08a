import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCertificatesApi, useStoredCertificate } from '../../api/certificates';
import { useCertificateSignInApi } from '../../api/certificateSignIn';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import type { CertificateBundle, OpenedCertificate } from '../../lib/certificates/certificateTypes';
import { Button } from '../shared/Button';
import { Screen } from '../shared/Screen';
import { Skeleton } from '../shared/Skeleton';
import { useToast } from '../shared/Toast';
import { CertificateCard } from './CertificateCard';
import { CertificateFileStep } from './CertificateFileStep';
import { CertificatePasswordStep } from './CertificatePasswordStep';

/** Signs in with the stored certificate, or with a file that a phone then stores. */
export function JointCertificateSignIn({ onOtherMethods }: { onOtherMethods: () => void }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { signInWithCertificate } = useCertificateSignInApi();
  const { storeCertificate } = useCertificatesApi();
  const { data: storedCertificate, isPending } = useStoredCertificate();
  const [isUsingFile, setIsUsingFile] = useState(false);
  const [pickedBundle, setPickedBundle] = useState<CertificateBundle | null>(null);
  const otherMethodsAction = { label: t('signIn.otherMethods'), onPress: onOtherMethods };
  useCaptureBlock();

  async function signInWithFile(certificate: OpenedCertificate, bundle: CertificateBundle): Promise<void> {
    await signInWithCertificate(certificate);
    await storeCertificate(certificate, bundle).catch(() => showToast(t('certificates.notStored')));
  }

  if (pickedBundle) {
    return (
      <CertificatePasswordStep
        bundle={pickedBundle}
        submitLabel={t('auth.signIn')}
        onOpened={(certificate) => signInWithFile(certificate, pickedBundle)}
        onStepBack={() => setPickedBundle(null)}
      />
    );
  }
  if (isPending) {
    return (
      <Screen background="surface">
        <Skeleton rowCounts={[3]} />
      </Screen>
    );
  }
  if (storedCertificate && !isUsingFile) {
    return (
      <CertificatePasswordStep
        bundle={storedCertificate.bundle}
        submitLabel={t('auth.signIn')}
        onOpened={signInWithCertificate}
        onStepBack={onOtherMethods}
      >
        <CertificateCard certificate={storedCertificate} />
        <Button label={t('certificates.useAnother')} variant="text" size="small" onPress={() => setIsUsingFile(true)} />
        <Button {...otherMethodsAction} variant="text" size="small" />
      </CertificatePasswordStep>
    );
  }
  return (
    <CertificateFileStep
      title={t('signIn.methods.joint_cert')}
      description={t('certificates.file.signInDescription')}
      secondaryAction={otherMethodsAction}
      onPicked={setPickedBundle}
      onStepBack={onOtherMethods}
    />
  );
}
