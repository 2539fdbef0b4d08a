import { addNetworkStateListener, getNetworkStateAsync, type NetworkState, NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';

export interface NetworkService {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** Reports the current state and then each change. Returns the function that unsubscribes. */
  watchConnection: (onChange: (connection: { isConnected: boolean; isWifi: boolean }) => void) => () => void;
}

export const network: NetworkService = {
  fetch: (url, init) => fetch(url, init),

  watchConnection(onChange) {
    const reportState = ({ isConnected, type }: NetworkState): void =>
      onChange({ isConnected: isConnected !== false, isWifi: type === NetworkStateType.WIFI });
    const readState = (): void => void getNetworkStateAsync().then(reportState);
    readState();
    // Android can leave a stale event after a network change in the background, so foregrounding reads the state again.
    const subscriptions = [addNetworkStateListener(reportState), AppState.addEventListener('change', readState)];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
