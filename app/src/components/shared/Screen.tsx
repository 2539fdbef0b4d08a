import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { contentColumn, pageColumn, spacing } from '../../theme/tokens';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { TwoColumns } from './TwoColumns';

interface ScreenProps extends ScreenFrameProps {
  /** Follows `children`. In the wide layout it is their second column, and makes the screen a page. */
  aside?: ReactNode;
  /** Stays at the bottom, above the keyboard. On a page it ends the first column. */
  footer?: ReactNode;
}

/** A stack screen with scrolling content and a footer, inside the safe area. */
export function Screen({
  aside,
  wideLayout = aside === undefined ? 'panel' : 'page',
  footer,
  children,
  ...frameProps
}: ScreenProps): ReactNode {
  const bottomInset = { paddingBottom: useSafeAreaInsets().bottom + spacing.md };
  const isPage = useIsWideLayout() && wideLayout === 'page';
  const content = (
    <>
      {children}
      {isPage && footer ? <View style={styles.pageFooter}>{footer}</View> : null}
    </>
  );
  return (
    <ScreenFrame {...frameProps} wideLayout={wideLayout}>
      <ScrollView
        // Lets a physical keyboard scroll content that has no control of its own.
        tabIndex={Platform.select({ web: 0 })}
        keyboardShouldPersistTaps="handled"
        refreshControl={frameProps.refreshControl}
        contentContainerStyle={[styles.content, !footer && bottomInset, isPage && styles.pageContent]}
      >
        {aside === undefined ? content : <TwoColumns aside={aside}>{content}</TwoColumns>}
      </ScrollView>
      {footer && !isPage ? <ScreenFooter>{footer}</ScreenFooter> : null}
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
  pageContent: { ...pageColumn, paddingBottom: spacing.xxxl },
  pageFooter: { gap: spacing.sm },
});
