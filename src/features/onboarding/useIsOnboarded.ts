import { useClientState } from '@/lib/appContext';

export function useIsOnboarded(): boolean {
  const { user } = useClientState();
  return user?.status === 'active' && user.disclaimerAcceptedAt !== null && user.hasChosenName;
}
