import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Account } from '@/client/account';
import { AccountContext, useClientState } from '@/lib/appContext';
import { useSelectedGroupStore } from '@/store/selectedGroupStore';
import { usePersistedStore } from '@/store/usePersistedStore';
import { createQueryClient } from './createQueryClient';

function AccountCache({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const isSelectionLoaded = usePersistedStore(
    useSelectedGroupStore,
    account.storage,
    'selectedGroup',
  );
  if (!isSelectionLoaded) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

/** Gives its children the signed-in account and that account's own query cache. */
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
