import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentKind } from '../../api/types';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { SheetPanel } from '../shared/Sheet';

const TRADES = [
  { kind: 'buy', icon: 'trending-up' },
  { kind: 'redeem', icon: 'arrow-down-circle' },
] as const;

export function TradePicker({
  onSelect,
  onClose,
}: {
  onSelect: (kind: PaymentKind) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetPanel title={t('payments.trade.title')} onClose={onClose}>
      {TRADES.map(({ kind, icon }) => (
        <ListRow
          key={kind}
          leading={<IconTile icon={icon} tone="investment" />}
          title={t(`payments.title.${kind}`)}
          subtitle={t(`payments.trade.${kind}`)}
          trailingIcon="chevron-forward"
          onPress={() => onSelect(kind)}
        />
      ))}
    </SheetPanel>
  );
}
