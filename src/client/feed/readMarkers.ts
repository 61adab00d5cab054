import { SECOND_MS } from '@wayfellow/core/dates';
import { combineSubscriptions } from '@/lib/listeners';
import {
  FEED_SUMMARIES_KEY,
  getCachedFeedSummaries,
  saveFeedPreferences,
} from '@/queries/feedSummaries';
import { subscribeToQueryData, type QueryContext } from '@/queries/queryContext';
import type { Unsubscribe } from '@/services/clientServices';
import type { LocalStores } from '../localStores';

const UPLOAD_DEBOUNCE_MS = SECOND_MS;

export function markAsRead({ readMarkers }: LocalStores, groupId: string, createdAt: string): void {
  if (createdAt > (readMarkers.getState()[groupId] ?? ''))
    readMarkers.setState({ [groupId]: createdAt });
}

/** A failed upload is repeated after the next fetch of the summaries, which follows a reconnect. */
export function startReadMarkerUpload(account: QueryContext & LocalStores): Unsubscribe {
  const { queryClient, readMarkers } = account;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function uploadMarkers(): void {
    for (const summary of getCachedFeedSummaries(account)) {
      const readUpTo = readMarkers.getState()[summary.groupId];
      if (!readUpTo || readUpTo <= summary.readUpTo) continue;
      saveFeedPreferences(account, summary.groupId, { readUpTo }).catch(() => undefined);
    }
  }

  function scheduleUpload(): void {
    clearTimeout(timer);
    timer = setTimeout(uploadMarkers, UPLOAD_DEBOUNCE_MS);
  }

  return combineSubscriptions([
    readMarkers.subscribe(scheduleUpload),
    subscribeToQueryData(queryClient, FEED_SUMMARIES_KEY, scheduleUpload),
    () => clearTimeout(timer),
  ]);
}
