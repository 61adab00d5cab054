import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { getPendingInvite } from '@/client/pendingInvite';
import { useIsOnboarded } from '@/features/onboarding/useIsOnboarded';
import { useServices } from '@/hooks/appContext';

/** Stores an invite link's code and leaves; Join Group opens once the member is past onboarding. */
export function InviteLinkScreen(): null {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { storage } = useServices();
  const isOnboarded = useIsOnboarded();

  useEffect(() => {
    void getPendingInvite(storage)
      .write(code)
      .then(() => {
        // In a running app, replacing this screen would mount a second copy of the one beneath it.
        if (router.canGoBack()) router.back();
        else router.replace(isOnboarded ? '/' : '/welcome');
      });
  }, [code, storage, isOnboarded]);

  return null;
}
