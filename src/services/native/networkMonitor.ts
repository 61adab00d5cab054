import type NetInfo from '@react-native-community/netinfo';
import type { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../clientServices';

interface NetworkOptions {
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener' | 'refresh'>;
  appState: Pick<typeof AppState, 'addEventListener'>;
  apiUrl: string;
}

/** Online means that our own server answers. An unknown state counts as online. */
export function createNetworkMonitor({
  netInfo,
  appState,
  apiUrl,
}: NetworkOptions): NetworkMonitor {
  const store = createStore(() => true);

  netInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    // Android's own check fails on networks that reach our server but not Google's.
    useNativeReachability: false,
  });
  netInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    store.setState(isConnected !== false && isInternetReachable !== false);
  });
  // A suspended app receives no network events.
  appState.addEventListener('change', (state) => {
    if (state === 'active') void netInfo.refresh();
  });

  return {
    isOnline: store.getState,
    subscribe: (listener) => store.subscribe((isOnline) => listener(isOnline)),
  };
}
