import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CardChallenge } from '../../api/types';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { HeaderCard } from '../shared/HeaderCard';

interface SecurityCardDiagramProps extends CardChallenge {
  title: string;
  codeCount: number;
}

/** Draws the card with the requested digits highlighted. The step's text gives the same positions to screen readers. */
export function SecurityCardDiagram({
  title,
  codeCount,
  firstPosition,
  secondPosition,
}: SecurityCardDiagramProps): ReactNode {
  const styles = useStyles();
  const positions = Array.from({ length: codeCount }, (_, index) => index + 1);
  return (
    <View aria-hidden style={styles.diagram}>
      <HeaderCard>
        <AppText variant="caption" weight="semibold" color="onSurfaceVariant">
          {title}
        </AppText>
        <View style={styles.grid}>
          {positions.map((position) => (
            <View key={position} style={styles.cell}>
              <AppText
                variant="tab"
                align="right"
                color={position === firstPosition || position === secondPosition ? 'primary' : 'caption'}
                style={styles.position}
              >
                {position}
              </AppText>
              <DigitPair isHighlighted={position === firstPosition} />
              <DigitPair isHighlighted={position === secondPosition} />
            </View>
          ))}
        </View>
      </HeaderCard>
    </View>
  );
}

function DigitPair({ isHighlighted }: { isHighlighted: boolean }): ReactNode {
  const styles = useStyles();
  const digitStyle = [styles.digit, isHighlighted && styles.highlightedDigit];
  return (
    <View style={[styles.pair, isHighlighted && styles.highlightedPair]}>
      <View style={digitStyle} />
      <View style={digitStyle} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  diagram: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginTop: spacing.xs,
    marginHorizontal: -spacing.xs,
  },
  cell: { width: '20%', flexDirection: 'row', alignItems: 'center' },
  position: { width: 19, flexShrink: 0, marginRight: spacing.xxs },
  pair: {
    flex: 1,
    maxWidth: 19,
    height: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    borderRadius: spacing.xs,
  },
  highlightedPair: { backgroundColor: colors.primary },
  digit: { width: 4, height: 4, borderRadius: radius.pill, backgroundColor: colors.disabled },
  highlightedDigit: { backgroundColor: colors.onPrimary },
}));
