import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { SplitRow } from './SplitRow';

export interface FieldFrameProps {
  label: string;
  /** Shown opposite the label, such as a countdown. */
  hint?: string;
  errorMessage?: string;
}

/** The label above a form control and the error below it. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      <SplitRow style={styles.caption}>
        <AppText variant="secondary" weight="semibold" color="onSurfaceVariant">
          {label}
        </AppText>
        <AppText variant="secondary" color="primary" style={styles.hint}>
          {hint}
        </AppText>
      </SplitRow>
      {children}
      {errorMessage !== undefined && (
        <View style={styles.caption}>
          <ErrorText message={errorMessage} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  caption: { marginHorizontal: spacing.xs },
  hint: { fontVariant: ['tabular-nums'] },
});
