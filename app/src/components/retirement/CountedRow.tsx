import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset, RetirementOverview } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../shared/AppText';
import { DetailRow } from '../shared/DetailRow';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { Sheet } from '../shared/Sheet';

/** The total of the pensions and investments, which opens their list. */
export function CountedRow({ overview }: { overview: RetirementOverview }): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const amount = formatKrw(overview.countedKrw);
  return (
    <>
      <ListRow
        leading={<IconTile icon="layers" tone="investment" />}
        title={t('retirement.counted.title')}
        subtitle={t('retirement.counted.summary', { amount })}
        trailingIcon="chevron-forward"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('retirement.counted.title')} onClose={() => setIsSheetOpen(false)}>
          <AppText variant="secondary" color="onSurfaceVariant">
            {t('retirement.counted.scope')}
          </AppText>
          <DetailRow label={t('retirement.counted.total')} value={amount} />
          {overview.countedItems.map((item) => (
            <CountedItem key={item.id} item={item} />
          ))}
        </Sheet>
      )}
    </>
  );
}

function CountedItem({ item: { category, name, nameEn, amountKrw } }: { item: Asset }): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, selectTranslation } = useFormatters();
  const kind = category === 'pension' ? 'pension' : 'investment';
  return (
    <ListRow
      leading={<IconTile icon={kind === 'pension' ? 'leaf' : 'trending-up'} tone={kind} />}
      title={selectTranslation(name, nameEn ?? name)}
      subtitle={t(`retirement.counted.${amountKrw === null ? 'noRate' : kind}`)}
      trailing={amountKrw !== null && <AppText weight="semibold">{formatKrw(amountKrw)}</AppText>}
    />
  );
}
