import type { AppState } from 'react-native';
import type { ForegroundMonitor } from '../clientServices';

export function createForegroundMonitor(
  appState: Pick<typeof AppState, 'currentState' | 'addEventListener'>,
): ForegroundMonitor {
  return {
    isActive: () => appState.currentState === 'active',
    subscribe(listener) {
      const subscription = appState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
