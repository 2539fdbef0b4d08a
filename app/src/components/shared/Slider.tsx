import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { sizes } from '../../theme/tokens';

export interface SliderRange {
  min: number;
  max: number;
  step: number;
}

export interface SliderProps {
  label: string;
  /** A value outside `range` puts the thumb at the nearer end. */
  value: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  range: SliderRange;
  onChange: (value: number) => void;
}

export function Slider({ label, value, valueText, range, onChange }: SliderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      tapToSeek
      value={Math.min(Math.max(value, range.min), range.max)}
      minimumValue={range.min}
      maximumValue={range.max}
      step={range.step}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={Platform.select({ android: colors.primary })}
      // The native controls report a float.
      onValueChange={(nextValue) => onChange(Math.round(nextValue / range.step) * range.step)}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
