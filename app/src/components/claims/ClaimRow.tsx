import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ClaimSummary } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { SplitRow } from '../shared/SplitRow';
import { Touchable } from '../shared/Touchable';
import { ClaimStateBadge } from './ClaimStateBadge';

export function ClaimRow({ claim }: { claim: ClaimSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatKrw, formatProductName } = useFormatters();
  const navigation = useNavigation();
  const { id, state, claimNo, accidentDate, paidAmountKrw } = claim;
  const productName = formatProductName(claim);
  const otherCount = claim.additionalContractIds.length;
  return (
    <Touchable
      onPress={() => navigation.navigate(state === 'draft' ? 'EditClaim' : 'Claim', { claimId: id })}
      style={styles.row}
    >
      <View style={styles.body}>
        <SplitRow style={styles.status}>
          <ClaimStateBadge claim={claim} />
          <AppText variant="caption" color="caption">
            {claimNo}
          </AppText>
        </SplitRow>
        <SplitRow>
          <AppText variant="cardTitle">
            {otherCount > 0 ? t('claims.policyAndOthers', { productName, otherCount }) : productName}
          </AppText>
          {paidAmountKrw !== null && (
            <AppText weight="semibold" color="success">{`+${formatKrw(paidAmountKrw)}`}</AppText>
          )}
        </SplitRow>
        <AppText variant="caption" color="caption">
          {accidentDate
            ? t('claims.accidentOn', { date: formatDate(accidentDate, 'full') })
            : t('claims.noAccidentDate')}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="caption" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  body: { flex: 1, gap: spacing.xxs },
  status: { marginBottom: spacing.xs },
});
