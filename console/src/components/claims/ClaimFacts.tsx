import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useSelectedBenefit } from '../../hooks/useSelectedBenefit';
import { isOpenState } from '../../lib/queueItems';
import { FactList } from '../shared/FactList';
import { StatusBadge } from '../shared/StatusBadge';

export function ClaimFacts({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatKrw, selectTranslation } = useFormatters();
  const benefit = useSelectedBenefit(claim);
  const { member, policy, accidentDate, treatmentType } = claim;

  const policyName = (
    <>
      {selectTranslation(claim.productName, claim.productNameEn)}{' '}
      {policy.status !== 'active' && (
        <StatusBadge tone="warning">{t(`claims.policy.statuses.${policy.status}`)}</StatusBadge>
      )}
    </>
  );
  return (
    <FactList
      facts={[
        { label: t('review.member'), value: `${member.name} · ${formatDate(member.birthDate)}` },
        { label: t('claims.policy.label'), value: policyName },
        {
          label: t('claims.coverageLeft'),
          value: isOpenState(claim.state) && benefit && formatKrw(benefit.remainingKrw),
        },
        { label: t('claims.accidentDate'), value: accidentDate && formatDate(accidentDate) },
        { label: t('claims.treatment'), value: treatmentType && t(`claims.treatmentTypes.${treatmentType}`) },
      ]}
    />
  );
}
