import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePaymentAccounts } from '../../api/paymentAccounts';
import type { AccountSelection } from '../../hooks/useAccountSelection';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../state/connectionStore';
import { OfflineNotice } from '../connection/OfflineNotice';
import { BankAvatar } from '../payment-accounts/BankAvatar';
import { NoAccounts } from '../payment-accounts/NoAccounts';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { QueryView } from '../shared/QueryView';
import { RadioRow } from '../shared/RadioRow';
import { Skeleton } from '../shared/Skeleton';
import { type StepHeader, StepScreen } from '../shared/StepScreen';
import { SubmitButton } from '../shared/SubmitButton';

interface LinkedAccountStepProps {
  header: StepHeader;
  selection: AccountSelection;
  onSubmit: (paymentAccountId: string) => Promise<void>;
}

export function LinkedAccountStep({ header, selection, onSubmit }: LinkedAccountStepProps): ReactNode {
  const { t } = useTranslation();
  const query = usePaymentAccounts();
  const isOffline = useIsOffline();
  const { selectedAccount } = selection;
  return (
    <StepScreen
      header={header}
      question={t('irp.account.question')}
      description={t('irp.account.description')}
      footer={
        selectedAccount && (
          <SubmitButton label={t('common.next')} isDisabled={isOffline} onSubmit={() => onSubmit(selectedAccount.id)} />
        )
      }
    >
      <OfflineNotice />
      <QueryView query={query} skeleton={<Skeleton rowCounts={[2]} />}>
        {() =>
          selectedAccount ? (
            <AccountOptions selection={selection} />
          ) : (
            <NoAccounts onAddAccount={selection.addAccount} />
          )
        }
      </QueryView>
    </StepScreen>
  );
}

function AccountOptions({ selection }: { selection: AccountSelection }): ReactNode {
  const { t } = useTranslation();
  const { formatAccount } = useFormatters();
  return (
    <>
      <View role="radiogroup" aria-label={t('irp.fields.account')}>
        <Card>
          {selection.accounts.map((account) => (
            <RadioRow
              key={account.id}
              leading={<BankAvatar bank={account} />}
              title={formatAccount(account)}
              isSelected={account.id === selection.selectedAccount?.id}
              onPress={() => selection.selectAccount(account.id)}
            />
          ))}
        </Card>
      </View>
      <Button icon="add" label={t('paymentAccounts.add')} variant="text" size="small" onPress={selection.addAccount} />
    </>
  );
}
