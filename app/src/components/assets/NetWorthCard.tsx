import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AssetOverview } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { calculateDebtRatio } from '../../lib/assets';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { HeaderCard } from '../shared/HeaderCard';
import { SplitRow } from '../shared/SplitRow';
import { HideAmountsButton } from './HideAmountsButton';
import { NetWorthAmount } from './NetWorthAmount';
import { ProfilePhotoButton } from './ProfilePhotoButton';

export function NetWorthCard({ overview }: { overview: AssetOverview }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { assetsKrw, debtsKrw, photoId } = overview;
  return (
    <HeaderCard>
      <SplitRow>
        <AppText variant="secondary" weight="semibold" color="onSurfaceVariant">
          {t('assets.netWorth')}
        </AppText>
        <View style={styles.buttons}>
          <HideAmountsButton />
          <ProfilePhotoButton photoId={photoId} />
        </View>
      </SplitRow>
      <NetWorthAmount overview={overview} />
      <SplitRow style={styles.totals}>
        <Total label={t('assets.totalAssets')} amountKrw={assetsKrw} />
        <Total label={t('assets.totalDebts')} amountKrw={debtsKrw} align={isCompact ? undefined : 'right'} />
      </SplitRow>
      <DebtBar debtRatio={calculateDebtRatio(overview)} />
    </HeaderCard>
  );
}

function Total({ label, amountKrw, align }: { label: string; amountKrw: string; align?: 'right' }): ReactNode {
  const { formatKrw } = useFormatters();
  const styles = useStyles();
  return (
    <View accessible style={styles.total}>
      <AppText variant="caption" color="onSurfaceVariant" align={align}>
        {label}
      </AppText>
      <AppText weight="semibold" align={align}>
        {formatKrw(amountKrw)}
      </AppText>
    </View>
  );
}

function DebtBar({ debtRatio }: { debtRatio: number | null }): ReactNode {
  const styles = useStyles();
  if (debtRatio === null) {
    return <View style={[styles.bar, styles.emptyBar]} />;
  }
  return (
    <View style={styles.bar}>
      {debtRatio < 1 && <View style={[styles.assetsSegment, { flexGrow: 1 - debtRatio }]} />}
      {debtRatio > 0 && <View style={[styles.debtsSegment, { flexGrow: debtRatio }]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  totals: { marginTop: spacing.sm },
  total: { flexGrow: 1, flexShrink: 1 },
  bar: { flexDirection: 'row', gap: spacing.xxs, height: 8, overflow: 'hidden', borderRadius: radius.pill },
  emptyBar: { backgroundColor: colors.headerCardBorder },
  assetsSegment: { flexBasis: spacing.xs, backgroundColor: colors.primary },
  debtsSegment: { flexBasis: spacing.xs, backgroundColor: colors.debt },
}));
