import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Asset, AssetOverview, Connection } from '../../api/types';
import { subtractKrw } from '../../lib/money';
import { AssetRow } from '../assets/AssetRow';
import { Card } from '../shared/Card';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';

interface ConnectionAssetsProps {
  assets: Asset[];
  categories: AssetOverview['categories'];
  connection: Connection;
}

/** Assets and debts share one card here, so a debt has a minus sign. */
export function ConnectionAssets({ assets, categories, connection }: ConnectionAssetsProps): ReactNode {
  const { t } = useTranslation();

  function applySign(asset: Asset): Asset {
    const isDebt = categories.some((total) => total.category === asset.category && total.isDebt);
    return isDebt && asset.amountKrw !== null ? { ...asset, amountKrw: subtractKrw('0', asset.amountKrw) } : asset;
  }

  if (assets.length === 0) {
    return (
      <Card>
        <ListRow
          leading={<IconTile icon="wallet" tone="neutral" />}
          title={t('connections.nothingFound')}
          subtitle={t('connections.detail.noAssetsHint')}
        />
      </Card>
    );
  }
  return (
    <View>
      {assets.map((asset, index) => (
        <AssetRow
          key={asset.id}
          asset={applySign(asset)}
          connection={connection}
          sourceLabel={t(`assets.categories.${asset.category}`)}
          isFirst={index === 0}
          isLast={index === assets.length - 1}
        />
      ))}
    </View>
  );
}
