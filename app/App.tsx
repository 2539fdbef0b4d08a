import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { LaunchGuard } from './src/components/launch-checks/LaunchGuard';
import { AppProviders } from './src/navigation/AppProviders';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { Runtime } from './src/runtime/createRuntime';
import { FONT_SOURCES } from './src/theme/fontSources';

void SplashScreen.preventAutoHideAsync();

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  const isRestored = useStore(runtime.authStore, (state) => state.isRestored);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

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
