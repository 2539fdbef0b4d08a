import { Alert } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '../../api/types';

export function ClaimWarnings({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation();
  const hasDuplicate = claim.documents.some(({ duplicateOfClaimNo }) => duplicateOfClaimNo !== null);
  return (
    <>
      {hasDuplicate && <Alert color="warning">{t('claims.warnings.duplicate')}</Alert>}
      {claim.isPayoutRefused && <Alert color="warning">{t('claims.warnings.refusedPayout')}</Alert>}
      {claim.isPastClaimPeriod && <Alert color="warning">{t('claims.warnings.pastClaimPeriod')}</Alert>}
    </>
  );
}
