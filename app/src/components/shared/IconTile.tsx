import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

const ICON_SIZES = { small: 20, medium: 30, large: 42 };

export interface IconAppearance {
  icon: IconName;
  tone: Tone;
}

interface IconTileProps extends IconAppearance {
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({ icon, tone, size = 'small' }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 40, height: 40, borderRadius: radius.control },
  medium: { width: 64, height: 64, borderRadius: radius.pill },
  large: { width: 88, height: 88, borderRadius: radius.pill },
});
