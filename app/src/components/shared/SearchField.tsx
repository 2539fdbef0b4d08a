import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLanguage } from '../../hooks/useLanguage';
import { getFontFamily } from '../../theme/fontFamilies';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { TEXT_VARIANTS } from '../../theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_SEARCH_LENGTH = 50;

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, autoFocus, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const fontFamily = getFontFamily(useLanguage(), 'regular');
  const isCompact = useIsCompactLayout();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Icon name="search" color="onSurfaceVariant" />
      <TextInput
        aria-label={label}
        placeholder={isCompact ? t('common.search') : label}
        value={value}
        autoFocus={autoFocus}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        placeholderTextColor={colors.onSurfaceVariant}
        keyboardAppearance={scheme}
        style={[styles.input, { fontFamily }]}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  focusedField: { outlineStyle: 'solid', outlineWidth: 2, outlineColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    fontSize: TEXT_VARIANTS.body.style.fontSize,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
