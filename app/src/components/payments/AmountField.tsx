import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useKeyDown } from '../../hooks/useKeyDown';
import { formatAmountInput } from '../../lib/amountInput';
import { DisplayAmount } from '../shared/DisplayAmount';

const MAX_TEXT_LENGTH = 30;

interface AmountFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  /** Called by the Enter key. */
  onSubmit: () => void;
}

/** Displays the amount under a transparent input, which takes pasted text and a physical keyboard. */
export function AmountField({ text, onChangeText, onSubmit }: AmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  useKeyDown((key) => {
    if (/^(\d|Backspace)$/.test(key)) {
      inputRef.current?.focus();
    }
  });

  return (
    <View style={styles.field}>
      <View aria-hidden>
        <DisplayAmount groupedDigits={formatAmountInput(text)} color={text === '' ? 'caption' : 'amount'} />
      </View>
      <TextInput
        ref={inputRef}
        aria-label={t('payments.amount.label')}
        autoFocus
        caretHidden
        inputMode="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        onChangeText={onChangeText}
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'stretch', alignItems: 'center' },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.011,
    color: 'transparent',
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
