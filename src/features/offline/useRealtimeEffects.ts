import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useGroups } from '@/features/groups/queries';
import { useAccount } from '@/lib/appContext';
import { getGroupKey, getScoresKey, GROUP_LIST_KEY } from '@/lib/queryKeys';

/** Keeps the socket in each group's room, and refetches what its events outdate. */
export function useRealtimeEffects(): void {
  const { socket, verdicts } = useAccount();
  const queryClient = useQueryClient();
  const groups = useGroups().data;

  useEffect(() => {
    const groupIds = groups?.map((group) => group.id) ?? [];
    socket.setRooms(groupIds);
    return verdicts.subscribe(() => {
      for (const groupId of groupIds)
        void queryClient.invalidateQueries({ queryKey: getScoresKey(groupId) });
    });
  }, [socket, verdicts, groups, queryClient]);

  useEffect(() => {
    const subscriptions = [
      socket.subscribe('leaderboard.changed', ({ groupId }) =>
        queryClient.invalidateQueries({ queryKey: getScoresKey(groupId) }),
      ),
      socket.subscribe('group.changed', ({ groupId }) => {
        void queryClient.invalidateQueries({ queryKey: GROUP_LIST_KEY });
        void queryClient.invalidateQueries({ queryKey: getGroupKey(groupId) });
      }),
    ];
    socket.connect();
    return () => {
      socket.disconnect();
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [socket, queryClient]);
}
