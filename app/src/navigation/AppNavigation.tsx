import {
  DarkTheme,
  DefaultTheme,
  getActionFromState,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeletionPolling } from '../api/deletionRequests';
import { IdleDialogs } from '../components/auth/IdleDialogs';
import { BrowserIntegration } from '../components/browser/BrowserIntegration';
import { useConnectionRecovery } from '../hooks/useConnectionRecovery';
import { useDailyLiteratureRefill } from '../hooks/useDailyLiteratureRefill';
import { useDueReminderSync } from '../hooks/useDueReminderSync';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { useRuntime } from '../runtime/RuntimeContext';
import { useAuthState } from '../state/authStore';
import { useTheme } from '../theme/ThemeContext';
import { linking } from './linking';
import { Sidebar } from './Sidebar';
import { StackNavigator } from './StackNavigator';
import { usePageTitle } from './usePageTitle';

/** React skips an unchanged element, so the state of `AppNavigation` does not render the screens again. */
const STACK_NAVIGATOR = <StackNavigator />;

export function AppNavigation(): ReactNode {
  const { scheme, colors } = useTheme();
  const { hasSessionExpired, isAccountClosed } = useAuthState();
  const { crashReporter, notifications } = useRuntime().services;
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const isWide = useIsWideLayout();
  usePageTitle(navigationRef);
  useConnectionRecovery();
  useDeletionPolling();
  useDailyLiteratureRefill();
  useDueReminderSync();

  useEffect(() => {
    function openPath(path: string): void {
      const state = getStateFromPath(path, linking.config);
      const action = state && getActionFromState(state, linking.config);
      if (action) {
        navigationRef.dispatch(action);
      }
    }
    return isReady ? notifications?.watchTaps(openPath) : undefined;
  }, [isReady, notifications, navigationRef]);

  useEffect(() => {
    if (isReady && hasSessionExpired) {
      navigationRef.navigate('SignIn');
    }
  }, [isReady, hasSessionExpired, navigationRef]);

  useEffect(() => {
    if (isReady && isAccountClosed) {
      navigationRef.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'AccountClosed' }] });
    }
  }, [isReady, isAccountClosed, navigationRef]);

  function recordScreen(): void {
    const route = navigationRef.getCurrentRoute();
    if (route) {
      crashReporter.recordScreen(route.name);
    }
  }

  function handleReady(): void {
    recordScreen();
    setIsReady(true);
  }

  const theme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={handleReady}
      onStateChange={recordScreen}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <View style={styles.window}>
        {isWide && <Sidebar navigationRef={navigationRef} />}
        <View style={styles.stack}>{STACK_NAVIGATOR}</View>
      </View>
      <BrowserIntegration />
      <IdleDialogs />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  stack: { flex: 1 },
});
