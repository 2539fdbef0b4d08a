import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExchangeRates } from '../../api/assets';
import { useCurrencyLabel } from '../../hooks/useCurrencyLabel';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { FieldFrame } from '../shared/FieldFrame';
import { Icon } from '../shared/Icon';
import { SplitRow } from '../shared/SplitRow';
import { Touchable } from '../shared/Touchable';
import { RateCaption } from './RateCaption';

/** Shows the selected currency and its rate. */
export function CurrencyButton({ currency, onPress }: { currency: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const getCurrencyLabel = useCurrencyLabel();
  const selectedRate = useExchangeRates().data?.items.find((rate) => rate.currency === currency);
  const label = t('assets.form.currency');
  return (
    <FieldFrame label={label}>
      <Touchable aria-label={`${label}, ${getCurrencyLabel(currency)}`} onPress={onPress} style={styles.field}>
        <AppText>{getCurrencyLabel(currency)}</AppText>
        <Icon name="chevron-down" color="caption" />
      </Touchable>
      {selectedRate && (
        <SplitRow style={styles.rate}>
          <RateCaption {...selectedRate} />
          {selectedRate.isStale && <Badge label={t('assets.row.staleRate')} tone="warning" />}
        </SplitRow>
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  rate: { marginHorizontal: spacing.xs },
}));
