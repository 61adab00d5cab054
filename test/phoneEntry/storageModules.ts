type Callback = (errors: null, result?: unknown) => void;

export function createAsyncStorageModule(items: Map<string, string>) {
  return {
    getAllKeys: (callback: Callback) => callback(null, [...items.keys()]),
    multiGet(keys: string[], callback: Callback) {
      const entries = keys.map((key) => [key, items.get(key) ?? null]);
      callback(null, entries);
    },
    multiSet(entries: [string, string][], callback: Callback) {
      for (const [key, value] of entries) items.set(key, value);
      callback(null);
    },
    multiRemove(keys: string[], callback: Callback) {
      for (const key of keys) items.delete(key);
      callback(null);
    },
  };
}

export function createSecureStoreModule(items: Map<string, string>) {
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key: string) => items.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => void items.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => void items.delete(key),
  };
}
