import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

/** A titled card of rows, for the second column of a page. */
export function GuideCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Card>
      <AppText role="heading" variant="cardTitle" color="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.lg },
});
