import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from '../components/settings/AppearanceProvider';
import { ErrorBoundary } from '../components/shared/ErrorBoundary';
import { KeyboardInsetView } from '../components/shared/KeyboardInsetView';
import { ToastProvider } from '../components/shared/Toast';
import type { Runtime } from '../runtime/createRuntime';
import { RuntimeContext } from '../runtime/RuntimeContext';

export function AppProviders({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <I18nextProvider i18n={runtime.i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppearanceProvider>
              <ErrorBoundary onError={runtime.services.crashReporter.reportError}>
                <KeyboardInsetView>
                  <ToastProvider>{children}</ToastProvider>
                </KeyboardInsetView>
              </ErrorBoundary>
            </AppearanceProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
