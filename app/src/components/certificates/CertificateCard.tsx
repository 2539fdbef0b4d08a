import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { CertificateSummary } from '../../lib/certificates/certificateTypes';
import { getSeoulDate, hasPassed } from '../../lib/dates';
import { Badge } from '../shared/Badge';
import { Card } from '../shared/Card';
import { DetailRow } from '../shared/DetailRow';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';

interface CertificateCardProps {
  certificate: CertificateSummary;
  subtitle?: string;
  /** A last row, such as a button. */
  children?: ReactNode;
}

export function CertificateCard({
  certificate: { holderName, issuerName, expiresAt },
  subtitle,
  children,
}: CertificateCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="ribbon" tone="primary" />}
        title={holderName}
        subtitle={subtitle ?? t('signIn.methods.joint_cert')}
        trailing={hasPassed(expiresAt) && <Badge label={t('certificates.expired')} tone="error" />}
      />
      <DetailRow label={t('certificates.issuer')} value={issuerName} />
      <DetailRow label={t('certificates.expiry')} value={formatDate(getSeoulDate(expiresAt), 'full')} />
      {children}
    </Card>
  );
}
