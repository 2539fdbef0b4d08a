import type { ReactNode } from 'react';
import type { Bank } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { Avatar } from '../shared/Avatar';

export function BankAvatar({ bank }: { bank: Bank }): ReactNode {
  const { formatBankName } = useFormatters();
  return <Avatar name={formatBankName(bank)} code={bank.bankCode} />;
}
