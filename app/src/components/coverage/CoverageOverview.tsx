import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Coverage } from '../../api/types';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { SectionTitle } from '../shared/SectionTitle';
import { TwoColumns } from '../shared/TwoColumns';
import { CoverageHeaderCard } from './CoverageHeaderCard';
import { KindCard } from './KindCard';
import { PolicyAmountRow } from './PolicyAmountRow';

export function CoverageOverview({ coverage }: { coverage: Coverage }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const premiums = (
    <>
      <SectionTitle title={t('coverage.byPolicy')} />
      <Card>
        {coverage.policies.map((policy) => (
          <PolicyAmountRow key={policy.id} policy={policy} amountKrw={policy.monthlyPremiumKrw} />
        ))}
      </Card>
      <AppText variant="caption" color="caption" style={styles.footnote}>
        {t('coverage.footnote')}
      </AppText>
    </>
  );
  return (
    <TwoColumns
      aside={
        <>
          <SectionTitle title={t('coverage.byKind')} />
          {coverage.kinds.map((kindCoverage) => (
            <KindCard key={kindCoverage.kind} coverage={kindCoverage} />
          ))}
          {!isWide && premiums}
        </>
      }
    >
      <CoverageHeaderCard coverage={coverage} />
      {!coverage.hasLinkedInsurer && (
        <Card>
          <ListRow
            leading={<IconTile icon="link" tone="primary" />}
            title={t('coverage.link.title')}
            subtitle={t('coverage.link.message')}
            trailingIcon="chevron-forward"
            onPress={() => navigation.navigate('LinkInstitutions', { industry: 'insu' })}
          />
        </Card>
      )}
      {isWide && premiums}
    </TwoColumns>
  );
}

const styles = StyleSheet.create({
  footnote: { marginHorizontal: spacing.xs },
});
