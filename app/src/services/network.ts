import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

export interface NetworkService {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** Reports the current state and then each change. Returns the function that unsubscribes. */
  watchConnection: (onChange: (isConnected: boolean) => void) => () => void;
}

export const network: NetworkService = {
  fetch: (url, init) => fetch(url, init),

  watchConnection(onChange) {
    const reportState = ({ isConnected }: NetworkState): void => onChange(isConnected !== false);
    const readState = (): void => void getNetworkStateAsync().then(reportState);
    readState();
    // Android can leave a stale event after a network change in the background, so foregrounding reads the state again.
    const subscriptions = [addNetworkStateListener(reportState), AppState.addEventListener('change', readState)];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
