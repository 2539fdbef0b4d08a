import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCertificatesApi, useStoredCertificate } from '../../api/certificates';
import type { AuthMethod } from '../../api/types';
import { useProfile } from '../../api/users';
import { Button } from '../shared/Button';
import { ConfirmActionDialog } from '../shared/ConfirmActionDialog';
import { CertificateCard } from './CertificateCard';

export function RegisteredCertificate({ method }: { method: AuthMethod }): ReactNode {
  const { t } = useTranslation();
  const { removeCertificate } = useCertificatesApi();
  const holderName = useProfile().data?.name ?? '';
  const isStored = useStoredCertificate().data?.fingerprint === method.credentialId;
  const [isConfirming, setIsConfirming] = useState(false);
  const { providerName: issuerName, expiresAt } = method;
  if (issuerName === null || expiresAt === null) {
    return null;
  }

  return (
    <>
      <CertificateCard
        certificate={{ holderName, issuerName, expiresAt }}
        subtitle={isStored ? t('certificates.stored') : undefined}
      >
        <Button
          label={t('certificates.remove.action')}
          variant="text"
          size="small"
          onPress={() => setIsConfirming(true)}
        />
      </CertificateCard>
      {isConfirming && (
        <ConfirmActionDialog
          title={t('certificates.remove.title')}
          message={t('certificates.remove.message')}
          actionLabel={t('certificates.remove.action')}
          onConfirm={() => removeCertificate(method)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
