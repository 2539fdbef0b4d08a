import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AmountLimit, Contract, PaymentKind } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { increaseAmount, parseAmount } from '../../lib/amountInput';
import { getNextInstallment } from '../../lib/contracts';
import { groupDigits } from '../../lib/money';
import { useRuntime } from '../../runtime/RuntimeContext';
import { spacing } from '../../theme/tokens';
import { Button } from '../shared/Button';
import { Chip } from '../shared/Chip';
import { StepScreen } from '../shared/StepScreen';
import { AmountFeedback } from './AmountFeedback';
import { AmountField } from './AmountField';
import { AmountKeypad } from './AmountKeypad';

const INCREMENTS_KRW = ['10000', '100000', '1000000'];

interface AmountStepProps {
  contract: Contract;
  kind: Exclude<PaymentKind, 'premium'>;
  /** Absent while it loads; the member can already type. */
  limit?: AmountLimit;
  onSubmit: (amountKrw: string) => void;
}

export function AmountStep({ contract, kind, limit, onSubmit }: AmountStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, formatProductName } = useFormatters();
  const { haptics } = useRuntime().services;
  const [text, setText] = useState('');
  const maxAmountKrw = limit?.maxAmountKrw ?? null;
  const amount = parseAmount(text, maxAmountKrw);
  const installment = getNextInstallment(contract);

  function enterText(newText: string): void {
    haptics.signalKeyPress();
    setText(newText);
  }

  function submitAmount(): void {
    if (amount.amountKrw !== null) {
      onSubmit(amount.amountKrw);
    }
  }

  return (
    <StepScreen
      header={{ title: t(`payments.title.${kind}`) }}
      question={t(`payments.amount.question.${kind}`)}
      description={t('payments.amount.contractBalance', {
        productName: formatProductName(contract),
        balance: formatKrw(contract.balanceKrw),
      })}
      footer={
        <>
          <AmountKeypad text={text} onChangeText={enterText} />
          <Button label={t('common.next')} isDisabled={amount.amountKrw === null} onPress={submitAmount} />
        </>
      }
    >
      <View style={styles.entry}>
        <AmountField text={text} onChangeText={setText} />
        <View style={styles.feedback}>
          <AmountFeedback kind={kind} amount={amount} maxAmountKrw={maxAmountKrw} />
        </View>
        <View style={styles.chips}>
          {INCREMENTS_KRW.map((incrementKrw) => (
            <Chip
              key={incrementKrw}
              label={`+${groupDigits(incrementKrw)}`}
              onPress={() => enterText(increaseAmount(text, incrementKrw))}
            />
          ))}
          {maxAmountKrw !== null && <Chip label={t('payments.amount.all')} onPress={() => enterText(maxAmountKrw)} />}
        </View>
        {installment?.kind === kind && (
          <Button
            variant="text"
            size="small"
            label={t('payments.amount.installment', { amount: formatKrw(installment.amountKrw) })}
            onPress={() => enterText(installment.amountKrw)}
          />
        )}
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  feedback: { minHeight: spacing.huge, marginBottom: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
