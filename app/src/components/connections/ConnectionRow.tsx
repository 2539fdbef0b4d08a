import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useNow } from '../../hooks/useNow';
import { type ConnectionStatus, getConnectionStatus, type ValuedConnection } from '../../lib/connections';
import { countMinutesBetween, getSeoulDate } from '../../lib/dates';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { ListRow } from '../shared/ListRow';
import { ConnectionAction } from './ConnectionAction';
import { ConnectionAvatar } from './ConnectionAvatar';

const CLOCK_INTERVAL_MS = 30_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1440;

const STATUS_COLORS: Record<ConnectionStatus, ColorName> = {
  expired: 'caption',
  syncing: 'primary',
  failed: 'error',
  ending: 'warning',
  current: 'caption',
};

export function ConnectionRow({ connection }: { connection: ValuedConnection }): ReactNode {
  const { formatKrw, formatInstitutionName } = useFormatters();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const statusText = useStatusText(connection);
  const status = getConnectionStatus(connection);
  const textColor = status === 'expired' ? 'caption' : 'onSurface';

  const rowProps = {
    leading: <ConnectionAvatar connection={connection} />,
    title: formatInstitutionName(connection),
    titleColor: textColor,
    subtitle: statusText,
    subtitleColor: STATUS_COLORS[status],
    onPress: () => navigation.navigate('Connection', { connectionId: connection.id }),
  } as const;
  const amount = connection.lastSyncAt !== null && (
    <AppText weight="semibold" color={textColor}>
      {formatKrw(connection.netKrw)}
    </AppText>
  );

  if (status === 'current' || status === 'syncing') {
    return <ListRow {...rowProps} trailing={amount} />;
  }
  // The action is a sibling of the row, because a screen reader cannot reach a button inside a button.
  if (isCompact) {
    return (
      <View>
        <ListRow {...rowProps} trailing={amount} />
        <ConnectionAction connection={connection} variant="tonal" style={styles.stackedAction} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow {...rowProps} />
      </View>
      <View style={styles.trailing}>
        {amount}
        <ConnectionAction connection={connection} variant="text" style={styles.action} />
      </View>
    </View>
  );
}

function useStatusText(connection: ValuedConnection): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useNow(CLOCK_INTERVAL_MS);
  const status = getConnectionStatus(connection);
  if (status !== 'current') {
    return t(`connections.summaries.${status}`, { date: formatDate(connection.consentUntil, 'monthDay') });
  }

  const lastSyncAt = connection.lastSyncAt ?? now;
  const minutes = countMinutesBetween(lastSyncAt, now);
  if (minutes < 1) {
    return t('connections.updated.now');
  }
  if (minutes < MINUTES_PER_HOUR) {
    return t('connections.updated.minutes', { minutes });
  }
  if (minutes < MINUTES_PER_DAY) {
    return t('connections.updated.hours', { hours: Math.floor(minutes / MINUTES_PER_HOUR) });
  }
  return t('connections.updated.date', { date: formatDate(getSeoulDate(lastSyncAt), 'monthDay') });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  trailing: { alignItems: 'flex-end' },
  action: { justifyContent: 'flex-end', marginVertical: -spacing.md },
  stackedAction: { marginBottom: spacing.md },
});
