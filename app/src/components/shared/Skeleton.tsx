import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import { useAnimationStyles } from '../../hooks/useMotion';
import { createThemedStyles } from '../../theme/ThemeContext';
import { AnimatedView, createKeyframeStyle, type MotionStyle } from '../../theme/motion';
import { radius, spacing } from '../../theme/tokens';
import { Card } from './Card';
import { HeaderCard } from './HeaderCard';
import { TwoColumns } from './TwoColumns';

const PULSE_DURATION_MS = 800;
const PULSE_KEYFRAMES = createKeyframeStyle({ opacity: 0.55 });
const PULSE_REPETITION: MotionStyle = { animationIterationCount: 'infinite', animationDirection: 'alternate' };

interface SkeletonProps {
  hasHeaderCard?: boolean;
  /** One entry per card. */
  rowCounts: number[];
  /** The cards of a page's second column. */
  asideRowCounts?: number[];
}

export function Skeleton({ hasHeaderCard = false, rowCounts, asideRowCounts }: SkeletonProps): ReactNode {
  return (
    <SkeletonFrame>
      <TwoColumns
        aside={asideRowCounts?.map((rowCount, index) => (
          <PlaceholderCard key={index} rowCount={rowCount} />
        ))}
      >
        {hasHeaderCard && (
          <HeaderCard>
            <Placeholder width="35%" height={14} />
            <Placeholder width="70%" height={38} />
            <Placeholder width="50%" height={14} />
          </HeaderCard>
        )}
        {rowCounts.map((rowCount, index) => (
          <PlaceholderCard key={index} rowCount={rowCount} />
        ))}
      </TwoColumns>
    </SkeletonFrame>
  );
}

function PlaceholderCard({ rowCount }: { rowCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <Placeholder width={40} height={40} />
          <View style={styles.lines}>
            <Placeholder width="60%" height={14} />
            <Placeholder width="35%" height={10} />
          </View>
        </View>
      ))}
    </Card>
  );
}

/** Pulses its placeholders and announces them as one loading indicator. */
export function SkeletonFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const pulseStyles = useAnimationStyles(PULSE_KEYFRAMES, PULSE_DURATION_MS);

  return (
    <AnimatedView
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyles, PULSE_REPETITION]}
    >
      {children}
    </AnimatedView>
  );
}

export function Placeholder({ width, height }: { width: DimensionValue; height: number }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.placeholder, { width, height }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  lines: { flex: 1 },
  placeholder: { marginVertical: spacing.xs, borderRadius: radius.control, backgroundColor: colors.border },
}));
