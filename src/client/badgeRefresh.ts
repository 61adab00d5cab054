import { SECOND_MS } from '@wayfellow/core/dates';
import { combineSubscriptions } from '@/lib/listeners';
import { createBadgesQuery } from '@/queries/motivation';
import type { Unsubscribe } from '@/services/clientServices';
import type { Account } from './account';

/** After a sync's last verdict, and after the celebration of a reached target. */
const BADGE_DELAY_MS = 2 * SECOND_MS;

/** Updates the cached badges after a verdict, so that any screen can announce a new one. */
export function startBadgeRefresh(account: Account): Unsubscribe {
  const { queryClient, healthSync, verdicts } = account;
  const query = createBadgesQuery(account);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshBadges(evidenceId: string): void {
    const badges = healthSync.findBadges(evidenceId);
    if (badges) queryClient.setQueryData(query.queryKey, badges);
    else void queryClient.prefetchQuery(query);
  }

  return combineSubscriptions([
    verdicts.subscribe(({ id }) => {
      clearTimeout(timer);
      timer = setTimeout(refreshBadges, BADGE_DELAY_MS, id);
    }),
    () => clearTimeout(timer),
  ]);
}
