import { useEffect } from 'react';
import { AppState } from 'react-native';
import { RequestError } from '@/client/requestError';
import { useAccount } from '@/lib/appContext';

/** Keeps the user record current, so that a suspension or a change on another phone shows here. */
export function useProfileEffects(): void {
  const { profile, session } = useAccount();

  useEffect(() => {
    function reloadUser(): void {
      // While offline, the stored record stays in use.
      profile.reload().catch(() => undefined);
    }

    reloadUser();
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') reloadUser();
    });
    const unsubscribeFromErrors = session.subscribeToErrors((error) => {
      if (error instanceof RequestError && error.code === 'suspended') reloadUser();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromErrors();
    };
  }, [profile, session]);
}
