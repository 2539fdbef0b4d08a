import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContractDetail } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { getContractGroup, getNextInstallment } from '../../lib/contracts';
import { getCurrentYear } from '../../lib/dates';
import { Card } from '../shared/Card';
import { DetailRow } from '../shared/DetailRow';
import { SectionTitle } from '../shared/SectionTitle';

/** A row with a falsy value does not apply to the contract. */
type TermRow = [label: string, value: string | false | null | undefined];

export function ContractTerms({ contract }: { contract: ContractDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, formatDate, selectTranslation } = useFormatters();
  const { type, terms, benefits } = contract;
  const installment = getNextInstallment(contract);
  const formatYearlyRate = (percentage: string): string => t('contracts.terms.perYear', { percentage });

  const rows: TermRow[] = [
    [t('contracts.terms.contractNo'), contract.contractNo],
    [t('contracts.terms.interestRate'), terms.interestRatePct && formatYearlyRate(terms.interestRatePct)],
    [
      t(`contracts.nextDue.${getContractGroup(type)}`),
      installment && `${formatDate(installment.dueDate, 'monthDay')} · ${formatKrw(installment.amountKrw)}`,
    ],
    [t('contracts.paidIn'), type !== 'loan' && formatKrw(contract.principalKrw)],
    [t('contracts.terms.surrenderValue'), type === 'insurance' && formatKrw(contract.balanceKrw)],
    [
      t('contracts.terms.contributedThisYear'),
      terms.yearlyContribution?.year === getCurrentYear() && formatKrw(terms.yearlyContribution.amountKrw),
    ],
    [
      t('contracts.terms.prepaymentFeeRate'),
      terms.prepaymentFeeRatePct && t('contracts.terms.upTo', { percentage: terms.prepaymentFeeRatePct }),
    ],
    [t('contracts.terms.riskLevel'), terms.riskLevel && t(`contracts.riskLevels.${terms.riskLevel}`)],
    [t('contracts.terms.annualFeeRate'), terms.annualFeeRatePct && formatYearlyRate(terms.annualFeeRatePct)],
    [t('contracts.terms.startDate'), formatDate(terms.startDate, 'full')],
    [t('contracts.terms.maturityDate'), terms.maturityDate && formatDate(terms.maturityDate, 'full')],
  ];

  return (
    <>
      <Card>
        {rows.map(([label, value]) => (value ? <DetailRow key={label} label={label} value={value} /> : null))}
      </Card>
      {benefits.length > 0 && (
        <>
          <SectionTitle title={t('contracts.benefits')} />
          <Card>
            {benefits.map(({ name, nameEn, coverageKrw }) => (
              <DetailRow key={name} label={selectTranslation(name, nameEn)} value={formatKrw(coverageKrw)} />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
