import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../shared/Card';
import { StatusView } from '../shared/StatusView';

export function NoAssets(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <StatusView icon="pie-chart" tone="primary" title={t('assets.empty.title')} message={t('assets.empty.message')} />
    </Card>
  );
}
