import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCertificatesApi } from '../../api/certificates';
import type { CertificateTransfer } from '../../api/types';
import { CertificateFileStep } from '../../components/certificates/CertificateFileStep';
import { TransferCodeStep } from '../../components/certificates/TransferCodeStep';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';

export function TransferCertificateScreen(): ReactNode {
  const { t } = useTranslation();
  const { createTransfer } = useCertificatesApi();
  const [transfer, setTransfer] = useState<CertificateTransfer | null>(null);
  useCaptureBlock();

  if (transfer) {
    return <TransferCodeStep transfer={transfer} onRestart={() => setTransfer(null)} />;
  }
  return (
    <CertificateFileStep
      title={t('certificates.transfer.send')}
      description={t('certificates.transfer.sendDescription')}
      onPicked={async (bundle) => setTransfer(await createTransfer(bundle))}
    />
  );
}
