import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: 'plain' | 'outlined';
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onSurface',
  variant = 'plain',
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const isOutlined = variant === 'outlined';
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, isOutlined && styles.outlined]}>
      <Icon name={icon} size={isOutlined ? 20 : 24} color={isOutlined ? 'primary' : color} />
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
