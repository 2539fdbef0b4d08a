import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { parseAmount, type ParsedAmount } from '../../lib/amountInput';
import { calculateYearlyKrw } from '../../lib/irp';
import { formatKoreanUnits } from '../../lib/money';
import { AmountEntryStep } from '../payments/AmountEntryStep';
import { AppText } from '../shared/AppText';
import { ErrorText } from '../shared/ErrorText';
import type { StepHeader } from '../shared/StepScreen';
import { TaxCreditPreview } from '../tax-credit/TaxCreditPreview';

const INCREMENTS_KRW = ['10000', '50000', '100000'];

interface ContributionStepProps {
  header: StepHeader;
  text: string;
  maxMonthlyKrw: string;
  onChangeText: (text: string) => void;
  onNext: (monthlyKrw: string) => void;
}

export function ContributionStep({
  header,
  text,
  maxMonthlyKrw,
  onChangeText,
  onNext,
}: ContributionStepProps): ReactNode {
  const { t } = useTranslation();
  const amount = parseAmount(text, maxMonthlyKrw);
  return (
    <AmountEntryStep
      header={header}
      question={t('irp.contribution.question')}
      text={text}
      amountKrw={amount.amountKrw}
      feedback={<ContributionFeedback amount={amount} maxMonthlyKrw={maxMonthlyKrw} />}
      incrementsKrw={INCREMENTS_KRW}
      onChangeText={onChangeText}
      onSubmit={onNext}
    />
  );
}

function ContributionFeedback({
  amount: { amountKrw, problem },
  maxMonthlyKrw,
}: {
  amount: ParsedAmount;
  maxMonthlyKrw: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const formatAmount = useLanguage() === 'ko' ? formatKoreanUnits : formatKrw;
  const limit = { amount: formatKrw(maxMonthlyKrw) };
  if (problem === 'empty') {
    return (
      <AppText variant="secondary" color="onSurfaceVariant" align="center">
        {t('irp.contribution.description', limit)}
      </AppText>
    );
  }
  if (problem !== null) {
    const message =
      problem === 'overLimit' ? t('irp.contribution.overLimit', limit) : t(`payments.amount.problems.${problem}`);
    return <ErrorText message={message} align="center" />;
  }
  return (
    <>
      <AppText variant="secondary" color="onSurfaceVariant" align="center">
        {t('irp.contribution.total', {
          monthly: formatAmount(amountKrw),
          yearly: formatAmount(calculateYearlyKrw(amountKrw)),
        })}
      </AppText>
      <TaxCreditPreview amountKrw={amountKrw} frequency="monthly" />
    </>
  );
}
