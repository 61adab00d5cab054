import { useQueryClient } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useServices } from '@/lib/appContext';
import { getPendingInvite } from './invite/pendingInvite';
import { useGroups } from './queries';

/** Once a membership has ended, nothing of that group stays in the cache. */
function useFormerGroupEviction(): void {
  const queryClient = useQueryClient();
  const groups = useGroups().data;

  useEffect(() => {
    if (!groups) return;
    queryClient.removeQueries({
      predicate: ({ queryKey: [scope, groupId] }) =>
        scope === 'group' && !groups.some(({ id }) => id === groupId),
    });
  }, [groups, queryClient]);
}

/** Opens Join Group for an invite link, also for one that was opened before sign-up. */
function usePendingInviteRedirect(): void {
  const { storage } = useServices();

  useFocusEffect(
    useCallback(() => {
      const pendingInvite = getPendingInvite(storage);
      void pendingInvite.read().then(async (code) => {
        if (code === undefined) return;
        await pendingInvite.remove();
        router.navigate({ pathname: '/join-group', params: { code } });
      });
    }, [storage]),
  );
}

export function useGroupEffects(): void {
  useFormerGroupEviction();
  usePendingInviteRedirect();
}
