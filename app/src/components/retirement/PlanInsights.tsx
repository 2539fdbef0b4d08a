import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RetirementOverview, RetirementPlan } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../shared/Card';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { CalculationRow } from './CalculationRow';
import { CountedRow } from './CountedRow';

export function PlanInsights({ plan, overview }: { plan: RetirementPlan; overview: RetirementOverview }): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const navigation = useNavigation();
  const { gapKrw, monthlySavingKrw, targetAge, nationalPensionAge, yearsBeforeNationalPension: yearCount } = plan;
  return (
    <Card>
      {gapKrw !== '0' && (
        <ListRow
          leading={<IconTile icon="leaf" tone="pension" />}
          title={t('retirement.saving.title', { amount: formatKrw(monthlySavingKrw) })}
          subtitle={t('retirement.saving.message', { targetAge })}
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate('Irp')}
        />
      )}
      {yearCount > 0 && (
        <ListRow
          leading={<IconTile icon="hourglass" tone="warning" />}
          title={t(`retirement.nationalPension.${yearCount === 1 ? 'oneYear' : 'years'}`, { yearCount })}
          subtitle={t('retirement.nationalPension.message', { nationalPensionAge })}
        />
      )}
      {overview.countedItems.length > 0 && <CountedRow overview={overview} />}
      <CalculationRow plan={plan} />
    </Card>
  );
}
