import { isRejection } from '@/api/requestError';
import { createStoredValue } from '@/lib/storedValue';
import type { ClientServices, KeyValueStorage } from '@/services/clientServices';
import type { Profile } from './profile';

/**
 * Returns a function that sends the phone's zone to the server if the member is using this phone or
 * its own zone has changed. So a spare phone that syncs in the background never moves their day.
 */
export function createTimeZoneReporter(
  services: ClientServices,
  storage: KeyValueStorage,
  profile: Profile,
): () => Promise<void> {
  const storedZone = createStoredValue<string>(storage, 'phoneTimeZone');

  return async () => {
    const timeZone = services.getTimeZone();
    const previousZone = await storedZone.read();
    const hasMoved = previousZone !== undefined && previousZone !== timeZone;
    try {
      if (hasMoved || services.foreground.isActive())
        await profile.updateField('timeZone', timeZone);
    } catch (error) {
      // A zone that the server does not know must not block syncs and writes.
      if (!isRejection(error)) throw error;
    }
    if (previousZone !== timeZone) await storedZone.write(timeZone);
  };
}
