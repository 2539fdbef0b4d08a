import type { ReactNode } from 'react';
import { appendDigits, removeLastCharacter } from '../../lib/amountInput';
import { Keypad } from '../shared/Keypad';

const KEYPAD_DIGITS = [...'1234567890'];

export function AmountKeypad({
  text,
  onChangeText,
}: {
  text: string;
  onChangeText: (text: string) => void;
}): ReactNode {
  return (
    <Keypad
      digits={KEYPAD_DIGITS}
      extraKey={{ label: '00', onPress: () => onChangeText(appendDigits(text, '00')) }}
      onDigit={(digit) => onChangeText(appendDigits(text, digit))}
      onDelete={() => onChangeText(removeLastCharacter(text))}
    />
  );
}
