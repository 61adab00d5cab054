import type { KeyValueStorage } from '@/services/clientServices';

export function createMemoryStorage(): KeyValueStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async (key) => void valuesByKey.delete(key),
    getAllKeys: async () => [...valuesByKey.keys()],
  };
}
