import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useGroups } from '@/features/groups/queries';
import { useAccount } from '@/lib/appContext';
import { getGroupKey, getScoresKey, GROUP_LIST_KEY } from '@/lib/queryKeys';
import { refreshQueries } from '@/lib/refreshQueries';

const ALL_QUERIES_KEY: QueryKey = [];

/** Keeps the socket in each group's room, and refetches what its events outdate. */
export function useRealtimeEffects(): void {
  const { socket, verdicts, profile, queue } = useAccount();
  const queryClient = useQueryClient();
  const groups = useGroups().data;

  useEffect(() => {
    const groupIds = groups?.map((group) => group.id) ?? [];
    socket.setRooms(groupIds);
    return verdicts.subscribe(() => {
      for (const groupId of groupIds) void refreshQueries(queryClient, getScoresKey(groupId));
    });
  }, [socket, verdicts, groups, queryClient]);

  useEffect(() => {
    const refresh = (queryKey: QueryKey): Promise<void> => refreshQueries(queryClient, queryKey);

    const subscriptions = [
      socket.subscribe('leaderboard.changed', ({ groupId }) => refresh(getScoresKey(groupId))),
      socket.subscribe('group.changed', ({ groupId }) =>
        Promise.all([refresh(GROUP_LIST_KEY), refresh(getGroupKey(groupId))]),
      ),
      // Covers what changed between a screen's first fetch and the start of the room's events.
      socket.subscribe('joined', ({ groupId }) => refresh(getGroupKey(groupId))),
      socket.subscribe('resync', () => refresh(ALL_QUERIES_KEY)),
      // The server is reachable again, so the queue need not wait for its backoff.
      socket.subscribe('resync', () => queue.flush()),
      socket.subscribe('membership.ended', () => refresh(GROUP_LIST_KEY)),
      // A refused join means that the membership ended while the socket was closed.
      socket.subscribe('error', () => refresh(GROUP_LIST_KEY)),
      socket.subscribe('refused', (user) => profile.store.setState(user)),
    ];
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') socket.connect();
    });
    socket.connect();
    return () => {
      socket.disconnect();
      appStateSubscription.remove();
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [socket, profile, queue, queryClient]);
}
