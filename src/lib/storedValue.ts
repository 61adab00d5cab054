import type { z } from 'zod';
import type { SecretStorage } from '@/services/clientServices';

export interface StoredValue<Value> {
  key: string;
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** The phone store's format. A change to any stored shape raises it and adds a migration here. */
export const STORE_VERSION = 1;

interface StoredValueOptions<Value> {
  /** Also checks the value's shape. */
  schema?: z.ZodType<Value>;
  /** Runs before an unreadable value is removed. */
  onUnreadable?(): Promise<void>;
}

/** One JSON value, stored as `{ version, value }`. An unreadable one is logged and reset. */
export function createStoredValue<Value>(
  storage: SecretStorage,
  key: string,
  { schema, onUnreadable }: StoredValueOptions<Value> = {},
): StoredValue<Value> {
  function parseValue(text: string): Value {
    const { version, value } = JSON.parse(text) as { version: number; value: Value };
    if (version !== STORE_VERSION)
      throw new Error(`Expected version ${STORE_VERSION}, got ${version}`);
    return schema ? schema.parse(value) : value;
  }

  return {
    key,
    async read() {
      const text = await storage.getItem(key);
      if (text === null) return undefined;
      try {
        return parseValue(text);
      } catch {
        // The error is not logged, because a parser quotes its input, which can hold a weight.
        console.warn(`Resetting the unreadable stored value "${key}"`);
        await onUnreadable?.();
        await storage.removeItem(key);
        return undefined;
      }
    },
    write: (value) => storage.setItem(key, JSON.stringify({ version: STORE_VERSION, value })),
    remove: () => storage.removeItem(key),
  };
}
