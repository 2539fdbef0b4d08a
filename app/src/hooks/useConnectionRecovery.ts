import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../runtime/RuntimeContext';

const RETRY_INTERVAL_MS = 10_000;

/** Tracks the connection, and reloads visible data on reconnection, on foreground and while the API is unreachable. */
export function useConnectionRecovery(): void {
  const { services, connectionStore, queryClient, sessionManager } = useRuntime();

  useEffect(() => {
    function retryFailedRequests(): void {
      const { isDeviceConnected, isApiReachable } = connectionStore.getState();
      // A failure keeps the mark, so the next call tries again.
      sessionManager.revokeMarkedCookie().catch(() => undefined);
      if (isDeviceConnected && !isApiReachable) {
        void queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
      }
    }

    const timer = setInterval(retryFailedRequests, RETRY_INTERVAL_MS);
    const stopWatching = services.network.watchConnection(({ isConnected, isWifi }) => {
      connectionStore.setState({ isDeviceConnected: isConnected, isWifi });
      retryFailedRequests();
    });
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [services, connectionStore, queryClient, sessionManager]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);
}
