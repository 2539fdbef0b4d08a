import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAreAmountsHidden } from '../../hooks/useAreAmountsHidden';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { useLanguage } from '../../hooks/useLanguage';
import { AMOUNT_MASK } from '../../lib/money';
import type { ColorName } from '../../theme/colors';
import { getFontFamily } from '../../theme/fontFamilies';
import { TEXT_VARIANTS } from '../../theme/typography';
import { AppText } from './AppText';

/** The header card's padding on both sides. */
const HORIZONTAL_INSET = 44;
const DIGIT_WIDTH_EM = 0.58;
const UNIT_SCALE = 0.66;

interface DisplayAmountProps {
  /** With a leading hyphen if the amount is negative. */
  groupedDigits: string;
  color?: ColorName;
}

/** A screen's main amount. It shrinks to fit and is never truncated. */
export function DisplayAmount({ groupedDigits, color = 'amount' }: DisplayAmountProps): ReactNode {
  const isKorean = useLanguage() === 'ko';
  const columnWidth = useColumnWidth();
  const text = useAreAmountsHidden() ? AMOUNT_MASK : groupedDigits;
  const isNegative = text.startsWith('-');
  const fittingFontSize = (columnWidth - HORIZONTAL_INSET) / ((text.length + 1) * DIGIT_WIDTH_EM);
  const fontSize = Math.min(TEXT_VARIANTS.display.style.fontSize, fittingFontSize);

  const unit = (
    <AppText variant="display" color="onSurfaceVariant" style={[styles.unit, { fontSize: fontSize * UNIT_SCALE }]}>
      {isKorean ? '원' : '₩'}
    </AppText>
  );
  return (
    <AppText variant="display" color={color} style={[styles.digits, { fontSize }]}>
      {isNegative && '−'}
      {!isKorean && unit}
      {text.replace('-', '')}
      {isKorean && unit}
    </AppText>
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: getFontFamily('en', 'semibold'), fontVariant: ['tabular-nums'] },
  // Figtree has neither ₩ nor Hangul.
  unit: { fontFamily: getFontFamily('ko', 'semibold'), letterSpacing: 1 },
});
