import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IrpApplication } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../shared/Card';
import { DetailRow } from '../shared/DetailRow';

export function IrpDetailsCard({ application }: { application: IrpApplication }): ReactNode {
  const { t } = useTranslation();
  const { formatAccount, formatKrw } = useFormatters();
  const { applicationNo, employer, monthlyKrw, linkedAccount } = application;
  return (
    <Card>
      {applicationNo && <DetailRow label={t('irp.fields.applicationNo')} value={applicationNo} />}
      <DetailRow label={t('irp.fields.employer')} value={employer ?? t('irp.employmentTypes.selfEmployed')} />
      <DetailRow label={t('irp.fields.monthly')} value={formatKrw(monthlyKrw)} />
      <DetailRow label={t('irp.fields.account')} value={formatAccount(linkedAccount)} />
    </Card>
  );
}
