import type { KeyValueStorage } from '@/services/clientServices';
import { UNSENT_DATA_KEYS } from '../accountStorage';

/**
 * Returns a test for whether any stored write queue names a photo, those of signed-out accounts and
 * quarantined ones included. It searches the text, so it also works on an unreadable queue.
 */
export async function loadQueuedPhotoFilter(
  phoneStorage: KeyValueStorage,
): Promise<(fileName: string) => boolean> {
  const queueKeys = (await phoneStorage.getAllKeys()).filter((key) =>
    key.endsWith(`.${UNSENT_DATA_KEYS.writeQueue}`),
  );
  const queueTexts = await Promise.all(queueKeys.map((key) => phoneStorage.getItem(key)));
  return (fileName) => queueTexts.some((text) => text?.includes(JSON.stringify(fileName)));
}
