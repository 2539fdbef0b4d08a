import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { type IconAppearance, IconTile } from './IconTile';

interface StatusViewProps extends IconAppearance {
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, error or success state, centered in the free space. */
export function StatusView({ icon, tone, title, message, children }: StatusViewProps): ReactNode {
  return (
    <View style={styles.status}>
      <IconTile icon={icon} tone={tone} size="large" />
      <AppText role="heading" variant="section" color="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary" color="onSurfaceVariant" align="center">
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 300,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.md },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg },
});
