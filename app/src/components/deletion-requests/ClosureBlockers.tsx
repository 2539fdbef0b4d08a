import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingTransactions } from '../../api/transactions';
import type { DeletionRequestList } from '../../api/types';
import { SettingsRow } from '../settings/SettingsRow';
import { Card } from '../shared/Card';
import { GroupTitle } from '../shared/SectionTitle';

type ClosureBlocker = DeletionRequestList['closureBlockers'][number];

const BLOCKER_ICONS = { pending_transaction: 'time', open_claim: 'medkit', open_irp_application: 'leaf' } as const;

export function ClosureBlockers({ blockers }: { blockers: ClosureBlocker[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [transaction] = usePendingTransactions();
  if (blockers.length === 0) {
    return null;
  }

  const openScreen: Record<ClosureBlocker, (() => void) | undefined> = {
    pending_transaction: transaction && (() => navigation.navigate('Transaction', { transactionId: transaction.id })),
    open_claim: () => navigation.navigate('Claims'),
    open_irp_application: () => navigation.navigate('Irp'),
  };
  return (
    <>
      <GroupTitle title={t('deletion.blockersTitle')} />
      <Card>
        {blockers.map((blocker) => (
          <SettingsRow
            key={blocker}
            icon={BLOCKER_ICONS[blocker]}
            tone="warning"
            title={t(`deletion.blockers.${blocker}`)}
            onPress={openScreen[blocker]}
          />
        ))}
      </Card>
    </>
  );
}
