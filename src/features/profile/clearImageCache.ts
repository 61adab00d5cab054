import { Image } from 'expo-image';

/** expo-image keeps the groups' photos outside the account's storage. */
export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
