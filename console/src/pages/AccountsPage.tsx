import { Button } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAddOutline } from 'react-icons/io5';
import { useAccounts } from '../api/accounts';
import { AccountTable } from '../components/accounts/AccountTable';
import { CreateAccountDialog } from '../components/accounts/CreateAccountDialog';
import { ErrorAlert } from '../components/shared/ErrorAlert';
import { ErrorState } from '../components/shared/ErrorState';
import { SkeletonList } from '../components/shared/SkeletonList';
import { TablePage } from '../components/shared/TablePage';

export function AccountsPage(): ReactElement {
  const { t } = useTranslation();
  const { data: accounts, error, refetch } = useAccounts();
  const [isAdding, setIsAdding] = useState(false);

  function renderAccounts(): ReactElement {
    if (!accounts) {
      return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList rowCount={6} rowHeight={44} />;
    }
    return (
      <>
        <ErrorAlert error={error} />
        <AccountTable accounts={accounts} />
      </>
    );
  }

  return (
    <TablePage
      title={t('accounts.title')}
      description={t('accounts.description')}
      action={
        <Button leftSection={<IoAddOutline size={20} aria-hidden />} onClick={() => setIsAdding(true)}>
          {t('accounts.add')}
        </Button>
      }
    >
      {renderAccounts()}
      {isAdding && <CreateAccountDialog onClose={() => setIsAdding(false)} />}
    </TablePage>
  );
}
