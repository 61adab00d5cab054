import type { SecretStorage } from './services';

export interface StoredValue<Value> {
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** The phone store's format. A change to any stored shape raises it and adds a migration here. */
const STORE_VERSION = 1;

/** One JSON value, stored as `{ version, value }`. */
export function createStoredValue<Value>(storage: SecretStorage, key: string): StoredValue<Value> {
  return {
    async read() {
      const json = await storage.getItem(key);
      if (json === null) return undefined;
      const { version, value } = JSON.parse(json) as { version: number; value: Value };
      if (version !== STORE_VERSION) {
        throw new Error(`Stored value "${key}" has version ${version}; expected ${STORE_VERSION}`);
      }
      return value;
    },
    write: (value) => storage.setItem(key, JSON.stringify({ version: STORE_VERSION, value })),
    remove: () => storage.removeItem(key),
  };
}
