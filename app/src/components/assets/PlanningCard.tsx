import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CoverageRow } from '../coverage/CoverageRow';
import { Card } from '../shared/Card';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';

export function PlanningCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="calendar" tone="success" />}
        title={t('schedule.title')}
        subtitle={t('assets.planning.schedule')}
        trailingIcon="chevron-forward"
        onPress={() => navigation.navigate('Schedule')}
      />
      <ListRow
        leading={<IconTile icon="leaf" tone="pension" />}
        title={t('retirement.title')}
        subtitle={t('assets.planning.retirement')}
        trailingIcon="chevron-forward"
        onPress={() => navigation.navigate('Retirement')}
      />
      <CoverageRow />
    </Card>
  );
}
