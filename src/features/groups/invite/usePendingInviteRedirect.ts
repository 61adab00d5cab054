import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '@/hooks/appContext';
import { getPendingInvite } from './pendingInvite';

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
