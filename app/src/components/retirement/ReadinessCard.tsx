import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { RetirementPlan } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { HeaderCard } from '../shared/HeaderCard';
import { ReadinessRing } from './ReadinessRing';

const MIN_ROW_LAYOUT_WIDTH = 340;
const MAX_LARGE_AMOUNT_LENGTH = 11;

interface ReadinessCardProps {
  plan: RetirementPlan;
  isUpdating: boolean;
  /** The fields hold no valid goal, so `plan` is that of an earlier one. */
  isOutdated: boolean;
}

export function ReadinessCard({ plan, isUpdating, isOutdated }: ReadinessCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { readinessPct, gapKrw, projectedMonthlyKrw, targetAge, endAge } = plan;
  const isStacked = width / fontScale < MIN_ROW_LAYOUT_WIDTH;
  const align = isStacked ? 'center' : undefined;
  const hasGap = gapKrw !== '0';
  const gapText = hasGap ? formatKrw(gapKrw) : t('retirement.noGap');
  const projectionText =
    projectedMonthlyKrw === '0'
      ? t('retirement.noProjection')
      : t('retirement.projection', { amount: formatKrw(projectedMonthlyKrw), targetAge, endAge });
  return (
    <HeaderCard>
      <View style={[styles.result, !isStacked && styles.row]}>
        <ReadinessRing readinessPct={readinessPct} />
        <View accessible aria-live="polite" style={styles.figures}>
          <AppText variant="secondary" color="onSurfaceVariant" align={align}>
            {hasGap ? t('retirement.gap') : t('retirement.fields.targetMonthlyKrw')}
          </AppText>
          <AppText
            variant={gapText.length > MAX_LARGE_AMOUNT_LENGTH ? 'cardTitle' : 'question'}
            color={isOutdated ? 'caption' : 'amount'}
            align={align}
          >
            {gapText}
          </AppText>
          <AppText variant="caption" color={isOutdated ? 'warning' : 'onSurfaceVariant'} align={align}>
            {isOutdated ? t('retirement.previewFailed') : projectionText}
          </AppText>
        </View>
      </View>
      {isUpdating && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={styles.spinner} />
      )}
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'center', gap: spacing.lg },
  row: { flexDirection: 'row' },
  figures: { flexShrink: 1, gap: spacing.xxs },
  spinner: { position: 'absolute', top: spacing.md, right: spacing.md },
});
