import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentKind } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import type { ParsedAmount } from '../../lib/amountInput';
import { formatKoreanUnits, subtractKrw } from '../../lib/money';
import { AppText } from '../shared/AppText';
import { ErrorText } from '../shared/ErrorText';
import { TaxCreditPreview } from '../tax-credit/TaxCreditPreview';

interface AmountFeedbackProps {
  kind: PaymentKind;
  amount: ParsedAmount;
  maxAmountKrw: string | null;
}

/** Says what is wrong with the entered amount, or what it leaves and the tax credit that it adds. */
export function AmountFeedback({ kind, amount: { amountKrw, problem }, maxAmountKrw }: AmountFeedbackProps): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const isKorean = useLanguage() === 'ko';
  if (problem !== null && problem !== 'empty') {
    return (
      <ErrorText
        message={t(`payments.amount.problems.${problem}`, { amount: formatKrw(maxAmountKrw ?? '0') })}
        align="center"
      />
    );
  }

  function describeLimit(limitKrw: string): string {
    if (amountKrw === null) {
      return t('payments.amount.upTo', { amount: formatKrw(limitKrw) });
    }
    const remainder = { amount: formatKrw(subtractKrw(limitKrw, amountKrw)) };
    return kind === 'contribution'
      ? t('payments.amount.remainingLimit', remainder)
      : t('payments.amount.remaining', remainder);
  }

  return (
    <>
      {isKorean && amountKrw !== null && (
        <AppText weight="semibold" color="onSurfaceVariant" align="center">
          {formatKoreanUnits(amountKrw)}
        </AppText>
      )}
      {maxAmountKrw !== null && (
        <AppText variant="secondary" color="onSurfaceVariant" align="center">
          {describeLimit(maxAmountKrw)}
        </AppText>
      )}
      {kind === 'contribution' && amountKrw !== null && <TaxCreditPreview amountKrw={amountKrw} frequency="once" />}
    </>
  );
}
