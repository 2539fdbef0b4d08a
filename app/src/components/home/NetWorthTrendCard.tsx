import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AssetOverview } from '../../api/types';
import { useChangeLabels } from '../../hooks/useChangeLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { sizes, spacing } from '../../theme/tokens';
import { HideAmountsButton } from '../assets/HideAmountsButton';
import { LineChart } from '../assets/LineChart';
import { NetWorthAmount } from '../assets/NetWorthAmount';
import { NetWorthChange } from '../assets/NetWorthChange';
import { AppText } from '../shared/AppText';
import { HeaderCard } from '../shared/HeaderCard';
import { Touchable } from '../shared/Touchable';

const CHART_HEIGHT = 48;

export function NetWorthTrendCard({ overview }: { overview: AssetOverview }): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const getChangeLabels = useChangeLabels();
  const navigation = useNavigation();
  const { points, change } = overview.monthHistory;
  const amount = formatKrw(overview.netWorthKrw);
  const changeLabels = change && getChangeLabels(change, 'month');
  const label = changeLabels
    ? t('home.openAssetsWithChange', { amount, change: changeLabels.amount, period: changeLabels.period })
    : t('home.openAssets', { amount });
  return (
    <View>
      <Touchable aria-label={label} onPress={() => navigation.navigate('Tabs', { screen: 'Assets' })}>
        <HeaderCard>
          <AppText variant="secondary" weight="semibold" color="onSurfaceVariant" style={styles.title}>
            {t('assets.netWorth')}
          </AppText>
          <NetWorthAmount overview={overview} />
          {change ? (
            <>
              <NetWorthChange change={change} range="month" />
              <LineChart points={points} height={CHART_HEIGHT} />
            </>
          ) : (
            <AppText variant="secondary" color="onSurfaceVariant">
              {t('assets.history.empty')}
            </AppText>
          )}
        </HeaderCard>
      </Touchable>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <View style={styles.hideButton}>
        <HideAmountsButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginRight: sizes.touchTarget },
  hideButton: { position: 'absolute', top: spacing.sm, right: spacing.md },
});
