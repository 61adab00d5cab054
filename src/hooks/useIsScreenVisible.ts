import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useServices } from './appContext';

/** Without `isEnabled` it is false, so a change of app state does not render the caller. */
export function useIsScreenVisible(isEnabled = true): boolean {
  const { foreground } = useServices();
  const isInForeground = useSyncExternalStore(
    foreground.subscribe,
    () => isEnabled && foreground.isActive(),
  );
  return useIsFocused() && isInForeground;
}
