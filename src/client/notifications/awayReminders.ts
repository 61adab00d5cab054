import type { Clock } from '@wayfellow/core/clock';
import { findAbsence } from '@wayfellow/core/goals/absence';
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
  const absences = findCachedGoalStatus(context, toLocalDate(now))?.absences ?? [];
  return reminders.filter(({ showAt }) => !findAbsence(absences, toLocalDate(showAt)));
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
    return JSON.stringify([status?.steps, status?.today.goalSteps, status?.absences, isMet]);
  }

  let previousStatus = serializeStatus();
  return subscribeToQueryData(context.queryClient, OVERVIEW_KEY, () => {
    const status = serializeStatus();
    if (status === previousStatus) return;
    previousStatus = status;
    listener();
  });
}
