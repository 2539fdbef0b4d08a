import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaymentAccounts } from '../../api/paymentAccounts';
import { OfflineBanner } from '../../components/connectivity/OfflineBanner';
import { AccountGuide } from '../../components/payment-accounts/AccountGuide';
import { BankAvatar } from '../../components/payment-accounts/BankAvatar';
import { NoAccounts } from '../../components/payment-accounts/NoAccounts';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { ListRow } from '../../components/shared/ListRow';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { Skeleton } from '../../components/shared/Skeleton';
import { WideCard } from '../../components/shared/WideCard';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { RootScreenProps } from '../../navigation/routes';
import { useIsOffline } from '../../state/connectionStore';

export function PaymentAccountsScreen({ navigation }: RootScreenProps<'PaymentAccounts'>): ReactNode {
  const { t } = useTranslation();
  const { formatAccount } = useFormatters();
  const query = usePaymentAccounts();
  const isOffline = useIsOffline();
  const isWide = useIsWideLayout();
  const hasAccounts = Boolean(query.data?.items.length);
  const addAccount = (): void => navigation.navigate('AddAccount');
  return (
    <Screen
      title={t('paymentAccounts.title')}
      aside={(isWide || hasAccounts) && <AccountGuide />}
      footer={hasAccounts && <Button label={t('paymentAccounts.add')} isDisabled={isOffline} onPress={addAccount} />}
    >
      {query.data && <OfflineBanner updatedAt={query.dataUpdatedAt} />}
      <QueryView query={query} skeleton={<Skeleton rowCounts={[2]} />}>
        {({ items }) =>
          hasAccounts ? (
            <Card>
              {items.map((account) => (
                <ListRow key={account.id} leading={<BankAvatar bank={account} />} title={formatAccount(account)} />
              ))}
            </Card>
          ) : (
            <WideCard>
              <NoAccounts onAddAccount={addAccount} />
            </WideCard>
          )
        }
      </QueryView>
    </Screen>
  );
}
