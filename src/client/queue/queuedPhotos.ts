import { UNSENT_DATA_KEYS } from '../accountStorage';
import type { KeyValueStorage } from '../services';
import { createStoredValue } from '../storedValue';
import type { QueuedWrite } from './writeKinds';

/** The photo file names in every stored write queue, those of signed-out accounts included. */
export async function listQueuedPhotoNames(phoneStorage: KeyValueStorage): Promise<string[]> {
  const keys = await phoneStorage.getAllKeys();
  const queues = await Promise.all(
    keys
      .filter((key) => key.endsWith(`.${UNSENT_DATA_KEYS.writeQueue}`))
      .map((key) => createStoredValue<QueuedWrite[]>(phoneStorage, key).read()),
  );
  return queues
    .flatMap((writes) => writes ?? [])
    .filter((write) => write.kind === 'message')
    .flatMap(({ payload }) => payload.photo?.fileName ?? []);
}
