import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeContext';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';

const ICON_SIZE = 34;

/** The app icon of `assets/icon.svg` beside the app's name. */
export function BrandMark(): ReactNode {
  const { t } = useTranslation();
  const { colors, gradients } = useTheme();
  return (
    <View style={styles.brand}>
      <LinearGradient
        aria-hidden
        colors={gradients.brand}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.icon}
      >
        <Svg
          width={ICON_SIZE}
          height={ICON_SIZE}
          viewBox="0 0 1024 1024"
          fill="none"
          stroke={colors.onBrand}
          strokeWidth={92}
        >
          <Circle cx={512} cy={420} r={146} />
          <Path d="M232 610c52 108 158 168 280 168s228-60 280-168" strokeLinecap="round" />
        </Svg>
      </LinearGradient>
      <AppText variant="section" color="heading">
        {t('common.appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  icon: { borderRadius: 10 },
});
