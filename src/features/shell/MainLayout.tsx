import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useFeedEffects } from '@/features/feed/useFeedEffects';
import { useGroupEffects } from '@/features/groups/useGroupEffects';
import { useHealthEffects } from '@/features/health/useHealthEffects';
import { useLeaderboardPrefetch } from '@/features/leaderboard/queries';
import { LiveSessionProvider } from '@/features/liveSession/LiveSessionProvider';
import { useMotivationEffects } from '@/features/motivation/useMotivationEffects';
import { useNoticeEffects } from '@/features/notices/useNoticeEffects';
import { AccountProvider } from '@/features/offline/AccountProvider';
import { useRealtimeEffects } from '@/features/offline/useRealtimeEffects';
import { useProfileEffects } from '@/features/profile/useProfileEffects';
import { useWeightEffects } from '@/features/weight/useWeightEffects';
import { usePalette } from '@/theme';

/** Each feature's subscriptions, which run whatever screen is open. */
function AccountEffects(): null {
  useRealtimeEffects();
  useProfileEffects();
  useGroupEffects();
  useHealthEffects();
  useNoticeEffects();
  useFeedEffects();
  useWeightEffects();
  useMotivationEffects();
  useLeaderboardPrefetch();
  return null;
}

export function MainLayout(): ReactElement {
  const palette = usePalette();
  return (
    <AccountProvider>
      <AccountEffects />
      <LiveSessionProvider>
        <Stack
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}
        />
      </LiveSessionProvider>
    </AccountProvider>
  );
}
