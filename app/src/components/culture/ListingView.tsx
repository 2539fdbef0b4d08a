import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CultureItem, CultureKind } from '../../api/types';
import { useCultureLabels } from '../../hooks/useCultureLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { getEventStatus, isEvent } from '../../lib/culture';
import { getToday } from '../../lib/dates';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Card } from '../shared/Card';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { SectionTitle } from '../shared/SectionTitle';
import { Overline } from './Overline';

const STATUS_TONES = {
  opens: 'primary',
  oneDay: 'primary',
  until: 'success',
  ongoing: 'success',
  ended: 'neutral',
} as const;

/** The detail of a book, an exhibition or a performance. */
export function ListingView({
  item,
  kind,
}: {
  item: CultureItem;
  kind: Exclude<CultureKind, 'literature'>;
}): ReactNode {
  const { t } = useTranslation();
  const { category, summary } = useCultureLabels(item);
  return (
    <>
      <View style={styles.heading}>
        <Overline label={category} color="primary" />
        <AppText role="heading" variant="question" color="heading" language={item.language}>
          {item.title}
        </AppText>
        {isEvent(item.kind) && summary !== null && (
          <View style={styles.status}>
            <Badge label={summary} tone={STATUS_TONES[getEventStatus(item, getToday()).name]} />
          </View>
        )}
      </View>
      <FactsCard item={item} />
      <SectionTitle title={t(`culture.detail.about.${kind}`)} />
      <AppText variant="article" color="onSurfaceVariant" language={item.language} style={styles.body}>
        {item.body}
      </AppText>
    </>
  );
}

function FactsCard({ item }: { item: CultureItem }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const startDate = item.startDate && formatDate(item.startDate, 'full');
  const endDate = item.endDate && formatDate(item.endDate, 'full');

  function formatPeriod(): string | null {
    if (startDate === null) {
      return endDate && t('culture.eventStatus.until', { date: endDate });
    }
    if (endDate === null) {
      return t('culture.detail.fromDate', { date: startDate });
    }
    return startDate === endDate ? startDate : `${startDate} – ${endDate}`;
  }

  const facts = [
    { name: 'author', icon: 'person', value: item.author },
    { name: 'venue', icon: 'location', value: item.venue },
    { name: 'dates', icon: 'calendar', value: isEvent(item.kind) ? formatPeriod() : null },
    { name: 'published', icon: 'calendar', value: isEvent(item.kind) ? null : startDate },
  ] as const;
  const rows = facts.flatMap(({ name, icon, value }) =>
    value === null ? (
      []
    ) : (
      <ListRow
        key={name}
        leading={<IconTile icon={icon} tone="primary" />}
        title={value}
        subtitle={t(`culture.detail.${name}`)}
      />
    ),
  );
  return rows.length > 0 && <Card>{rows}</Card>;
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, padding: spacing.xs, paddingTop: spacing.sm },
  status: { alignItems: 'flex-start', marginTop: spacing.xs },
  body: { marginHorizontal: spacing.xs },
});
