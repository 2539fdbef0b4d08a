import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { SplitRow } from './SplitRow';

interface DetailRowProps {
  label: string;
  value: string;
  action?: ButtonProps;
}

export function DetailRow({ label, value, action }: DetailRowProps): ReactNode {
  return (
    <SplitRow accessible={!action} style={styles.row}>
      <AppText variant="secondary" color="onSurfaceVariant">
        {label}
      </AppText>
      <View style={styles.value}>
        <AppText weight="semibold">{value}</AppText>
        {action && <Button {...action} variant="text" size="small" style={styles.action} />}
      </View>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  action: { marginVertical: -spacing.md },
});
