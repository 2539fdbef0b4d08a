import { type ReactNode, type RefAttributes, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { getFontFamily } from '../../theme/fontFamilies';
import { TEXT_VARIANTS } from '../../theme/typography';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

const MAX_INPUT_LENGTH = 100;

export type TextFieldProps = FieldFrameProps & TextInputProps & RefAttributes<TextInput>;

export function TextField({ label, hint, errorMessage, ...inputProps }: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const fontFamily = getFontFamily(useLanguage(), 'regular');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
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
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontSize: TEXT_VARIANTS.section.style.fontSize,
    color: colors.onSurface,
    backgroundColor: colors.surface,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  multiline: { minHeight: 132, fontSize: TEXT_VARIANTS.body.style.fontSize, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary, outlineStyle: 'solid', outlineWidth: 1, outlineColor: colors.primary },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
