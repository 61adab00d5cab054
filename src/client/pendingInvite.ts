import { createStoredValue, type StoredValue } from '@/lib/storedValue';
import type { KeyValueStorage } from '@/services/clientServices';

/** The code of an opened invite link or of a filled-in Join screen, stored to outlast a restart. */
export function getPendingInvite(storage: KeyValueStorage): StoredValue<string> {
  return createStoredValue(storage, 'pendingInvite');
}
