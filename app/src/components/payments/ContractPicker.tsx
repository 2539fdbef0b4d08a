import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contract, PaymentKind } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { getNextInstallment } from '../../lib/contracts';
import { getContractAppearance } from '../contracts/contractAppearance';
import { AppText } from '../shared/AppText';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { SheetPanel } from '../shared/Sheet';

interface ContractPickerProps {
  kind: PaymentKind;
  contracts: Contract[];
  onSelect: (contract: Contract) => void;
  onClose: () => void;
}

export function ContractPicker({ kind, contracts, onSelect, onClose }: ContractPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, formatDate, formatProductName } = useFormatters();
  return (
    <SheetPanel title={t('payments.chooseContract')} onClose={onClose}>
      {contracts.map((contract) => {
        const premium = kind === 'premium' ? getNextInstallment(contract) : null;
        return (
          <ListRow
            key={contract.id}
            leading={<IconTile {...getContractAppearance(contract)} />}
            title={formatProductName(contract)}
            subtitle={
              premium
                ? `${t('contracts.nextDue.insurance')} · ${formatDate(premium.dueDate, 'monthDay')}`
                : contract.contractNo
            }
            trailing={<AppText weight="semibold">{formatKrw(premium?.amountKrw ?? contract.balanceKrw)}</AppText>}
            onPress={() => onSelect(contract)}
          />
        );
      })}
    </SheetPanel>
  );
}
