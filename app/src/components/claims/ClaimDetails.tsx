import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useContracts } from '../../api/contracts';
import type { Claim } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { DetailRow } from '../shared/DetailRow';

export function ClaimDetails({ claim }: { claim: Claim }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatProductName } = useFormatters();
  const { accidentDate, treatmentType, description } = claim;
  const contracts = useContracts().data?.items ?? [];
  const policies = [claim, ...contracts.filter(({ id }) => claim.additionalContractIds.includes(id))];
  const fileCount = claim.documents.length;
  return (
    <Card>
      {policies.map((policy, index) => (
        <DetailRow
          key={policy.id}
          label={
            policies.length > 1 ? t('claims.fields.numberedPolicy', { number: index + 1 }) : t('claims.fields.policy')
          }
          value={formatProductName(policy)}
        />
      ))}
      {accidentDate && <DetailRow label={t('claims.fields.accidentDate')} value={formatDate(accidentDate, 'full')} />}
      {treatmentType && (
        <DetailRow label={t('claims.fields.treatment')} value={t(`claims.treatments.${treatmentType}`)} />
      )}
      <DetailRow
        label={t('claims.fields.documents')}
        value={fileCount === 1 ? t('claims.oneFile') : t('claims.fileCount', { fileCount })}
      />
      <View accessible style={styles.description}>
        <AppText variant="secondary" color="onSurfaceVariant">
          {t('claims.fields.description')}
        </AppText>
        <AppText>{description}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  description: { gap: spacing.xs, paddingVertical: spacing.md },
});
