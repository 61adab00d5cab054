import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { UNSENT_DATA_KEYS } from '@/client/accountStorage';
import { createFeedSync, type FeedSync } from '@/client/feed/feedSync';
import { useAccount, useServices } from '@/lib/appContext';
import { usePersistedStore } from '@/store/usePersistedStore';
import { useDraftStore } from './draftStore';
import { useReadMarkerStore } from './readMarkerStore';

const FeedSyncContext = createContext<FeedSync | null>(null);

/** Renders its children once the account's stored feeds, drafts and read markers have loaded. */
export function FeedSyncProvider({ children }: { children: ReactNode }): ReactElement | null {
  const account = useAccount();
  const { clock } = useServices();
  const [feedSync, setFeedSync] = useState<FeedSync | null>(null);
  const areDraftsLoaded = usePersistedStore(
    useDraftStore,
    account.storage,
    UNSENT_DATA_KEYS.drafts,
  );
  const areMarkersLoaded = usePersistedStore(useReadMarkerStore, account.storage, 'readMarkers');

  useEffect(() => {
    void createFeedSync({ ...account, clock }).then(setFeedSync);
  }, [account, clock]);
  useEffect(() => feedSync?.start(), [feedSync]);

  if (!feedSync || !areDraftsLoaded || !areMarkersLoaded) return null;
  return <FeedSyncContext value={feedSync}>{children}</FeedSyncContext>;
}

export function useFeedSync(): FeedSync {
  const feedSync = use(FeedSyncContext);
  if (!feedSync) throw new Error('FeedSyncContext is missing; render inside <AccountProvider>');
  return feedSync;
}
