import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Asset, AssetOverview, Connection } from '../../api/types';
import { subtractKrw } from '../../lib/money';
import { AssetRow } from '../assets/AssetRow';

interface ConnectionAssetsProps {
  assets: Asset[];
  categories: AssetOverview['categories'];
  connection: Connection;
}

/** Assets and debts share one card here, so a debt has a minus sign. */
export function ConnectionAssets({ assets, categories, connection }: ConnectionAssetsProps): ReactNode {
  function applySign(asset: Asset): Asset {
    const isDebt = categories.some((total) => total.category === asset.category && total.isDebt);
    return isDebt && asset.amountKrw !== null ? { ...asset, amountKrw: subtractKrw('0', asset.amountKrw) } : asset;
  }

  return (
    assets.length > 0 && (
      <View>
        {assets.map((asset, index) => (
          <AssetRow
            key={asset.id}
            asset={applySign(asset)}
            connection={connection}
            isFirst={index === 0}
            isLast={index === assets.length - 1}
          />
        ))}
      </View>
    )
  );
}
