import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAnimationStyles } from '../../hooks/useMotion';
import type { ChartSlice } from '../../lib/assets';
import { CHART_COLORS } from '../../theme/colors';
import { AnimatedView, createKeyframeStyle } from '../../theme/motion';
import { motion } from '../../theme/tokens';

/** The unit of the drawing; `size` scales it. */
const VIEW_BOX_SIZE = 144;
const STROKE_WIDTH = 22;
const RING_RADIUS = (VIEW_BOX_SIZE - STROKE_WIDTH) / 2;
const GAP_PCT = 0.6;
const UNSELECTED_OPACITY = 0.25;
const ENTER_KEYFRAMES = createKeyframeStyle({ opacity: 0, transform: 'rotate(-60deg)' });

interface DonutChartProps {
  size: number;
  slices: ChartSlice[];
  selectedSlice: ChartSlice | undefined;
  onSelect: (slice: ChartSlice) => void;
  /** Shown in the center. */
  children: ReactNode;
}

/** The ring is hidden from screen readers, because the legend has the same figures and actions. */
export function DonutChart({ size, slices, selectedSlice, onSelect, children }: DonutChartProps): ReactNode {
  const enterStyles = useAnimationStyles(ENTER_KEYFRAMES, motion.chartMs);

  return (
    <View style={[styles.chart, { width: size, height: size }]}>
      <AnimatedView aria-hidden style={[StyleSheet.absoluteFill, enterStyles]}>
        <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
          {slices.map((slice, index) => (
            <Path
              key={slice.id}
              d={createArcPath(sumShares(slices.slice(0, index)), slice.sharePct)}
              fill="none"
              stroke={CHART_COLORS[index]}
              strokeWidth={STROKE_WIDTH}
              opacity={selectedSlice && selectedSlice.id !== slice.id ? UNSELECTED_OPACITY : 1}
              {...createPressProps(() => onSelect(slice))}
            />
          ))}
        </Svg>
      </AnimatedView>
      <View accessible style={styles.center}>
        {children}
      </View>
    </View>
  );
}

/** With `onPress`, react-native-svg gives a browser's element responder props that React rejects. */
function createPressProps(onPress: () => void): object {
  return Platform.OS === 'web' ? { onPress: null, onClick: onPress } : { onPress };
}

function sumShares(slices: ChartSlice[]): number {
  return slices.reduce((sum, { sharePct }) => sum + sharePct, 0);
}

/** Draws two halves, because a single SVG arc cannot be a full circle. */
function createArcPath(startPct: number, sharePct: number): string {
  const insetPct = sharePct > 0 && sharePct < 100 ? GAP_PCT / 2 : 0;
  const arcCommand = `A ${RING_RADIUS} ${RING_RADIUS} 0 0 1`;
  return [
    `M ${formatPoint(startPct + insetPct)}`,
    `${arcCommand} ${formatPoint(startPct + sharePct / 2)}`,
    `${arcCommand} ${formatPoint(startPct + sharePct - insetPct)}`,
  ].join(' ');
}

/** `positionPct` runs clockwise from the top. */
function formatPoint(positionPct: number): string {
  const angle = (positionPct / 100) * 2 * Math.PI;
  return `${VIEW_BOX_SIZE / 2 + RING_RADIUS * Math.sin(angle)} ${VIEW_BOX_SIZE / 2 - RING_RADIUS * Math.cos(angle)}`;
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center', justifyContent: 'center' },
  center: { alignItems: 'center' },
});
