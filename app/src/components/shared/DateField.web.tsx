import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { getFontFamily } from '../../theme/fontFamilies';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { TEXT_VARIANTS } from '../../theme/typography';
import { AppText } from './AppText';
import type { DateFieldProps } from './DateField';
import { FieldFrame } from './FieldFrame';

export function DateField({ date, minDate, maxDate, onChange, ...frameProps }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const language = useLanguage();
  const fontFamily = getFontFamily(language, 'regular');
  const [isFocused, setIsFocused] = useState(false);
  // The input's value is empty while a date is partly typed; restoring `date` then would undo the typing.
  const [isIncomplete, setIsIncomplete] = useState(false);

  function changeValue(value: string): void {
    setIsIncomplete(value === '');
    if (value !== '') {
      onChange(value);
    }
  }

  function handleBlur(): void {
    setIsFocused(false);
    setIsIncomplete(false);
  }

  return (
    <FieldFrame {...frameProps}>
      <View>
        <input
          type="date"
          lang={language}
          aria-label={frameProps.label}
          aria-invalid={frameProps.errorMessage !== undefined}
          value={isIncomplete ? '' : (date ?? '')}
          min={minDate}
          max={maxDate}
          onChange={({ target }) => changeValue(target.value)}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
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
        {/* Most browsers format the input in their own language, so the app's format covers it until it is edited. */}
        {!isFocused && (
          <View aria-hidden style={styles.cover}>
            <AppText color={date ? 'onSurface' : 'caption'} numberOfLines={1}>
              {date ? formatDate(date, 'full') : t('common.chooseDate')}
            </AppText>
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: spacing.lg,
    // Leaves the browser's calendar button visible.
    right: spacing.huge,
    justifyContent: 'center',
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
