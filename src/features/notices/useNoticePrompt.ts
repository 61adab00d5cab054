import { usePathname } from 'expo-router';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useAccount, useServices } from '@/hooks/appContext';
import { useGroups } from '@/hooks/queries';
import { useNotifier } from '@/hooks/useNotifier';
import { toLocalDate } from '@/lib/format';
import { findCachedGoalStatus } from '@/queries/goals';
import { subscribeToQueryData } from '@/queries/queryContext';
import { OVERVIEW_KEY } from '@/queries/queryKeys';

const PROMPT_PATHS = ['/', '/challenges'];

/** Reads the cache, because a query observer here would refetch the overview while Home is hidden. */
function useHasStepGoal(): boolean {
  const account = useAccount();
  const { clock } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => subscribeToQueryData(account.queryClient, OVERVIEW_KEY, onChange),
    [account],
  );
  return useSyncExternalStore(subscribe, () =>
    Boolean(findCachedGoalStatus(account, toLocalDate(clock.now()))?.steps),
  );
}

/**
 * Prompts once: when the member is back on Home with a group or a step goal, so that there is
 * something to be told about and no task is interrupted.
 */
export function useNoticePrompt(): void {
  const notifier = useNotifier();
  const hasGroup = Boolean(useGroups().data?.length);
  const hasStepGoal = useHasStepGoal();
  const canPrompt = PROMPT_PATHS.includes(usePathname()) && (hasGroup || hasStepGoal);

  useEffect(() => {
    if (!canPrompt) return;
    void notifier.preferences.read().then(async ({ hasRequestedPermission }) => {
      if (!hasRequestedPermission) await notifier.requestPermission();
    });
  }, [notifier, canPrompt]);
}
