import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiftHold } from '../../api/accountFreeze';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge } from '../shared/Badge';
import { Button } from '../shared/Button';
import { Screen } from '../shared/Screen';
import { StatusCard } from '../shared/StatusCard';
import { FreezeDetails } from './FreezeDetails';
import { LiftHoldBanner } from './LiftHoldBanner';

export function FrozenStatus({ frozenAt }: { frozenAt: string }): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const navigation = useNavigation();
  const { data: hold, isLoading } = useLiftHold();
  const holdEndsAt = hold?.holdEndsAt;
  useAnnouncement(t('accountFreeze.frozen.title'));

  return (
    <Screen
      title={t('accountFreeze.title')}
      aside={<FreezeDetails />}
      footer={
        <Button
          label={t('accountFreeze.lift.action')}
          variant="tonal"
          isBusy={isLoading}
          isDisabled={Boolean(holdEndsAt)}
          onPress={() => navigation.navigate('LiftFreeze')}
        />
      }
    >
      {holdEndsAt ? <LiftHoldBanner holdEndsAt={holdEndsAt} /> : null}
      <StatusCard
        badge={<Badge label={t('accountFreeze.frozen.badge')} tone="warning" />}
        caption={t('accountFreeze.frozen.since', { time: formatRecentTime(frozenAt) })}
        title={t('accountFreeze.frozen.title')}
        message={t('accountFreeze.frozen.message')}
      />
    </Screen>
  );
}
