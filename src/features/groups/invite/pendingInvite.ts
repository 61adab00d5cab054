import type { KeyValueStorage } from '@/client/services';
import { createStoredValue, type StoredValue } from '@/client/storedValue';

/** The code of the last opened invite link. Stored, because the app can be killed during sign-up. */
export function getPendingInvite(storage: KeyValueStorage): StoredValue<string> {
  return createStoredValue(storage, 'pendingInvite');
}
