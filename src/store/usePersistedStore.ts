import { useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '@/client/services';
import { createStoredValue } from '@/client/storedValue';

/**
 * Loads a zustand store from `storage`, saves each change, and resets the store on unmount so that
 * the next account starts clean. Returns whether it has loaded.
 */
export function usePersistedStore<State extends object>(
  store: StoreApi<State>,
  storage: KeyValueStorage,
  key: string,
): boolean {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const storedState = createStoredValue<State>(storage, key);
    let isMounted = true;
    let unsubscribe: (() => void) | undefined;
    void storedState.read().then((state) => {
      if (!isMounted) return;
      if (state) store.setState(state);
      unsubscribe = store.subscribe((changedState) => storedState.write(changedState));
      setIsLoaded(true);
    });
    return () => {
      isMounted = false;
      unsubscribe?.();
      store.setState(store.getInitialState(), true);
    };
  }, [store, storage, key]);

  return isLoaded;
}
