import type { Unsubscribe } from '@/services/clientServices';

export interface Listeners<Event> {
  add(listener: (event: Event) => unknown): Unsubscribe;
  /** Resolves when every listener has settled. One listener's failure affects no other. */
  emit(event: Event): Promise<void>;
}

export function createListeners<Event>(): Listeners<Event> {
  const listeners = new Set<(event: Event) => unknown>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async emit(event) {
      await Promise.allSettled([...listeners].map(async (listener) => listener(event)));
    },
  };
}

export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
