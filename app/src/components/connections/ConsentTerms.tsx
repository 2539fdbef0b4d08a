import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { InstitutionList } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { listIndustries } from '../../lib/connections';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { IconTile } from '../shared/IconTile';

/** `selection.items` are the institutions that the consent covers. */
export function ConsentTerms({ selection }: { selection: InstitutionList }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, selectTranslation } = useFormatters();
  const isCompact = useIsCompactLayout();
  const { items, scope, consentUntil } = selection;

  const dataKinds = scope === 'deposits' ? [scope] : listIndustries(items);
  const terms = [
    {
      name: 'sources',
      icon: 'business',
      text: items.map((item) => selectTranslation(item.name, item.nameEn)).join(', '),
    },
    { name: 'data', icon: 'wallet', text: dataKinds.map((kind) => t(`connections.consent.data.${kind}`)).join('\n') },
    { name: 'purpose', icon: 'pie-chart', text: t('connections.consent.purpose') },
    {
      name: 'period',
      icon: 'calendar',
      text: t('connections.consent.period', { date: formatDate(consentUntil, 'full') }),
    },
    { name: 'withdrawal', icon: 'unlink', text: t('connections.consent.withdrawal') },
  ] as const;

  return (
    <Card>
      {terms.map(({ name, icon, text }) => (
        <View key={name} accessible style={styles.term}>
          {!isCompact && <IconTile icon={icon} tone="primary" />}
          <View style={styles.labels}>
            <AppText weight="semibold">{t(`connections.consent.terms.${name}`)}</AppText>
            <AppText variant="secondary" color="onSurfaceVariant">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  labels: { flex: 1 },
});
