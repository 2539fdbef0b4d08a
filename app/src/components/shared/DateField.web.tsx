import { type ReactNode, useState } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import { getFontFamily } from '../../theme/fontFamilies';
import { useTheme } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { TEXT_VARIANTS } from '../../theme/typography';
import type { DateFieldProps } from './DateField';
import { FieldFrame } from './FieldFrame';

export function DateField({ date, minDate, maxDate, onChange, ...frameProps }: DateFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const fontFamily = getFontFamily(useLanguage(), 'regular');
  // The input's value is empty while a date is partly typed; restoring `date` then would undo the typing.
  const [isIncomplete, setIsIncomplete] = useState(false);

  function changeValue(value: string): void {
    setIsIncomplete(value === '');
    if (value !== '') {
      onChange(value);
    }
  }

  return (
    <FieldFrame {...frameProps}>
      <input
        type="date"
        aria-label={frameProps.label}
        aria-invalid={frameProps.errorMessage !== undefined}
        value={isIncomplete ? '' : (date ?? '')}
        min={minDate}
        max={maxDate}
        onChange={({ target }) => changeValue(target.value)}
        onBlur={() => setIsIncomplete(false)}
        style={{
          appearance: 'none',
          boxSizing: 'border-box',
          width: '100%',
          minHeight: sizes.field,
          paddingInline: spacing.lg,
          border: `1px solid ${frameProps.errorMessage === undefined ? colors.outline : colors.error}`,
          borderRadius: radius.control,
          outlineColor: colors.primary,
          backgroundColor: colors.surface,
          color: date ? colors.onSurface : colors.caption,
          colorScheme: scheme,
          fontFamily,
          fontSize: TEXT_VARIANTS.body.style.fontSize,
          lineHeight: `${TEXT_VARIANTS.body.style.lineHeight}px`,
        }}
      />
    </FieldFrame>
  );
}
