import { createStoredValue, type StoredValue } from '@/lib/storedValue';
import type { KeyValueStorage } from '@/services/clientServices';

/** The code of the last opened invite link. Stored, because the app can be killed during sign-up. */
export function getPendingInvite(storage: KeyValueStorage): StoredValue<string> {
  return createStoredValue(storage, 'pendingInvite');
}
