import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePendingTransactions } from '../../api/transactions';
import type { Contract } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useStartPayment } from '../../hooks/useStartPayment';
import { getContractGroup, getHeadlineAmountKrw, getNextInstallment } from '../../lib/contracts';
import { countDaysUntil } from '../../lib/dates';
import { useIsOffline } from '../../state/connectionStore';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { SplitRow } from '../shared/SplitRow';
import { Touchable } from '../shared/Touchable';
import { getContractAppearance } from './contractAppearance';
import { ContractStatusBadge } from './ContractStatusBadge';

export function ContractCard({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, formatProductName } = useFormatters();
  const navigation = useNavigation();
  const startPayment = useStartPayment();
  const isOffline = useIsOffline();
  const hasPendingTransaction = usePendingTransactions().some(({ contractId }) => contractId === contract.id);
  const productName = formatProductName(contract);
  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('ContractDetail', { contractId: contract.id })}
        style={styles.summary}
      >
        <ListRow
          leading={<IconTile {...getContractAppearance(contract)} />}
          title={productName}
          subtitle={contract.isRetained ? `${contract.contractNo}\n${t('deletion.keptUnderLaw')}` : contract.contractNo}
          trailing={<ContractStatusBadge status={contract.status} />}
        />
        <SplitRow>
          <AppText variant="secondary" color="onSurfaceVariant">
            {t(`contracts.headline.${getContractGroup(contract.type)}`)}
          </AppText>
          <AppText variant="section" color="amount">
            {formatKrw(getHeadlineAmountKrw(contract))}
          </AppText>
        </SplitRow>
      </Touchable>
      {contract.availableKinds.length > 0 && (
        <SplitRow style={styles.footer}>
          <FooterFigure contract={contract} />
          {hasPendingTransaction ? (
            <Badge label={t('contracts.transactionStates.pending')} tone="warning" />
          ) : (
            <View style={styles.actions}>
              {contract.availableKinds.map((kind) => (
                <Button
                  key={kind}
                  variant="tonal"
                  size="small"
                  label={t(`payments.action.${kind}`)}
                  accessibilityLabel={t('payments.actionOnContract', {
                    action: t(`payments.action.${kind}`),
                    productName,
                  })}
                  isDisabled={isOffline}
                  onPress={() => startPayment(contract, kind)}
                />
              ))}
            </View>
          )}
        </SplitRow>
      )}
    </Card>
  );
}

/** The next installment, or the principal of a contract that has none. */
function FooterFigure({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation();
  const { formatKrw, formatDate } = useFormatters();
  const installment = getNextInstallment(contract);
  const isOverdue = installment !== null && countDaysUntil(installment.dueDate) < 0;
  const dueLabel = isOverdue ? t('schedule.overdue') : t(`contracts.nextDue.${getContractGroup(contract.type)}`);
  return (
    <View accessible style={styles.figure}>
      <AppText variant="caption" color={isOverdue ? 'error' : 'caption'}>
        {installment ? `${dueLabel} · ${formatDate(installment.dueDate, 'monthDay')}` : t('contracts.paidIn')}
      </AppText>
      <AppText weight="semibold">{formatKrw(installment?.amountKrw ?? contract.principalKrw)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md, paddingBottom: spacing.lg },
  figure: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.sm },
});
