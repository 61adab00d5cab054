/** Raise this when the shape of a cached response changes; the caches then start empty. */
export const CACHE_VERSION = '1';

// In characters of JSON. Android's AsyncStorage cannot read a value over 2 MB.
export const MAX_QUERY_CACHE_LENGTH = 700_000;
export const MAX_FEED_CACHE_LENGTH = 50_000;

/** The longest prefix of `items` whose JSON fits in `maxLength` characters. */
export function takeWithinJsonLength<Item>(items: readonly Item[], maxLength: number): Item[] {
  let totalLength = 0;
  const overflowIndex = items.findIndex((item) => {
    totalLength += JSON.stringify(item).length + 1;
    return totalLength > maxLength;
  });
  return items.slice(0, overflowIndex === -1 ? items.length : overflowIndex);
}
