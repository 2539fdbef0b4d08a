import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radius, sizes } from '../../theme/tokens';
import { Icon } from '../shared/Icon';
import { Touchable } from '../shared/Touchable';

interface ActionButtonProps {
  icon: 'add' | 'close';
  label: string;
  onPress: () => void;
}

export function ActionButton({ icon, label, onPress }: ActionButtonProps): ReactNode {
  const { gradients } = useTheme();
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <LinearGradient colors={gradients.brand} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.gradient}>
        <Icon name={icon} size={30} color="onBrand" />
      </LinearGradient>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignSelf: 'flex-end', borderRadius: radius.pill, boxShadow: `0 6px 20px ${colors.shadow}` },
  gradient: {
    width: sizes.tabBar,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.tabBar / 2,
  },
}));
