import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RetainedRecords } from '../../components/deletion-requests/DeletionScope';
import { SuccessScreen } from '../../components/shared/SuccessScreen';

export function AccountClosedScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SuccessScreen title={t('deletion.closed.title')} message={t('deletion.closed.message')}>
      <RetainedRecords />
    </SuccessScreen>
  );
}
