import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AssetOverview } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { SplitRow } from '../shared/SplitRow';

export function CategoryHeading({ category, isDebt, totalKrw }: AssetOverview['categories'][number]): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const amount = formatKrw(totalKrw);
  return (
    <SplitRow style={styles.heading}>
      <AppText role="heading" variant="section" color="heading">
        {t(`assets.categories.${category}`)}
      </AppText>
      <AppText weight="semibold" color="onSurfaceVariant">
        {isDebt ? t('assets.owed', { amount }) : amount}
      </AppText>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xxl, paddingBottom: spacing.md, paddingHorizontal: spacing.xs },
});
