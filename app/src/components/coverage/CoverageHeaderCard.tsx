import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Coverage, KindCoverage } from '../../api/types';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { groupDigits } from '../../lib/money';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { DisplayAmount } from '../shared/DisplayAmount';
import { HeaderCard } from '../shared/HeaderCard';
import { IconTile } from '../shared/IconTile';
import { getKindAppearance } from './coverageAppearance';

const STATUS_COLORS = { covered: 'success', overlapping: 'warning', none: 'caption' } as const;

export function CoverageHeaderCard({ coverage }: { coverage: Coverage }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { monthlyPremiumKrw, kinds, policies } = coverage;
  const linkedCount = policies.filter(({ insurer }) => insurer !== null).length;
  return (
    <HeaderCard>
      <AppText variant="secondary" weight="semibold" color="onSurfaceVariant">
        {t('coverage.monthlyPremium')}
      </AppText>
      <DisplayAmount groupedDigits={groupDigits(monthlyPremiumKrw)} />
      <AppText variant="secondary" color="onSurfaceVariant">
        {t('coverage.policyCounts', { ownCount: policies.length - linkedCount, linkedCount })}
      </AppText>
      {policies.some((policy) => policy.monthlyPremiumKrw === null) && (
        <AppText variant="caption" color="caption">
          {t('coverage.excludesUnreported')}
        </AppText>
      )}
      <View style={styles.kinds}>
        {kinds.map((kindCoverage) => (
          <KindStatus key={kindCoverage.kind} coverage={kindCoverage} />
        ))}
      </View>
    </HeaderCard>
  );
}

function KindStatus({ coverage }: { coverage: KindCoverage }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const status = getKindStatus(coverage);
  return (
    <View accessible style={[styles.kind, isCompact && styles.compactKind]}>
      <IconTile {...getKindAppearance(coverage)} />
      <AppText variant="caption" weight="semibold" align="center" style={styles.kindName}>
        {t(`coverage.kinds.${coverage.kind}.shortName`)}
      </AppText>
      <AppText variant="caption" color={STATUS_COLORS[status]} align="center">
        {t(`coverage.statuses.${status}`)}
      </AppText>
    </View>
  );
}

function getKindStatus({ isOverlapping, policies }: KindCoverage): keyof typeof STATUS_COLORS {
  if (isOverlapping) {
    return 'overlapping';
  }
  return policies.length > 0 ? 'covered' : 'none';
}

const useStyles = createThemedStyles((colors) => ({
  kinds: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    marginTop: spacing.md,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.headerCardBorder,
  },
  kind: { width: '25%', alignItems: 'center' },
  compactKind: { width: '50%' },
  kindName: { marginTop: spacing.sm },
}));
