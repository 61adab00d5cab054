import { focusManager, onlineManager, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Account } from '@/client/account';
import { FeedSyncProvider } from '@/features/feed/FeedSyncProvider';
import { AccountContext, useAccount, useClientState, useServices } from '@/lib/appContext';
import { useSelectedGroupStore } from '@/store/selectedGroupStore';
import { usePersistedStore } from '@/store/usePersistedStore';
import { createQueryClient } from './createQueryClient';
import { createPersistOptions } from './queryPersistence';

/** Makes stale queries refetch when the signal returns or the app comes to the foreground. */
function useRefetchTriggers(): void {
  const { network } = useServices();
  useEffect(() => {
    onlineManager.setOnline(network.isOnline());
    const unsubscribeFromNetwork = network.subscribe((isOnline) =>
      onlineManager.setOnline(isOnline),
    );
    const appStateSubscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [network]);
}

function RestoreGate({ children }: { children: ReactNode }): ReactNode {
  const { storage } = useAccount();
  const isRestoringQueries = useIsRestoring();
  const isSelectionLoaded = usePersistedStore(useSelectedGroupStore, storage, 'selectedGroup');
  return isSelectionLoaded && !isRestoringQueries ? children : null;
}

function AccountCache({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(account.storage));
  useRefetchTriggers();
  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <FeedSyncProvider>
          <RestoreGate>{children}</RestoreGate>
        </FeedSyncProvider>
      </PersistQueryClientProvider>
    </AccountContext>
  );
}

/** Gives its children the signed-in account, with that account's caches restored from storage. */
export function AccountProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { account } = useClientState();
  return (
    account && (
      <AccountCache key={account.userId} account={account}>
        {children}
      </AccountCache>
    )
  );
}
