import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createThemedStyles } from '../../theme/ThemeContext';
import { motion, radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { EnterTransition } from './EnterTransition';

const TOAST_DURATION_MS = 4000;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast was called outside ToastProvider');
});

export function useToast(): ShowToast {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  // An object, so that repeating a message restarts its timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast message={toast.message} />}
    </ToastContext>
  );
}

function Toast({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  // Clears the tab bar, and a footer button that large text has made taller.
  const bottom = insets.bottom + Math.max(sizes.tabBar, sizes.button * fontScale) + spacing.xxl;
  const marginLeft = useIsWideLayout() ? sizes.sidebarWidth : 0;
  useAnnouncement(message);
  return (
    <View role="status" style={[styles.container, { bottom, marginLeft }]}>
      <EnterTransition durationMs={motion.menuMs} offsetY={spacing.lg} style={styles.toast}>
        <AppText variant="secondary" weight="semibold" color="surface" align="center">
          {message}
        </AppText>
      </EnterTransition>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.onSurface,
  },
}));
