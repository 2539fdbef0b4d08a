import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCultureItems, useReloadCulture } from '../../api/culture';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useLanguage } from '../../hooks/useLanguage';
import { splitIntoRows } from '../../lib/grid';
import { Banner } from '../shared/Banner';
import { IconButton } from '../shared/IconButton';
import { SectionHeader } from '../shared/SectionHeader';
import { CultureGridRow, CultureGridSkeleton } from './CultureGrid';
import { NoCulture } from './NoCulture';

/** Fills whole rows at every column count. */
const FEED_ITEM_COUNT = 6;

/** The listings on Home, for guests and members. */
export function CultureFeed({ wideColumnCount }: { wideColumnCount: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const columnCount = useColumnCount(wideColumnCount);
  const reloadCulture = useReloadCulture();
  const listings = useCultureItems({ language, filter: 'except_literature' });
  const hasListings = listings.data?.length !== 0;
  const {
    data: items,
    isPending,
    isLoadingError,
  } = useCultureItems({ language, filter: hasListings ? 'except_literature' : 'literature' });

  if (items?.length === 0) {
    return <NoCulture />;
  }
  return (
    <>
      <SectionHeader
        title={t(hasListings ? 'culture.onNow' : 'culture.kinds.literature')}
        link={{
          label: t('culture.seeAll'),
          accessibilityLabel: `${t('culture.title')}, ${t('culture.seeAll')}`,
          onPress: () => navigation.navigate('Tabs', { screen: 'Culture', params: { filter: 'all' } }),
        }}
      />
      {isPending && <CultureGridSkeleton rowCount={1} columnCount={columnCount} />}
      {isLoadingError && (
        <Banner
          icon="alert-circle-outline"
          message={t('culture.feedFailed')}
          trailing={
            <IconButton
              icon="refresh"
              label={t('culture.reloadFeed')}
              // This banner already shows a failure.
              onPress={() => void reloadCulture().catch(() => undefined)}
            />
          }
        />
      )}
      {splitIntoRows(items?.slice(0, FEED_ITEM_COUNT) ?? [], columnCount).map((row) => (
        <CultureGridRow key={row.id} items={row.items} columnCount={columnCount} />
      ))}
    </>
  );
}
