import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { ApiError } from '../../lib/apiError';
import type { CertificateBundle, OpenedCertificate } from '../../lib/certificates/certificateTypes';
import { getSeoulDate, hasPassed } from '../../lib/dates';
import { useRuntime } from '../../runtime/RuntimeContext';
import { TextStep } from '../shared/TextStep';

interface CertificatePasswordStepProps {
  bundle: CertificateBundle;
  submitLabel: string;
  /** A rejection is shown at the field. */
  onOpened: (certificate: OpenedCertificate) => void | Promise<void>;
  onStepBack: () => void;
  children?: ReactNode;
}

export function CertificatePasswordStep({ bundle, onOpened, ...stepProps }: CertificatePasswordStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { certificateFiles } = useRuntime().services;

  async function openCertificate(password: string): Promise<void> {
    const certificate = await certificateFiles.openBundle(bundle, password);
    if (hasPassed(certificate.expiresAt)) {
      const expiryDate = formatDate(getSeoulDate(certificate.expiresAt), 'full');
      throw new ApiError('CERTIFICATE_FILE_EXPIRED', `expiresAt ${certificate.expiresAt} has passed`, { expiryDate });
    }
    await onOpened(certificate);
  }

  return (
    <TextStep
      {...stepProps}
      header={{ title: t('signIn.methods.joint_cert') }}
      question={t('certificates.password.question')}
      description={t('certificates.password.description')}
      fieldProps={{
        label: t('certificates.password.label'),
        secureTextEntry: true,
        autoCapitalize: 'none',
        autoComplete: 'off',
      }}
      onSubmit={openCertificate}
    />
  );
}
