import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentAccount } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { DetailRow } from '../shared/DetailRow';

interface AccountRowProps {
  label: string;
  account: PaymentAccount;
  /** Adds the button that chooses another account. */
  onChange?: () => void;
}

export function AccountRow({ label, account, onChange }: AccountRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAccount } = useFormatters();
  const changeAction = onChange && {
    label: t('payments.confirm.change'),
    accessibilityLabel: t('payments.confirm.changeAccount'),
    onPress: onChange,
  };
  return <DetailRow label={label} value={formatAccount(account)} action={changeAction} />;
}
