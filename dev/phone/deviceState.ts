/**
 * One piece of the simulated phone's state. It lives in sessionStorage, which the app's frame
 * shares with the panel beside it and with no other tab.
 */
export interface DeviceState<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): () => void;
}

export function defineDeviceState<Value>(name: string, defaultValue: Value): DeviceState<Value> {
  const key = `device.${name}`;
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
    set(value) {
      sessionStorage.setItem(key, JSON.stringify(value));
      // The browser tells only the tab's other frames.
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    subscribe(listener) {
      function handleStorage(event: StorageEvent): void {
        if (event.key === key) listener();
      }
      window.addEventListener('storage', handleStorage);
      return () => window.removeEventListener('storage', handleStorage);
    },
  };
}

export const apiUrlState = defineDeviceState('apiUrl', process.env.EXPO_PUBLIC_API_URL ?? '');
export const clockOffsetState = defineDeviceState('clockOffsetMs', 0);
