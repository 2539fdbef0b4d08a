import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { LaunchGuard } from './src/components/launch-checks/LaunchGuard';
import { AppProviders } from './src/navigation/AppProviders';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { Runtime } from './src/runtime/createRuntime';
import { FONT_SOURCES } from './src/theme/fontSources';

void SplashScreen.preventAutoHideAsync();

/** The system font stands in for one that fails to load. */
const fontLoading = loadAsync(FONT_SOURCES).catch(() => undefined);

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  const isRestored = useStore(runtime.authStore, (state) => state.isRestored);
  // A browser redraws a text when its font arrives; a phone does not.
  const [canDrawText, setCanDrawText] = useState(Platform.OS === 'web');
  const isReady = isRestored && canDrawText;

  useEffect(() => {
    void fontLoading.then(() => setCanDrawText(true));
  }, []);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <AppProviders runtime={runtime}>
      <LaunchGuard>
        <AppNavigation />
      </LaunchGuard>
    </AppProviders>
  );
}
