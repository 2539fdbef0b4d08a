import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { AppText } from '../shared/AppText';

export function Overline({ label, color }: { label: string; color: ColorName }): ReactNode {
  return (
    <AppText variant="caption" weight="semibold" color={color} style={styles.overline}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  overline: { textTransform: 'uppercase', letterSpacing: 0.4 },
});
