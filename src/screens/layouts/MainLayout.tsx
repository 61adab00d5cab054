import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Deferred } from '@/components/Deferred';
import { goBack } from '@/components/PageFrame';
import { usePendingInviteRedirect } from '@/features/groups/invite/usePendingInviteRedirect';
import { MilestoneBanner } from '@/features/motivation/milestones/MilestoneBanner';
import { useCheerToasts } from '@/features/motivation/useCheerToasts';
import { useNoticePrompt } from '@/features/notices/useNoticePrompt';
import { useNoticeTaps } from '@/features/notices/useNoticeTaps';
import { usePalette } from '@/theme';
import { AccountProvider } from './AccountProvider';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

/** The subscriptions that need the router or the screen. All others belong to the account. */
function ScreenSubscriptions(): null {
  usePendingInviteRedirect();
  useNoticeTaps();
  useNoticePrompt();
  useCheerToasts();
  return null;
}

export function MainLayout(): ReactElement {
  const palette = usePalette();
  return (
    <AccountProvider>
      <ScreenSubscriptions />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}
        screenLayout={({ children }) => (
          <ScreenErrorBoundary onBack={goBack}>{children}</ScreenErrorBoundary>
        )}
      />
      <Deferred>
        <MilestoneBanner />
      </Deferred>
    </AccountProvider>
  );
}
