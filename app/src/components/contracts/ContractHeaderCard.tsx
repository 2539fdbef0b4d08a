import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contract, ContractDetail } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { calculateRepaidPct, getContractGroup, getHeadlineAmountKrw } from '../../lib/contracts';
import { groupDigits } from '../../lib/money';
import { AppText } from '../shared/AppText';
import { DisplayAmount } from '../shared/DisplayAmount';
import { HeaderCard } from '../shared/HeaderCard';
import { ProgressBar } from '../shared/ProgressBar';
import { SplitRow } from '../shared/SplitRow';
import { ContractStatusBadge } from './ContractStatusBadge';

interface ContractHeaderCardProps {
  contract: Contract;
  /** Absent until the contract's details have loaded. */
  terms?: ContractDetail['terms'];
}

export function ContractHeaderCard({ contract, terms }: ContractHeaderCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderCard>
      <SplitRow>
        <AppText variant="secondary" weight="semibold" color="onSurfaceVariant">
          {t(`contracts.headline.${getContractGroup(contract.type)}`)}
        </AppText>
        <ContractStatusBadge status={contract.status} />
      </SplitRow>
      <DisplayAmount groupedDigits={groupDigits(getHeadlineAmountKrw(contract))} />
      <ContractProgress contract={contract} terms={terms} />
    </HeaderCard>
  );
}

function ContractProgress({ contract, terms }: ContractHeaderCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();

  if (contract.type === 'loan') {
    const percentage = calculateRepaidPct(contract);
    const caption = t('contracts.repaidShare', { percentage, principal: formatKrw(contract.principalKrw) });
    return <ProgressBar value={percentage} maxValue={100} caption={caption} />;
  }
  if (terms?.totalInstallmentCount) {
    const { paidInstallmentCount: paidCount = 0, totalInstallmentCount: totalCount } = terms;
    return (
      <ProgressBar
        value={paidCount}
        maxValue={totalCount}
        caption={t('contracts.premiumsPaid', { paidCount, totalCount })}
      />
    );
  }
  if (terms?.returnRatePct) {
    const isLoss = terms.returnRatePct.startsWith('-');
    return (
      <AppText variant="secondary" weight="semibold" color={isLoss ? 'onSurfaceVariant' : 'success'}>
        {t('contracts.returnSinceStart', { percentage: isLoss ? terms.returnRatePct : `+${terms.returnRatePct}` })}
      </AppText>
    );
  }
  return null;
}
