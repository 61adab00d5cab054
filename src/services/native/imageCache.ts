import type { Image } from 'expo-image';
import type { Client } from '@/client/createClient';

/**
 * expo-image caches the groups' photos outside the account's storage. Android clears nothing without
 * an activity, so a launch that finds no sign-in clears the cache too.
 */
export function clearImageCacheOnSignOut(
  client: Pick<Client, 'store'>,
  image: Pick<typeof Image, 'clearMemoryCache' | 'clearDiskCache'>,
): void {
  client.store.subscribe(({ status }) => {
    if (status === 'signedOut')
      void Promise.allSettled([image.clearMemoryCache(), image.clearDiskCache()]);
  });
}
