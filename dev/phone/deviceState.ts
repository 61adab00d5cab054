import type { KeyValueStorage } from '@/services/clientServices';

/**
 * One piece of the simulated phone's state. It lives in sessionStorage, which the app's frame
 * shares with the panel beside it and with no other tab.
 */
export interface DeviceState<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): () => void;
}

function writeItem(key: string, value: string | null): void {
  if (value === null) sessionStorage.removeItem(key);
  else sessionStorage.setItem(key, value);
  // The browser tells only the tab's other frames.
  window.dispatchEvent(new StorageEvent('storage', { key }));
}

export const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => writeItem(key, value),
  removeItem: async (key) => writeItem(key, null),
  getAllKeys: async () => Object.keys(sessionStorage),
};

/** The JSON value under any sessionStorage `key`. */
export function defineTabState<Value>(key: string, defaultValue: Value): DeviceState<Value> {
  let cachedJson: string | null = null;
  let cachedValue = defaultValue;

  return {
    // Returns the same object until the value changes, as useSyncExternalStore requires.
    get() {
      const json = sessionStorage.getItem(key);
      if (json !== cachedJson) cachedValue = json === null ? defaultValue : JSON.parse(json);
      cachedJson = json;
      return cachedValue;
    },
    set: (value) => writeItem(key, JSON.stringify(value)),
    subscribe(listener) {
      function handleStorage(event: StorageEvent): void {
        if (event.key === key) listener();
      }
      window.addEventListener('storage', handleStorage);
      return () => window.removeEventListener('storage', handleStorage);
    },
  };
}

export function defineDeviceState<Value>(name: string, defaultValue: Value): DeviceState<Value> {
  return defineTabState(`device.${name}`, defaultValue);
}

export const apiUrlState = defineDeviceState('apiUrl', process.env.EXPO_PUBLIC_API_URL ?? '');
export const clockOffsetState = defineDeviceState('clockOffsetMs', 0);
/** Null unless the workbench has connected this tab to the dev server. */
export const demoIdState = defineDeviceState<string | null>('demoId', null);

const SERVER_STATE_KEYS = ['device.apiUrl', 'device.clockOffsetMs', 'device.demoId'];

/** Erases the phone, and keeps what describes the server. */
export function eraseDeviceStorage(): void {
  for (const key of Object.keys(sessionStorage)) {
    if (!SERVER_STATE_KEYS.includes(key)) writeItem(key, null);
  }
}
