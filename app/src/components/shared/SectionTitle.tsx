import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="section" color="heading" style={styles.title}>
      {title}
    </AppText>
  );
}

/** The smaller heading above a group of settings. */
export function GroupTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText
      role="heading"
      variant="caption"
      weight="semibold"
      color="caption"
      style={[styles.title, styles.groupTitle]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md, marginHorizontal: spacing.xs },
  groupTitle: { marginBottom: -spacing.xs, textTransform: 'uppercase', letterSpacing: 0.4 },
});
