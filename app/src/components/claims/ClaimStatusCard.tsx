import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '../../api/types';
import { getCurrentMessage } from '../../lib/claims';
import { groupDigits } from '../../lib/money';
import { DisplayAmount } from '../shared/DisplayAmount';
import { StatusCard } from '../shared/StatusCard';
import { ClaimStateBadge } from './ClaimStateBadge';

export function ClaimStatusCard({ claim, showsClaimNo }: { claim: Claim; showsClaimNo: boolean }): ReactNode {
  const { t } = useTranslation();
  const { state, claimNo } = claim;
  const textKey = claim.isPayoutRefused ? 'claims.refusedPayout' : (`claims.status.${state}` as const);
  const amountKrw = claim.paidAmountKrw ?? claim.approvedAmountKrw;
  return (
    <StatusCard
      badge={<ClaimStateBadge claim={claim} />}
      caption={showsClaimNo ? claimNo : null}
      title={t(`${textKey}.title`)}
      message={getCurrentMessage(claim) ?? t(`${textKey}.message`)}
    >
      {amountKrw !== null && <DisplayAmount groupedDigits={groupDigits(amountKrw)} />}
    </StatusCard>
  );
}
