import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { clearImageCacheOnSignOut } from '../imageCache';

test.each([
  ['signedIn', 'signedOut', 1],
  ['loading', 'signedOut', 1],
  ['loading', 'signedIn', 0],
])('a change from %s to %s clears the cache %i times', (initialStatus, status, expectedCount) => {
  const store = createStore(() => ({ status: initialStatus }));
  const image = { clearMemoryCache: vi.fn(), clearDiskCache: vi.fn() };
  clearImageCacheOnSignOut({ store }, image);

  store.setState({ status });

  expect(image.clearDiskCache).toHaveBeenCalledTimes(expectedCount);
});
