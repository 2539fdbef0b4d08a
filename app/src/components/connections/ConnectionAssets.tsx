import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { CATEGORY_APPEARANCES } from '../assets/assetAppearance';
import { SettingsRow } from '../settings/SettingsRow';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';

export function ConnectionAssets({ assets }: { assets: Asset[] }): ReactNode {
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
            !asset.policy && <AppText weight="semibold">{formatKrw(asset.amountKrw)}</AppText>
          }
        />
      ))}
    </Card>
  );
}
