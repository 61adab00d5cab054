import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ProfilePhotoProvider } from '@/components/ProfilePhotoProvider';
import { SheetProvider } from '@/components/sheet/SheetProvider';
import { AccountContext, useClientState } from '@/hooks/appContext';

/** Gives its children the signed-in account and its query cache. It starts and stops nothing. */
export function AccountProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { account } = useClientState();
  return (
    account && (
      <AccountContext key={account.userId} value={account}>
        <QueryClientProvider client={account.queryClient}>
          <ProfilePhotoProvider>
            <SheetProvider>{children}</SheetProvider>
          </ProfilePhotoProvider>
        </QueryClientProvider>
      </AccountContext>
    )
  );
}
