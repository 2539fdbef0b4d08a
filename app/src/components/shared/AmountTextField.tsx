import type { ReactNode } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import { findAmountProblem, readAmountText, regroupAmountText, replaceDecimalComma } from '../../lib/amountInput';
import { formatKoreanUnits } from '../../lib/money';
import { TextField, type TextFieldProps } from './TextField';

const MAX_TEXT_LENGTH = 24;
/** In such a region, the decimal keypad of iOS has a comma and no point. */
const USES_DECIMAL_COMMA = (0.5).toLocaleString().includes(',');

interface AmountTextFieldProps extends TextFieldProps {
  /** Check it with `useAmountValidator`, and read it with `readAmountText`. */
  value: string;
  onChangeText: (text: string) => void;
  /** An ISO 4217 code. */
  currency?: string;
  fractionDigitCount?: number;
}

/** Groups the digits as they are typed. The hint names the currency, or spells out won in 만 and 억. */
export function AmountTextField({
  value,
  onChangeText,
  currency = 'KRW',
  fractionDigitCount = 0,
  ...fieldProps
}: AmountTextFieldProps): ReactNode {
  const isKoreanWon = useLanguage() === 'ko' && currency === 'KRW';
  const wholeAmount = findAmountProblem(value) ? null : readAmountText(value);
  const koreanHint = wholeAmount === null ? '원' : formatKoreanUnits(wholeAmount);
  return (
    <TextField
      hint={isKoreanWon ? koreanHint : currency}
      inputMode={fractionDigitCount > 0 ? 'decimal' : 'numeric'}
      autoComplete="off"
      maxLength={MAX_TEXT_LENGTH}
      value={regroupAmountText(value)}
      onChangeText={(text) =>
        onChangeText(
          regroupAmountText(fractionDigitCount > 0 ? replaceDecimalComma(text, value, USES_DECIMAL_COMMA) : text),
        )
      }
      {...fieldProps}
    />
  );
}
