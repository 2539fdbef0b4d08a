import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePaymentAccounts } from '../../api/paymentAccounts';
import type { AccountSelection } from '../../hooks/useAccountSelection';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../state/connectionStore';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { BankAvatar } from './BankAvatar';
import { NoAccounts } from './NoAccounts';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { ChoiceRow } from '../shared/ChoiceRow';
import { QueryView } from '../shared/QueryView';
import { Skeleton } from '../shared/Skeleton';
import { type StepHeader, StepScreen } from '../shared/StepScreen';
import { SubmitButton } from '../shared/SubmitButton';

interface AccountChoiceStepProps {
  header: StepHeader;
  question: string;
  description: string;
  submitLabel: string;
  selection: AccountSelection;
  onSubmit: (paymentAccountId: string) => Promise<void>;
}

export function AccountChoiceStep({
  submitLabel,
  selection,
  onSubmit,
  ...stepProps
}: AccountChoiceStepProps): ReactNode {
  const query = usePaymentAccounts();
  const isOffline = useIsOffline();
  const { selectedAccount } = selection;
  return (
    <StepScreen
      {...stepProps}
      footer={
        selectedAccount && (
          <SubmitButton label={submitLabel} isDisabled={isOffline} onSubmit={() => onSubmit(selectedAccount.id)} />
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
            <ChoiceRow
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
