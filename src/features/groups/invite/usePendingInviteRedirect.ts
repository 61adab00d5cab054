import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { getPendingInvite } from '@/client/pendingInvite';
import { useServices } from '@/hooks/appContext';

/** Opens Join Group for an invite link, also for one that was opened before sign-up. */
export function usePendingInviteRedirect(): void {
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
