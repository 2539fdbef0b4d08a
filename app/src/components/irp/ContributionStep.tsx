import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { increaseAmount, parseAmount, type ParsedAmount } from '../../lib/amountInput';
import { calculateYearlyKrw } from '../../lib/irp';
import { formatKoreanUnits, groupDigits } from '../../lib/money';
import { useRuntime } from '../../runtime/RuntimeContext';
import { spacing } from '../../theme/tokens';
import { AmountField } from '../payments/AmountField';
import { AmountKeypad } from '../payments/AmountKeypad';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Chip } from '../shared/Chip';
import { ErrorText } from '../shared/ErrorText';
import { type StepHeader, StepScreen } from '../shared/StepScreen';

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
  const { haptics } = useRuntime().services;
  const amount = parseAmount(text, maxMonthlyKrw);

  function enterText(newText: string): void {
    haptics.signalKeyPress();
    onChangeText(newText);
  }

  function submitAmount(): void {
    if (amount.amountKrw !== null) {
      onNext(amount.amountKrw);
    }
  }

  return (
    <StepScreen
      header={header}
      question={t('irp.contribution.question')}
      footer={
        <>
          <AmountKeypad text={text} onChangeText={enterText} />
          <Button label={t('common.next')} isDisabled={amount.amountKrw === null} onPress={submitAmount} />
        </>
      }
    >
      <View style={styles.entry}>
        <AmountField text={text} onChangeText={onChangeText} />
        <View style={styles.feedback}>
          <ContributionFeedback amount={amount} maxMonthlyKrw={maxMonthlyKrw} />
        </View>
        <View style={styles.chips}>
          {INCREMENTS_KRW.map((incrementKrw) => (
            <Chip
              key={incrementKrw}
              label={`+${groupDigits(incrementKrw)}`}
              onPress={() => enterText(increaseAmount(text, incrementKrw))}
            />
          ))}
        </View>
      </View>
    </StepScreen>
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
    <AppText variant="secondary" color="onSurfaceVariant" align="center">
      {t('irp.contribution.total', {
        monthly: formatAmount(amountKrw),
        yearly: formatAmount(calculateYearlyKrw(amountKrw)),
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  feedback: { minHeight: spacing.huge, marginBottom: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
