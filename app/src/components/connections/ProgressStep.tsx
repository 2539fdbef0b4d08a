import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssetOverview } from '../../api/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sortByUrgency } from '../../lib/connections';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { HeaderCard } from '../shared/HeaderCard';
import { ProgressBar } from '../shared/ProgressBar';
import { Screen } from '../shared/Screen';
import { ProgressRow } from './ProgressRow';

interface ProgressStepProps {
  overview: AssetOverview;
  institutionCodes: string[];
}

export function ProgressStep({ overview, institutionCodes }: ProgressStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connections = overview.connections.filter(({ institutionCode }) => institutionCodes.includes(institutionCode));
  const institutionCount = institutionCodes.length;
  const linkedCount = connections.filter(({ state, isSyncing }) => state === 'active' && !isSyncing).length;
  const outcome = linkedCount === institutionCount ? 'complete' : 'incomplete';
  const phase = connections.some(({ isSyncing }) => isSyncing) ? 'running' : outcome;
  const title = t(`connections.progress.${phase}.title`);
  useAnnouncement(title);

  return (
    <Screen
      title={t('connections.link')}
      exitIcon="close"
      footer={
        <Button
          label={t('connections.seeAssets')}
          variant={phase === 'running' ? 'tonal' : 'filled'}
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Assets' }))}
        />
      }
    >
      <OfflineNotice />
      <HeaderCard>
        <AppText role="heading" variant="section" color="heading">
          {title}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {t(`connections.progress.${phase}.message`)}
        </AppText>
        <ProgressBar
          value={linkedCount}
          maxValue={institutionCount}
          caption={t('connections.progress.caption', { linkedCount, institutionCount })}
        />
      </HeaderCard>
      <Card>
        {sortByUrgency(connections).map((connection) => (
          <ProgressRow
            key={connection.id}
            connection={connection}
            assetCount={overview.items.filter(({ connectionId }) => connectionId === connection.id).length}
          />
        ))}
      </Card>
    </Screen>
  );
}
