import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Contract, PaymentKind } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { groupDigits } from '../../lib/money';
import { spacing } from '../../theme/tokens';
import { getContractAppearance } from '../contracts/contractAppearance';
import { AppText } from '../shared/AppText';
import { DisplayAmount } from '../shared/DisplayAmount';
import { IconTile } from '../shared/IconTile';

interface PaymentSummaryProps {
  contract: Contract;
  kind: PaymentKind;
  amountKrw: string;
}

export function PaymentSummary({ contract, kind, amountKrw }: PaymentSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatProductName } = useFormatters();
  return (
    <View style={styles.summary}>
      <IconTile {...getContractAppearance(contract)} size="medium" />
      <AppText variant="secondary" color="onSurfaceVariant" align="center" style={styles.caption}>
        {t('payments.confirm.summary', {
          productName: formatProductName(contract),
          kind: t(`contracts.transactionKinds.${kind}`),
        })}
      </AppText>
      <DisplayAmount groupedDigits={groupDigits(amountKrw)} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: spacing.lg },
  caption: { marginTop: spacing.lg },
});
