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
        margin: 0,
        borderRadius: radius.control,
        outlineColor: colors.primary,
        // The control is taller than its track and touches the field above, so its ring is drawn inside.
        outlineOffset: -spacing.xs,
        accentColor: colors.primary,
        colorScheme: scheme,
      }}
    />
  );
}
