import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountSelection } from '../../hooks/useAccountSelection';
import { useFormatters } from '../../hooks/useFormatters';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { OptionSheet } from '../shared/OptionSheet';
import { BankAvatar } from './BankAvatar';

export function AccountSheet({ selection, onClose }: { selection: AccountSelection; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatAccount } = useFormatters();

  function addAccount(): void {
    onClose();
    selection.addAccount();
  }

  return (
    <OptionSheet
      title={t('paymentAccounts.choose')}
      options={selection.accounts.map((account) => ({
        value: account.id,
        label: formatAccount(account),
        leading: <BankAvatar bank={account} />,
      }))}
      selectedValue={selection.selectedAccount?.id ?? ''}
      onSelect={selection.selectAccount}
      onClose={onClose}
    >
      <ListRow
        leading={<IconTile icon="add" tone="neutral" />}
        isLeadingEssential
        title={t('paymentAccounts.add')}
        onPress={addAccount}
      />
    </OptionSheet>
  );
}
