import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RetirementPlan } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import { Banner } from '../shared/Banner';
import { Card } from '../shared/Card';
import { DetailRow } from '../shared/DetailRow';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { Sheet } from '../shared/Sheet';

/** Opens the steps of the server's calculation. */
export function CalculationRow({ plan }: { plan: RetirementPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { targetAge, endAge, payoutMonthCount, readinessPct } = plan;
  return (
    <>
      <ListRow
        leading={<IconTile icon="calculator" tone="neutral" />}
        title={t('retirement.calculation.title')}
        subtitle={t('retirement.calculation.summary')}
        trailingIcon="chevron-forward"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('retirement.calculation.title')} onClose={() => setIsSheetOpen(false)}>
          <View style={styles.steps}>
            <Card>
              <DetailRow label={t('retirement.counted.pension')} value={formatKrw(plan.pensionKrw)} />
              <DetailRow label={t('retirement.counted.investment')} value={formatKrw(plan.investmentKrw)} />
              <DetailRow
                label={t('retirement.calculation.period', { targetAge, endAge })}
                value={t('retirement.calculation.months', { payoutMonthCount })}
              />
            </Card>
            <Card>
              <DetailRow label={t('retirement.calculation.drawdown')} value={formatKrw(plan.drawdownMonthlyKrw)} />
              <DetailRow
                label={t('retirement.fields.publicPensionMonthlyKrw')}
                value={`+ ${formatKrw(plan.publicPensionMonthlyKrw)}`}
              />
              <DetailRow
                label={t('retirement.calculation.projected')}
                value={`= ${formatKrw(plan.projectedMonthlyKrw)}`}
              />
              <DetailRow
                label={t('retirement.calculation.share', { amount: formatKrw(plan.targetMonthlyKrw) })}
                value={`${readinessPct}%`}
              />
            </Card>
            <Banner message={t('retirement.calculation.assumptions')} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md },
});
