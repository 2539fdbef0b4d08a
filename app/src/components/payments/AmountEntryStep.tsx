import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { increaseAmount } from '../../lib/amountInput';
import { formatCompactKrw, groupDigits } from '../../lib/money';
import { useRuntime } from '../../runtime/RuntimeContext';
import { spacing } from '../../theme/tokens';
import { Button } from '../shared/Button';
import { Chip } from '../shared/Chip';
import { type StepHeader, StepScreen } from '../shared/StepScreen';
import { AmountField } from './AmountField';
import { AmountKeypad } from './AmountKeypad';

export interface AmountPreset {
  label: string;
  amountKrw: string;
}

interface AmountEntryStepProps {
  header: StepHeader;
  question: string;
  description?: string;
  text: string;
  /** The value of `text`, or null while it is not a valid amount. */
  amountKrw: string | null;
  /** Shown under the amount. */
  feedback: ReactNode;
  incrementsKrw: string[];
  /** A chip after the increments. */
  chipPreset?: AmountPreset;
  /** A text button under the chips. */
  buttonPreset?: AmountPreset;
  onChangeText: (text: string) => void;
  onSubmit: (amountKrw: string) => void;
}

/** A step that asks for one amount, with a keypad and quick amounts. */
export function AmountEntryStep({
  text,
  amountKrw,
  feedback,
  incrementsKrw,
  chipPreset,
  buttonPreset,
  onChangeText,
  onSubmit,
  ...stepProps
}: AmountEntryStepProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useRuntime().services;
  const isKorean = useLanguage() === 'ko';

  function enterText(newText: string): void {
    haptics.signalKeyPress();
    onChangeText(newText);
  }

  function submitAmount(): void {
    if (amountKrw !== null) {
      onSubmit(amountKrw);
    }
  }

  return (
    <StepScreen
      {...stepProps}
      footer={
        <>
          <AmountKeypad text={text} onChangeText={enterText} />
          <Button label={t('common.next')} isDisabled={amountKrw === null} onPress={submitAmount} />
        </>
      }
    >
      <View style={styles.entry}>
        <AmountField text={text} onChangeText={onChangeText} onSubmit={submitAmount} />
        <View style={styles.feedback}>{feedback}</View>
        <View style={styles.chips}>
          {incrementsKrw.map((incrementKrw) => (
            <Chip
              key={incrementKrw}
              label={`+${isKorean ? formatCompactKrw(incrementKrw, 'ko') : groupDigits(incrementKrw)}`}
              onPress={() => enterText(increaseAmount(text, incrementKrw))}
            />
          ))}
          {chipPreset && <Chip label={chipPreset.label} onPress={() => enterText(chipPreset.amountKrw)} />}
        </View>
        {buttonPreset && (
          <Button
            variant="text"
            size="small"
            label={buttonPreset.label}
            onPress={() => enterText(buttonPreset.amountKrw)}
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
