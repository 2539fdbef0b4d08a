import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
  const fileCount = claim.documents.length;
  return (
    <Card>
      <DetailRow label={t('claims.fields.policy')} value={formatProductName(claim)} />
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
