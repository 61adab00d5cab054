import type { Clock } from '@wayfellow/core/clock';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createStoredValue, type StoredValue } from '@/lib/storedValue';
import type { KeyValueStorage } from '@/services/clientServices';
import { UNSENT_DATA_KEYS } from './accountStorage';

const UNSENT_DATA_KINDS = ['writeQueue', 'liveSession', 'drafts'] as const;

type UnsentDataKind = (typeof UNSENT_DATA_KINDS)[number];

/** Stores what the server has not received. An unreadable value is quarantined, not deleted. */
export interface UnsentStorage {
  createValue<Value>(kind: UnsentDataKind, subkey?: string): StoredValue<Value>;
  /** The kinds with a quarantined value that the member has not acknowledged. */
  unreadableKinds: StoreApi<UnsentDataKind[]>;
  acknowledgeUnreadable(): Promise<void>;
}

/** Only this key's presence matters, so damage to its value loses nothing. */
function getMarkerKey(kind: UnsentDataKind): string {
  return `${UNSENT_DATA_KEYS.quarantine}.unacknowledged.${kind}`;
}

export async function openUnsentStorage(
  storage: KeyValueStorage,
  clock: Clock,
): Promise<UnsentStorage> {
  const initialKeys = await storage.getAllKeys();
  const unreadableKinds = createStore(() =>
    UNSENT_DATA_KINDS.filter((kind) => initialKeys.includes(getMarkerKey(kind))),
  );

  /** Also copies the values under `KEY.*`, which cannot be used without `key`. */
  async function quarantineValue(kind: UnsentDataKind, key: string): Promise<void> {
    const prefix = `${UNSENT_DATA_KEYS.quarantine}.${clock.now()}.`;
    const affectedKeys = (await storage.getAllKeys()).filter((storedKey) =>
      `${storedKey}.`.startsWith(`${key}.`),
    );
    for (const affectedKey of affectedKeys) {
      await storage.setItem(prefix + affectedKey, (await storage.getItem(affectedKey)) ?? '');
    }
    await storage.setItem(getMarkerKey(kind), 'true');
    unreadableKinds.setState((kinds) => [...new Set([...kinds, kind])], true);
  }

  return {
    unreadableKinds,
    createValue(kind, subkey) {
      const key = subkey ? `${UNSENT_DATA_KEYS[kind]}.${subkey}` : UNSENT_DATA_KEYS[kind];
      return createStoredValue(storage, key, { onUnreadable: () => quarantineValue(kind, key) });
    },
    async acknowledgeUnreadable() {
      await Promise.all(UNSENT_DATA_KINDS.map((kind) => storage.removeItem(getMarkerKey(kind))));
      unreadableKinds.setState([], true);
    },
  };
}
