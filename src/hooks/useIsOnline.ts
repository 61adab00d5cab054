import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useAccount, useServices } from './appContext';

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

export function useIsServerReachable(): boolean {
  return useStore(useAccount().isServerReachable);
}
