import { FEED_PAGE_SIZE } from '@wayfellow/core/contracts/feed';
import type { KeyValueStorage } from '@/services/clientServices';
import { CACHE_VERSION, MAX_FEED_CACHE_LENGTH, takeWithinJsonLength } from '../cacheLimits';
import { EMPTY_FEED, type Feed } from './feedState';

const KEY_PREFIX = 'feedCache.';

interface CachedFeed extends Pick<Feed, 'messages' | 'hasOlder' | 'updatedAt'> {
  version: string;
}

/** Stores the feed's newest page. A failed write costs only the offline copy, so it never rejects. */
export async function saveFeed(
  storage: KeyValueStorage,
  groupId: string,
  feed: Feed,
): Promise<void> {
  const newestFirst = feed.messages.slice(-FEED_PAGE_SIZE).reverse();
  const messages = takeWithinJsonLength(newestFirst, MAX_FEED_CACHE_LENGTH).reverse();
  const cachedFeed: CachedFeed = {
    version: CACHE_VERSION,
    messages,
    hasOlder: feed.hasOlder || messages.length < feed.messages.length,
    updatedAt: feed.updatedAt,
  };
  await storage.setItem(KEY_PREFIX + groupId, JSON.stringify(cachedFeed)).catch(() => undefined);
}

export function removeSavedFeed(storage: KeyValueStorage, groupId: string): Promise<void> {
  return storage.removeItem(KEY_PREFIX + groupId);
}

async function readSavedFeed(storage: KeyValueStorage, key: string): Promise<Feed> {
  try {
    const { version, ...feed } = JSON.parse((await storage.getItem(key)) ?? '') as CachedFeed;
    return version === CACHE_VERSION ? { ...EMPTY_FEED, ...feed } : EMPTY_FEED;
  } catch {
    return EMPTY_FEED;
  }
}

/** No cursor is stored: blocks and names can change while the app is closed, so it reloads. */
export async function readSavedFeeds(storage: KeyValueStorage): Promise<Record<string, Feed>> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = keys.map(
    async (key) => [key.slice(KEY_PREFIX.length), await readSavedFeed(storage, key)] as const,
  );
  return Object.fromEntries(await Promise.all(entries));
}
