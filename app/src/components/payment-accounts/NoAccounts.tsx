import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../state/connectionStore';
import { Button } from '../shared/Button';
import { StatusView } from '../shared/StatusView';

export function NoAccounts({ onAddAccount }: { onAddAccount: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <StatusView
      icon="wallet"
      tone="primary"
      title={t('paymentAccounts.empty.title')}
      message={t('paymentAccounts.empty.message')}
    >
      <Button label={t('paymentAccounts.add')} isDisabled={isOffline} onPress={onAddAccount} />
    </StatusView>
  );
}
