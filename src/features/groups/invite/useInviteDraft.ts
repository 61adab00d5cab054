import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { getPendingInvite } from '@/client/pendingInvite';
import { useServices } from '@/hooks/appContext';

/** Keeps `code` as the pending invite until the member leaves the screen, so that a restart returns here. */
export function useInviteDraft(code: string): void {
  const { storage } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    const pendingInvite = getPendingInvite(storage);
    void (code === '' ? pendingInvite.remove() : pendingInvite.write(code));
    return navigation.addListener('beforeRemove', pendingInvite.remove);
  }, [storage, navigation, code]);
}
