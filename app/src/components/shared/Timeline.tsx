import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

export interface TimelineEntry {
  status: 'done' | 'attention' | 'failed' | 'upcoming';
  title: string;
  caption?: string;
  message?: string | null;
}

const MARKERS: Record<TimelineEntry['status'], { name: IconName; color: ColorName }> = {
  done: { name: 'checkmark-circle', color: 'primary' },
  attention: { name: 'alert-circle', color: 'warning' },
  failed: { name: 'close-circle', color: 'error' },
  upcoming: { name: 'ellipse-outline', color: 'caption' },
};

export function Timeline({ entries }: { entries: TimelineEntry[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <View role="list" style={styles.timeline}>
        {entries.map((entry, index) => (
          <TimelineRow key={index} entry={entry} nextEntry={entries[index + 1]} />
        ))}
      </View>
    </Card>
  );
}

function TimelineRow({ entry, nextEntry }: { entry: TimelineEntry; nextEntry?: TimelineEntry }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, title, caption, message } = entry;
  const isUpcoming = status === 'upcoming';
  const label = [title, isUpcoming && t('common.upcoming'), caption, message].filter(Boolean).join(', ');
  return (
    <View accessible role="listitem" aria-label={label} style={styles.row}>
      <View style={styles.track}>
        <Icon {...MARKERS[status]} size={24} />
        {nextEntry && <View style={[styles.line, nextEntry.status !== 'upcoming' && styles.reachedLine]} />}
      </View>
      <View style={styles.labels}>
        <AppText weight="semibold" color={isUpcoming ? 'caption' : 'onSurface'}>
          {title}
        </AppText>
        <AppText variant="caption" color="caption">
          {caption}
        </AppText>
        {message ? (
          <AppText variant="secondary" color="onSurfaceVariant" style={styles.message}>
            {message}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeline: { paddingTop: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  reachedLine: { backgroundColor: colors.primary },
  labels: { flex: 1, paddingBottom: spacing.lg },
  message: { marginTop: spacing.xs },
}));
