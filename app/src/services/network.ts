import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface NetworkService {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** Reports the current state and then each change. Returns the function that unsubscribes. */
  watchConnection: (onChange: (isConnected: boolean) => void) => () => void;
}

export const network: NetworkService = {
  fetch: (url, init) => fetch(url, init),

  watchConnection(onChange) {
    const reportState = ({ isConnected }: NetworkState): void => onChange(isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
