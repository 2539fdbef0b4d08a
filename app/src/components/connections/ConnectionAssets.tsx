import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset, AssetOverview } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { subtractKrw } from '../../lib/money';
import { CATEGORY_APPEARANCES } from '../assets/assetAppearance';
import { SettingsRow } from '../settings/SettingsRow';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';

interface ConnectionAssetsProps {
  assets: Asset[];
  categories: AssetOverview['categories'];
  isExpired: boolean;
}

export function ConnectionAssets({ assets, categories, isExpired }: ConnectionAssetsProps): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, selectTranslation } = useFormatters();
  if (assets.length === 0) {
    return null;
  }

  function getSubtitle({ policy, amountKrw, category }: Asset): string {
    if (policy) {
      return t('assets.row.coverageNotCounted');
    }
    return amountKrw === null ? t('assets.row.noRate') : t(`assets.categories.${category}`);
  }

  function formatSignedAmount(amountKrw: string, { category }: Asset): string {
    const isDebt = categories.some((total) => total.category === category && total.isDebt);
    return formatKrw(isDebt ? subtractKrw('0', amountKrw) : amountKrw);
  }

  return (
    <Card>
      {assets.map((asset) => (
        <SettingsRow
          key={asset.id}
          {...CATEGORY_APPEARANCES[asset.category]}
          title={selectTranslation(asset.name, asset.nameEn ?? asset.name)}
          subtitle={getSubtitle(asset)}
          trailing={
            asset.amountKrw !== null &&
            !asset.policy && (
              <AppText weight="semibold" color={isExpired ? 'caption' : 'onSurface'}>
                {formatSignedAmount(asset.amountKrw, asset)}
              </AppText>
            )
          }
        />
      ))}
    </Card>
  );
}
