import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { HeaderCard } from './HeaderCard';

interface StatusCardProps {
  badge: ReactNode;
  /** Shown above the title. */
  caption?: string | null;
  title: string;
  message: string;
  /** Shown between the title and the message. */
  children?: ReactNode;
}

/** Leads the status screen of a request that a reviewer decides. */
export function StatusCard({ badge, caption, title, message, children }: StatusCardProps): ReactNode {
  return (
    <HeaderCard>
      <View style={styles.badge}>{badge}</View>
      {caption ? (
        <AppText variant="caption" color="onSurfaceVariant">
          {caption}
        </AppText>
      ) : null}
      <AppText role="heading" variant="section" color="heading">
        {title}
      </AppText>
      {children}
      <AppText variant="secondary" color="onSurfaceVariant">
        {message}
      </AppText>
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', maxWidth: '100%', marginBottom: spacing.sm },
});
