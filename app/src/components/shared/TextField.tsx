import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { getFontFamily } from '../../theme/fontFamilies';
import { TEXT_VARIANTS } from '../../theme/typography';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { SplitRow } from './SplitRow';

const MAX_INPUT_LENGTH = 100;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown opposite the label, such as a countdown. */
  hint?: string;
  errorMessage?: string;
}

export function TextField({ label, hint, errorMessage, ...inputProps }: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const fontFamily = getFontFamily(useLanguage(), 'regular');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <SplitRow style={styles.caption}>
        <AppText variant="secondary" weight="semibold" color="onSurfaceVariant">
          {label}
        </AppText>
        <AppText variant="secondary" color="primary" style={styles.hint}>
          {hint}
        </AppText>
      </SplitRow>
      <TextInput
        aria-label={label}
        maxLength={MAX_INPUT_LENGTH}
        maxFontSizeMultiplier={TEXT_VARIANTS.section.maxScale}
        autoCorrect={false}
        placeholderTextColor={colors.caption}
        keyboardAppearance={scheme}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { fontFamily },
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
      {errorMessage !== undefined && (
        <View style={styles.caption}>
          <ErrorText message={errorMessage} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  caption: { marginHorizontal: spacing.xs },
  hint: { fontVariant: ['tabular-nums'] },
  input: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontSize: TEXT_VARIANTS.section.style.fontSize,
    color: colors.onSurface,
    backgroundColor: colors.surface,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  focused: { borderColor: colors.primary, outlineStyle: 'solid', outlineWidth: 1, outlineColor: colors.primary },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
