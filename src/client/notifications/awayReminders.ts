import type { Clock } from '@wayfellow/core/clock';
import { isInAbsence } from '@wayfellow/core/goals/absence';
import { toLocalDate } from '@/lib/format';
import { findCachedGoalStatus } from '@/queries/goals';
import { subscribeToQueryData, type QueryContext } from '@/queries/queryContext';
import { OVERVIEW_KEY } from '@/queries/queryKeys';
import type { Unsubscribe } from '@/services/clientServices';
import type { ScheduledNotice } from '@/services/pushService';

export function omitAwayReminders(
  context: QueryContext,
  reminders: readonly ScheduledNotice[],
  now: number,
): ScheduledNotice[] {
  const absence = findCachedGoalStatus(context, toLocalDate(now))?.away ?? null;
  return reminders.filter(({ showAt }) => !isInAbsence(absence, toLocalDate(showAt)));
}

/** Calls `listener` when the member's days away change. */
export function subscribeToAbsence(
  context: QueryContext,
  clock: Clock,
  listener: () => void,
): Unsubscribe {
  const serializeAbsence = (): string =>
    JSON.stringify(findCachedGoalStatus(context, toLocalDate(clock.now()))?.away ?? null);
  let previousAbsence = serializeAbsence();
  return subscribeToQueryData(context.queryClient, OVERVIEW_KEY, () => {
    if (serializeAbsence() === previousAbsence) return;
    previousAbsence = serializeAbsence();
    listener();
  });
}
