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
        // The focus ring is drawn inside the control, clear of the field above. The padding keeps it off the track.
        boxSizing: 'content-box',
        width: '100%',
        height: sizes.touchTarget,
        margin: `0 ${-spacing.md}px`,
        padding: `0 ${spacing.md}px`,
        borderRadius: radius.card,
        outlineColor: colors.primary,
        outlineOffset: -spacing.sm,
        accentColor: colors.primary,
        colorScheme: scheme,
      }}
    />
  );
}
