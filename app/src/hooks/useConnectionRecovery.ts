import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../runtime/RuntimeContext';

const RETRY_INTERVAL_MS = 10_000;

/** Tracks the connection, and reloads visible data on reconnection, on foreground and while the API is unreachable. */
export function useConnectionRecovery(): void {
  const { services, connectionStore, queryClient } = useRuntime();

  useEffect(() => {
    function retryIfUnreachable(): void {
      const { isDeviceConnected, isApiReachable } = connectionStore.getState();
      if (isDeviceConnected && !isApiReachable) {
        void queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
      }
    }

    const timer = setInterval(retryIfUnreachable, RETRY_INTERVAL_MS);
    const stopWatching = services.network.watchConnection((isDeviceConnected) => {
      connectionStore.setState({ isDeviceConnected });
      retryIfUnreachable();
    });
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [services, connectionStore, queryClient]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);
}
