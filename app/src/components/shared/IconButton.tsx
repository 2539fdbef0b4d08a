import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radius, sizes } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: 'plain' | 'outlined';
  /** Ignores presses, but keeps the keyboard focus that disabling would drop. */
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onSurface',
  variant = 'plain',
  isBusy = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isOutlined = variant === 'outlined';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, isOutlined && styles.outlined]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.primary} aria-hidden />
      ) : (
        <Icon name={icon} size={isOutlined ? 20 : 24} color={isOutlined ? 'primary' : color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
