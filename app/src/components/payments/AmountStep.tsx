import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AmountLimit, Contract, PaymentKind } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { parseAmount } from '../../lib/amountInput';
import { getNextInstallment } from '../../lib/contracts';
import { AmountEntryStep, type AmountPreset } from './AmountEntryStep';
import { AmountFeedback } from './AmountFeedback';

const INCREMENTS_KRW = ['10000', '100000', '1000000'];

interface AmountStepProps {
  contract: Contract;
  kind: Exclude<PaymentKind, 'premium'>;
  initialAmountKrw?: string;
  /** Absent while it loads; the member can already type. */
  limit?: AmountLimit;
  onSubmit: (amountKrw: string) => void;
}

export function AmountStep({ contract, kind, initialAmountKrw = '', limit, onSubmit }: AmountStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, formatProductName } = useFormatters();
  const isCompact = useIsCompactLayout();
  const [text, setText] = useState(initialAmountKrw);
  const maxAmountKrw = limit?.maxAmountKrw ?? null;
  const amount = parseAmount(text, maxAmountKrw);

  function getInstallmentPreset(): AmountPreset | undefined {
    const installment = getNextInstallment(contract);
    if (installment?.kind !== kind) {
      return undefined;
    }
    const { amountKrw } = installment;
    return { label: t('payments.amount.installment', { amount: formatKrw(amountKrw) }), amountKrw };
  }

  const description = t('payments.amount.contractBalance', {
    productName: formatProductName(contract),
    balance: formatKrw(contract.balanceKrw),
  });
  const maxAmountLabel = kind === 'contribution' ? t('payments.amount.max') : t('payments.amount.all');
  return (
    <AmountEntryStep
      header={{ title: t(`payments.title.${kind}`) }}
      question={t(`payments.amount.question.${kind}`)}
      // With large text, the description would push the amount's error behind the keypad.
      description={isCompact ? undefined : description}
      text={text}
      amountKrw={amount.amountKrw}
      feedback={<AmountFeedback kind={kind} amount={amount} maxAmountKrw={maxAmountKrw} />}
      incrementsKrw={INCREMENTS_KRW}
      chipPreset={maxAmountKrw === null ? undefined : { label: maxAmountLabel, amountKrw: maxAmountKrw }}
      buttonPreset={getInstallmentPreset()}
      onChangeText={setText}
      onSubmit={onSubmit}
    />
  );
}
