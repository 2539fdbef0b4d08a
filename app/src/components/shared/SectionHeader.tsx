import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { SplitRow } from './SplitRow';

/** A section's title with the link to the rest of its content. */
export function SectionHeader({ title, link }: { title: string; link: ButtonProps }): ReactNode {
  return (
    <SplitRow style={styles.header}>
      <AppText role="heading" variant="section" color="heading">
        {title}
      </AppText>
      <Button {...link} variant="text" size="small" />
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: spacing.xs, marginBottom: -spacing.sm },
});
