import type { Clock } from '@wayfellow/core/clock';
import { isInAbsence } from '@wayfellow/core/goals/absence';
import { isGoalMet } from '@wayfellow/core/goals/goalDays';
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

/** Calls `listener` when the member's goal or days away change, or today's goal is met. */
export function subscribeToGoalChanges(
  context: QueryContext,
  clock: Clock,
  listener: () => void,
): Unsubscribe {
  function serializeStatus(): string {
    const status = findCachedGoalStatus(context, toLocalDate(clock.now()));
    const isMet = status !== undefined && isGoalMet(status.today);
    return JSON.stringify([status?.steps, status?.today.goalSteps, status?.away, isMet]);
  }

  let previousStatus = serializeStatus();
  return subscribeToQueryData(context.queryClient, OVERVIEW_KEY, () => {
    const status = serializeStatus();
    if (status === previousStatus) return;
    previousStatus = status;
    listener();
  });
}
