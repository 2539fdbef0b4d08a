import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBanks } from '../../api/paymentAccounts';
import type { Bank } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../shared/Card';
import { ListRow } from '../shared/ListRow';
import { QueryView } from '../shared/QueryView';
import { Skeleton } from '../shared/Skeleton';
import { type StepHeader, StepScreen } from '../shared/StepScreen';
import { BankAvatar } from './BankAvatar';

export function BankStep({ header, onSelect }: { header: StepHeader; onSelect: (bank: Bank) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatBankName } = useFormatters();
  const banksQuery = useBanks();
  return (
    <StepScreen
      header={header}
      question={t('paymentAccounts.bank.question')}
      description={t('paymentAccounts.bank.description')}
    >
      <QueryView query={banksQuery} skeleton={<Skeleton rowCounts={[5]} />}>
        {({ items }) => (
          <Card>
            {items.map((bank) => (
              <ListRow
                key={bank.bankCode}
                leading={<BankAvatar bank={bank} />}
                title={formatBankName(bank)}
                trailingIcon="chevron-forward"
                onPress={() => onSelect(bank)}
              />
            ))}
          </Card>
        )}
      </QueryView>
    </StepScreen>
  );
}
