import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/lib/appContext';
import { useLocalDate } from '@/lib/datedQuery';
import { refreshQueries } from '@/lib/refreshQueries';
import { showToast } from '@/store/toastStore';
import { BADGES_KEY, MOTIVATION_KEY_PART, useCheers } from './queries';

/** Announces cheers, and refetches what the group and score keys do not cover. */
export function useMotivationEffects(): void {
  const { t } = useTranslation('motivation');
  const { socket, verdicts } = useAccount();
  const queryClient = useQueryClient();
  const { refetch: refetchCheers } = useCheers();
  const localDate = useLocalDate();

  // A new date allows new cheers, finishes a day and can end a week.
  useEffect(() => {
    void queryClient.invalidateQueries(
      { predicate: ({ queryKey }) => queryKey.includes(MOTIVATION_KEY_PART) },
      { cancelRefetch: false },
    );
  }, [queryClient, localDate]);

  useEffect(() => {
    const refetchCheersAndBadges = (): Promise<void> =>
      refreshQueries(queryClient, [MOTIVATION_KEY_PART]);
    const subscriptions = [
      verdicts.subscribe(() => refreshQueries(queryClient, BADGES_KEY)),
      // Covers a cheer sent between the first fetch and the start of the socket's events.
      socket.subscribe('joined', refetchCheersAndBadges),
      socket.subscribe('group.changed', refetchCheersAndBadges),
      socket.subscribe('blocks.changed', refetchCheersAndBadges),
      socket.subscribe('cheer.received', async ({ groupId }) => {
        const { data, isSuccess } = await refetchCheers();
        const cheer = isSuccess && data.received.find((received) => received.groupId === groupId);
        if (cheer) showToast(t('cheers.received', { names: cheer.displayName }));
      }),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [socket, verdicts, queryClient, refetchCheers, t]);
}
