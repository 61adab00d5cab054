import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount, useServices } from '@/lib/appContext';
import { usePersistedLiveOnlyChoice } from './liveOnlyStore';

/** Syncs on opening, on each return to the foreground, and when the connection comes back. */
export function useHealthEffects(): void {
  const { healthSync } = useAccount();
  const { network } = useServices();
  usePersistedLiveOnlyChoice();

  useEffect(() => {
    void healthSync.sync();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void healthSync.sync();
    });
    const unsubscribeFromNetwork = network.subscribe((isOnline) => {
      if (isOnline) void healthSync.sync();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, [healthSync, network]);
}
