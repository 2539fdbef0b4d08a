import type { ReactNode } from 'react';
import { useTheme } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import type { SliderProps } from './Slider';

/** The browser's own control, because the package's web slider cannot be operated with a keyboard. */
export function Slider({ label, value, valueText, range, onChange }: SliderProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      {...range}
      value={value}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={{
        width: '100%',
        height: sizes.touchTarget,
        // Keeps the focus ring clear of the fields above and below.
        margin: `${spacing.sm}px 0 ${spacing.xs}px`,
        borderRadius: radius.control,
        outlineColor: colors.primary,
        outlineOffset: spacing.xxs,
        accentColor: colors.primary,
        colorScheme: scheme,
      }}
    />
  );
}
