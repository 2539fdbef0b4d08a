import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KindCoverage } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Banner } from '../shared/Banner';
import { Card } from '../shared/Card';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { getKindAppearance } from './coverageAppearance';
import { PolicyAmountRow } from './PolicyAmountRow';

export function KindCard({ coverage }: { coverage: KindCoverage }): ReactNode {
  const { t } = useTranslation();
  const { kind, isOverlapping, policies } = coverage;
  return (
    <Card>
      <ListRow
        leading={<IconTile {...getKindAppearance(coverage)} />}
        title={t(`coverage.kinds.${kind}.name`)}
        subtitle={t(`coverage.kinds.${kind}.description`)}
        trailing={<KindTotal coverage={coverage} />}
      />
      {policies.length > 0 && (
        <View style={styles.policies}>
          {policies.map((policy) => (
            <PolicyAmountRow key={policy.id} policy={policy} amountKrw={policy.coverageKrw} />
          ))}
          {isOverlapping && (
            <View style={styles.overlap}>
              <Banner
                icon="copy"
                tone="warning"
                title={t('coverage.overlap.title', { policyCount: policies.length })}
                message={t('coverage.overlap.message')}
              />
            </View>
          )}
        </View>
      )}
    </Card>
  );
}

function KindTotal({ coverage: { totalKrw, policies } }: { coverage: KindCoverage }): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  if (policies.length === 0) {
    return <Badge label={t('coverage.noCoverage')} tone="neutral" />;
  }
  if (totalKrw === null) {
    return <Badge label={t('coverage.statuses.covered')} tone="success" />;
  }
  return (
    <AppText variant="cardTitle" color="amount">
      {formatKrw(totalKrw)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  policies: { paddingVertical: spacing.xs },
  overlap: { marginTop: spacing.xs, marginBottom: spacing.md },
});
