import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = { filled: 'onPrimary', tonal: 'primary', text: 'primary' };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  variant = 'filled',
  size = 'regular',
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const labelColor = isDisabled ? 'disabled' : LABEL_COLORS[variant];
  const enabledBackground = variant === 'filled' ? colors.primary : colors.primaryContainer;
  const background = { backgroundColor: isDisabled ? colors.surfaceVariant : enabledBackground };
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      style={[styles.button, styles[size], variant === 'text' ? styles.text : background, style]}
    >
      {icon && !isBusy && !isCompact && <Icon name={icon} size={18} color={labelColor} />}
      {isBusy ? (
        <ActivityIndicator color={colors[labelColor]} aria-hidden />
      ) : (
        <AppText variant={size === 'small' ? 'secondary' : 'body'} weight="semibold" color={labelColor} align="center">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    gap: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: sizes.button },
  small: { minHeight: sizes.touchTarget, minWidth: 76 },
  text: { minWidth: sizes.touchTarget, paddingHorizontal: 0 },
});
