import { useQueryClient } from '@tanstack/react-query';
import { SECOND_MS } from '@wayfellow/core/dates';
import { useEffect } from 'react';
import { useGroups } from '@/features/groups/queries';
import { useAccount } from '@/lib/appContext';
import { useFeedSync } from './FeedSyncProvider';
import { FEED_SUMMARIES_KEY, saveFeedPreferences, useFeedSummaries } from './queries';
import { useReadMarkerStore } from './readMarkerStore';

const MARKER_DEBOUNCE_MS = SECOND_MS;

/** A failed upload is repeated after the next fetch of the summaries, which follows a reconnect. */
function useReadMarkerUpload(): void {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const { data: summaries, dataUpdatedAt } = useFeedSummaries();
  const markers = useReadMarkerStore();

  useEffect(() => {
    const timer = setTimeout(() => {
      for (const { groupId, readUpTo: serverMarker } of summaries ?? []) {
        const readUpTo = markers[groupId];
        if (!readUpTo || readUpTo <= serverMarker) continue;
        saveFeedPreferences(api, queryClient, groupId, { readUpTo }).catch(() => undefined);
      }
    }, MARKER_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [api, queryClient, summaries, dataUpdatedAt, markers]);
}

export function useFeedEffects(): void {
  const feedSync = useFeedSync();
  const queryClient = useQueryClient();
  const groups = useGroups().data;
  useReadMarkerUpload();

  useEffect(() => {
    if (!groups) return;
    void feedSync.retainGroups(groups.map((group) => group.id));
    void queryClient.invalidateQueries({ queryKey: FEED_SUMMARIES_KEY });
  }, [feedSync, queryClient, groups]);
}
