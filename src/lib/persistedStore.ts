import { persist } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';
import type { StoredValue } from './storedValue';

type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', State]]>;

/** Holds `initialState` until `persist.rehydrate()` has read `storedValue`. */
export function createPersistedStore<State extends object>(
  storedValue: StoredValue<State>,
  initialState: State,
): PersistedStore<State> {
  return createStore<State>()(
    persist<State>(() => initialState, {
      name: storedValue.key,
      skipHydration: true,
      // Maps zustand's `{ state }` envelope to the phone store's `{ version, value }`.
      storage: {
        async getItem() {
          const state = await storedValue.read();
          return state ? { state } : null;
        },
        setItem: (_name, { state }) => storedValue.write(state),
        removeItem: storedValue.remove,
      },
    }),
  );
}
