import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { COLORS } from '../../theme/colors';
import { radius } from '../../theme/tokens';

const QUIET_ZONE_MODULE_COUNT = 4;

/** Dark on light in both color schemes, because not every scanner reads an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { data, size } = encode(text, { border: QUIET_ZONE_MODULE_COUNT });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares.join('')} fill={COLORS.light.onSurface} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  code: {
    width: 212,
    height: 212,
    alignSelf: 'center',
    borderRadius: radius.card,
    backgroundColor: COLORS.light.surface,
  },
});
