import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Contract } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { listContractTotals } from '../../lib/contracts';
import { groupDigits } from '../../lib/money';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { NoContracts } from '../contracts/NoContracts';
import { AppText } from '../shared/AppText';
import { DisplayAmount } from '../shared/DisplayAmount';
import { HeaderCard } from '../shared/HeaderCard';
import { SplitRow } from '../shared/SplitRow';

export function ContractTotalsCard({ contracts }: { contracts: Contract[] }): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const styles = useStyles();
  if (contracts.length === 0) {
    return (
      <HeaderCard>
        <NoContracts icon="documents" tone="primary" message={t('home.emptyMessage')} />
      </HeaderCard>
    );
  }

  const [mainTotal, ...otherTotals] = listContractTotals(contracts);
  if (!mainTotal) {
    return null;
  }
  return (
    <HeaderCard>
      <AppText variant="secondary" weight="semibold" color="onSurfaceVariant">
        {t(`home.totals.${mainTotal.name}`)}
      </AppText>
      <DisplayAmount groupedDigits={groupDigits(mainTotal.amountKrw)} />
      {otherTotals.length > 0 && (
        <SplitRow style={styles.otherTotals}>
          {otherTotals.map(({ name, amountKrw }) => (
            <View key={name} accessible style={styles.total}>
              <AppText variant="caption" color="caption">
                {t(`home.totals.${name}`)}
              </AppText>
              <AppText variant="cardTitle">{formatKrw(amountKrw)}</AppText>
            </View>
          ))}
        </SplitRow>
      )}
    </HeaderCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  otherTotals: {
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.headerCardBorder,
  },
  total: { flexGrow: 1, flexShrink: 1 },
}));
