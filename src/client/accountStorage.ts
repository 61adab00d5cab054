import type { KeyValueStorage } from '@/services/clientServices';

/** The keys of data that the server has not received. Each also covers the keys `KEY.*`. */
export const UNSENT_DATA_KEYS = {
  writeQueue: 'writeQueue',
  liveSession: 'liveSession',
  drafts: 'drafts',
  quarantine: 'quarantine',
};

/** The keys of the account's choices on this phone, which outlast a sign-out. */
export const SETTINGS_KEYS = { health: 'healthSettings', notices: 'noticePreferences' };

/** Writes to an erased key are ignored, because a throttled one can arrive after the erasure. */
interface AccountStorage {
  /** A view that holds only this account's keys. */
  storage: KeyValueStorage;
  /** Erases every key except those of unsent data and settings. */
  eraseCache(): Promise<void>;
  /** Erases every key except those of settings. */
  eraseData(): Promise<void>;
  eraseAll(): Promise<void>;
}

type KeyFilter = (key: string) => boolean;

function isDataKey(key: string): boolean {
  return !Object.values(SETTINGS_KEYS).includes(key);
}

function isCacheKey(key: string): boolean {
  const [rootKey] = key.split('.');
  return (
    isDataKey(key) && Object.values(UNSENT_DATA_KEYS).every((unsentKey) => unsentKey !== rootKey)
  );
}

export function createAccountStorage(
  phoneStorage: KeyValueStorage,
  userId: string,
): AccountStorage {
  const prefix = `account.${userId}.`;
  const erasedKeyFilters: KeyFilter[] = [];

  const storage: KeyValueStorage = {
    getItem: (key) => phoneStorage.getItem(prefix + key),
    async setItem(key, value) {
      const isErased = erasedKeyFilters.some((filter) => filter(key));
      if (!isErased) await phoneStorage.setItem(prefix + key, value);
    },
    removeItem: (key) => phoneStorage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await phoneStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };

  async function eraseKeys(filter: KeyFilter): Promise<void> {
    erasedKeyFilters.push(filter);
    const keys = await storage.getAllKeys();
    await Promise.all(keys.filter(filter).map(storage.removeItem));
  }

  return {
    storage,
    eraseCache: () => eraseKeys(isCacheKey),
    eraseData: () => eraseKeys(isDataKey),
    eraseAll: () => eraseKeys(() => true),
  };
}
