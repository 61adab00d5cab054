import { createStore, type StoreApi } from 'zustand/vanilla';
import { createStoredValue } from '@/lib/storedValue';
import type { KeyValueStorage } from '@/services/clientServices';
import type { NoticeKind } from '@/services/pushService';
import { SETTINGS_KEYS } from '../accountStorage';

export interface NoticePreferences extends Record<NoticeKind, boolean> {
  /** Stored because Android reports the same status for denied and never requested. */
  hasRequestedPermission: boolean;
}

const DEFAULT_PREFERENCES: NoticePreferences = {
  verdict: true,
  challengeReminder: true,
  syncReminder: true,
  chat: true,
  newSeason: true,
  weighInReminder: false,
  hasRequestedPermission: false,
};

export interface NoticePreferenceStore {
  /** Holds the defaults until the stored preferences have loaded. */
  store: StoreApi<NoticePreferences>;
  read(): Promise<NoticePreferences>;
  update(changes: Partial<NoticePreferences>): Promise<void>;
}

export function createNoticePreferenceStore(storage: KeyValueStorage): NoticePreferenceStore {
  const storedPreferences = createStoredValue<NoticePreferences>(storage, SETTINGS_KEYS.notices);
  const store = createStore(() => DEFAULT_PREFERENCES);
  const initialLoad = storedPreferences.read().then((preferences) => {
    if (preferences) store.setState(preferences);
  });

  return {
    store,
    async read() {
      await initialLoad;
      return store.getState();
    },
    async update(changes) {
      await initialLoad;
      store.setState(changes);
      await storedPreferences.write(store.getState());
    },
  };
}
