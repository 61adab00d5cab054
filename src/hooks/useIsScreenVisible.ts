import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useServices } from './appContext';

export function useIsScreenVisible(): boolean {
  const { foreground } = useServices();
  const isInForeground = useSyncExternalStore(foreground.subscribe, foreground.isActive);
  return useIsFocused() && isInForeground;
}
