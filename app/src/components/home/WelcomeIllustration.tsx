import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

/** A bowl that holds the four contract types; 온담 means "holding everything". */
export function WelcomeIllustration(): ReactNode {
  const { colors, gradients } = useTheme();
  const [bowlColor, bowlShadeColor] = gradients.brand;
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width="100%" height="100%" viewBox="0 0 280 140">
        <Ellipse cx={140} cy={133} rx={76} ry={6} fill={colors.headerCardBorder} />
        <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={88} cy={58} r={25} fill={colors.pensionContainer} />
          <Path d="M77 67c-1-15 8-22 23-21 1 15-8 23-23 21Z" fill={colors.pension} />
          <Path d="m79 65 11-10" stroke={colors.pensionContainer} strokeWidth={2} />
          <Circle cx={194} cy={58} r={24} fill={colors.investmentContainer} />
          <Path d="m182 62 8-8 5 5 10-10m-7 0h7v7" stroke={colors.investment} />
          <Circle cx={141} cy={44} r={32} fill={colors.primaryContainer} />
          <Path d="m141 26 15 6v11c0 10-7 16-15 20-8-4-15-10-15-20V32Z" fill={colors.primary} />
          <Path d="m135 44 4 4 8-9" stroke={colors.onPrimary} />
          <Circle cx={190} cy={15} r={13} fill={colors.warningContainer} />
          <Circle cx={190} cy={15} r={6} stroke={colors.warning} />
          <Path d="M52 22v10m-5-5h10M236 36v8m-4-4h8" stroke={colors.headerCardBorder} />
        </G>
        <Path d="M118 120h44l-3 12h-38Z" fill={bowlShadeColor} />
        <Path d="M60 76h160q5 0 4 5c-8 28-42 43-84 43S64 109 56 81q-1-5 4-5Z" fill={bowlColor} />
        <Path d="M224 81c-8 28-42 43-84 43-16 0-31-2-43-7 48 6 92-8 104-41h19q5 0 4 5Z" fill={bowlShadeColor} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { height: 132, marginBottom: spacing.md },
});
