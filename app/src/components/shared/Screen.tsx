import type { ReactNode } from 'react';
import { Platform, ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, spacing } from '../../theme/tokens';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ScreenProps extends ScreenFrameProps, Pick<ScrollViewProps, 'refreshControl'> {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** A stack screen with scrolling content and a footer, inside the safe area. */
export function Screen({ refreshControl, footer, children, ...frameProps }: ScreenProps): ReactNode {
  const bottomInset = { paddingBottom: useSafeAreaInsets().bottom + spacing.md };
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        // Lets a physical keyboard scroll content that has no control of its own.
        tabIndex={Platform.select({ web: 0 })}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, !footer && bottomInset]}
      >
        {children}
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
