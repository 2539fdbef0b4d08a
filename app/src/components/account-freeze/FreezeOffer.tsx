import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFreezeApi } from '../../api/accountFreeze';
import { Badge } from '../shared/Badge';
import { Button } from '../shared/Button';
import { ConfirmActionDialog } from '../shared/ConfirmActionDialog';
import { Screen } from '../shared/Screen';
import { StatusCard } from '../shared/StatusCard';
import { FreezeDetails } from './FreezeDetails';

export function FreezeOffer(): ReactNode {
  const { t } = useTranslation();
  const { freezeAccount } = useFreezeApi();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      title={t('accountFreeze.title')}
      aside={<FreezeDetails />}
      footer={
        <Button label={t('accountFreeze.offer.action')} icon="lock-closed" onPress={() => setIsConfirming(true)} />
      }
    >
      <StatusCard
        badge={<Badge label={t('accountFreeze.offer.badge')} tone="primary" />}
        title={t('accountFreeze.offer.title')}
        message={t('accountFreeze.offer.message')}
      />
      {isConfirming && (
        <ConfirmActionDialog
          title={t('accountFreeze.confirm.title')}
          message={t('accountFreeze.confirm.message')}
          actionLabel={t('accountFreeze.confirm.action')}
          onConfirm={freezeAccount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
