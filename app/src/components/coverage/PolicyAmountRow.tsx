import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PolicyLabel } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { SplitRow } from '../shared/SplitRow';

interface PolicyAmountRowProps {
  policy: PolicyLabel;
  /** Null if the insurer reports none. */
  amountKrw: string | null;
}

export function PolicyAmountRow({ policy, amountKrw }: PolicyAmountRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, formatProductName, selectTranslation } = useFormatters();
  const { insurer } = policy;
  return (
    <SplitRow accessible style={styles.row}>
      <View style={styles.labels}>
        <AppText variant="secondary">{formatProductName(policy)}</AppText>
        <AppText variant="caption" color="caption">
          {insurer ? selectTranslation(insurer.name, insurer.nameEn) : t('coverage.ownInsurer')}
        </AppText>
      </View>
      {amountKrw === null ? (
        <AppText variant="secondary" color="caption">
          {t('coverage.unreported')}
        </AppText>
      ) : (
        <AppText variant="secondary" weight="semibold" color="onSurfaceVariant">
          {formatKrw(amountKrw)}
        </AppText>
      )}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  labels: { flexShrink: 1 },
});
