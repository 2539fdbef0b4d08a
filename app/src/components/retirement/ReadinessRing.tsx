import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeContext';
import { TEXT_VARIANTS } from '../../theme/typography';
import { AppText } from '../shared/AppText';

const RING_SIZE = 116;
const STROKE_WIDTH = 12;
const CENTER = RING_SIZE / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

export function ReadinessRing({ readinessPct }: { readinessPct: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const circle = { cx: CENTER, cy: CENTER, r: RING_RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View accessible role="img" aria-label={t('retirement.readiness', { readinessPct })} style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circle} stroke={colors.headerCardBorder} />
          <Circle
            {...circle}
            stroke={readinessPct === 100 ? colors.success : colors.primary}
            strokeDasharray={[(CIRCUMFERENCE * readinessPct) / 100, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <AppText variant="screenTitle" color="amount">
        {readinessPct}
        <AppText variant="numeral" weight="semibold" color="onSurfaceVariant" style={styles.unit}>
          %
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // A nested text's own line height would apply to the whole line on phones.
  unit: { lineHeight: TEXT_VARIANTS.screenTitle.style.lineHeight },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
