import { type ReactNode, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';
import type { HistoryPoint } from '../../api/types';
import { useAnimationStyles } from '../../hooks/useMotion';
import { findNearestIndex, plotPoints, type Position } from '../../lib/lineChart';
import { useTheme } from '../../theme/ThemeContext';
import { AnimatedView, createKeyframeStyle } from '../../theme/motion';
import { motion } from '../../theme/tokens';
import { ChartTouchArea } from './ChartTouchArea';

const STROKE_WIDTH = 2.5;
const MARKER_RADIUS = 5;
const AREA_OPACITY = 0.2;
const DRAW_KEYFRAMES = createKeyframeStyle({ width: '0%' });

interface LineChartProps {
  points: HistoryPoint[];
  height: number;
  /** Marks a point, which the member moves by touching the chart. */
  selection?: { index: number; onSelect: (index: number) => void };
}

/** Draws from left to right when it mounts. It has no text; the caller describes it to screen readers. */
export function LineChart({ points, height, selection }: LineChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const positions = plotPoints(points, { width, height, inset: selection ? MARKER_RADIUS + 2 : STROKE_WIDTH });
  const drawStyles = useAnimationStyles(DRAW_KEYFRAMES, motion.chartMs);

  return (
    <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <AnimatedView style={[styles.viewport, drawStyles]}>
        <View style={{ width }}>
          <Plot width={width} height={height} positions={positions} marker={selection && positions[selection.index]} />
        </View>
      </AnimatedView>
      {selection && <ChartTouchArea onTouch={(x) => selection.onSelect(findNearestIndex(positions, x))} />}
    </View>
  );
}

interface PlotProps {
  width: number;
  height: number;
  positions: Position[];
  marker: Position | undefined;
}

function Plot({ width, height, positions, marker }: PlotProps): ReactNode {
  const { colors } = useTheme();
  // In a browser, the charts of all mounted screens share one namespace of ids.
  const gradientId = useId();
  const linePoints = positions.map(({ x, y }) => `${x},${y}`).join(' ');
  const areaPoints = `${positions.at(0)?.x},${height} ${linePoints} ${positions.at(-1)?.x},${height}`;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.primary} stopOpacity={AREA_OPACITY} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Polygon points={areaPoints} fill={`url(#${gradientId})`} />
      <Polyline
        points={linePoints}
        fill="none"
        stroke={colors.primary}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {marker && (
        <>
          <Line x1={marker.x} y1={0} x2={marker.x} y2={height} stroke={colors.outline} strokeDasharray="3 3" />
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={MARKER_RADIUS}
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth={STROKE_WIDTH}
          />
        </>
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  viewport: { width: '100%', overflow: 'hidden' },
});
