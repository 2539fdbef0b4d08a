import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Asset, Connection } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useIsOffline } from '../../state/connectionStore';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { CardCell } from '../shared/CardCell';
import { IconTile } from '../shared/IconTile';
import { SplitRow } from '../shared/SplitRow';
import { Touchable } from '../shared/Touchable';
import { CATEGORY_APPEARANCES } from './assetAppearance';
import { RateCaption } from './RateCaption';

interface AssetSource {
  asset: Asset;
  connection: Connection | undefined;
}

interface AssetDetailsProps extends AssetSource {
  /** Replaces the name of the source on a screen whose assets all have the same one. */
  sourceLabel?: string;
}

interface AssetRowProps extends AssetDetailsProps {
  isFirst: boolean;
  isLast: boolean;
  onPress?: (asset: Asset) => void;
}

export const AssetRow = memo(function AssetRow({
  asset,
  connection,
  sourceLabel,
  isFirst,
  isLast,
  onPress,
}: AssetRowProps) {
  const { formatKrw, selectTranslation } = useFormatters();
  const isCompact = useIsCompactLayout();
  const isOffline = useIsOffline();
  const isExpired = connection?.state === 'expired';
  const { icon, tone } = CATEGORY_APPEARANCES[asset.category];
  const textColor = isExpired ? 'caption' : 'onSurface';
  const content = (
    <View style={styles.row}>
      {!isCompact && <IconTile icon={icon} tone={isExpired ? 'neutral' : tone} />}
      <View style={styles.body}>
        <SplitRow style={styles.headline}>
          <AppText weight="semibold" color={textColor} style={isCompact ? styles.fullWidthName : styles.name}>
            {selectTranslation(asset.name, asset.nameEn ?? asset.name)}
          </AppText>
          {asset.amountKrw !== null && !asset.policy && (
            <AppText weight="semibold" color={textColor}>
              {formatKrw(asset.amountKrw)}
            </AppText>
          )}
        </SplitRow>
        <AssetDetails asset={asset} connection={connection} sourceLabel={sourceLabel} />
        <AssetBadges asset={asset} connection={connection} />
      </View>
    </View>
  );
  return (
    <CardCell isFirst={isFirst} isLast={isLast}>
      {onPress ? (
        <Touchable disabled={asset.manual && isOffline} onPress={() => onPress(asset)}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </CardCell>
  );
});

function AssetDetails({ asset, connection, sourceLabel }: AssetDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, formatForeignAmount, formatDate, formatInstitutionName } = useFormatters();
  const { currency, rate, policy, dueDate } = asset;

  function getSourceLabel(): string {
    if (connection) {
      return formatInstitutionName(connection);
    }
    if (asset.manual) {
      return t('assets.row.manual');
    }
    return asset.category === 'insurance' ? t('assets.row.surrenderValue') : t('assets.row.contract');
  }

  const details = [
    sourceLabel ?? getSourceLabel(),
    currency !== 'KRW' && formatForeignAmount(asset.amount, currency),
    policy?.coverageKrw && t('assets.row.coverage', { amount: formatKrw(policy.coverageKrw) }),
    dueDate && t('assets.row.dueDate', { date: formatDate(dueDate, 'monthDay') }),
  ];
  return (
    <>
      <AppText variant="caption" color="caption">
        {details.filter(Boolean).join(' · ')}
      </AppText>
      {rate && <RateCaption {...rate} />}
    </>
  );
}

function AssetBadges({ asset, connection }: AssetSource): ReactNode {
  const { t } = useTranslation();
  const badges = [
    connection?.state === 'expired' && <Badge key="expired" label={t('assets.row.expired')} tone="neutral" />,
    asset.policy && <Badge key="policy" label={t('assets.row.coverageNotCounted')} tone="neutral" />,
    asset.amountKrw === null && <Badge key="noRate" label={t('assets.row.noRate')} tone="warning" />,
    asset.rate?.isStale && <Badge key="staleRate" label={t('assets.row.staleRate')} tone="warning" />,
  ].filter(Boolean);
  return badges.length > 0 && <View style={styles.badges}>{badges}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: spacing.md },
  body: { flex: 1 },
  headline: { alignItems: 'flex-start', rowGap: 0 },
  name: { flex: 1 },
  fullWidthName: { width: '100%' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
