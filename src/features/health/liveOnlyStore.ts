import { useEffect } from 'react';
import { create } from 'zustand';
import { useAccount } from '@/lib/appContext';
import { usePersistedStore } from '@/store/usePersistedStore';
import { useHealthAccess } from './healthAccess';

/** Whether the member chose "Use live sessions only"; null until the choice has loaded. */
export const useLiveOnlyStore = create<{ isLiveOnly: boolean | null }>(() => ({
  isLiveOnly: null,
}));

/** Granting access clears the choice, so that a later revocation shows the banner again. */
export function usePersistedLiveOnlyChoice(): void {
  const { storage } = useAccount();
  const isLoaded = usePersistedStore(useLiveOnlyStore, storage, 'liveOnly');
  const isGranted = useHealthAccess() === 'granted';

  useEffect(() => {
    const hasChoice = useLiveOnlyStore.getState().isLiveOnly !== null;
    if (isLoaded && (isGranted || !hasChoice)) useLiveOnlyStore.setState({ isLiveOnly: false });
  }, [isLoaded, isGranted]);
}
