import {
  goalRoutes,
  type Absence,
  type GoalStatus,
  type StepGoal,
} from '@wayfellow/core/contracts/goals';
import type { Overview } from '@wayfellow/core/contracts/home';
import type { IsoDate } from '@wayfellow/core/dates';
import { subtractAbsence } from '@wayfellow/core/goals/absence';
import { rollOverGoalStatus, rollOverStepGoal } from '@wayfellow/core/goals/goalStatus';
import { createDatedQueryOptions, findLatestState } from './datedQuery';
import type { QueryContext, QueryDefinition } from './queryContext';
import { OVERVIEW_KEY } from './queryKeys';
import { refreshQueries } from './refreshQueries';

const GOAL_KEY = ['stepGoal'];

export function createStepGoalQuery(
  { api, queryClient }: QueryContext,
  date: IsoDate,
): QueryDefinition<StepGoal> {
  return createDatedQueryOptions(queryClient, {
    baseKey: GOAL_KEY,
    date,
    fetchData: () => api.call(goalRoutes.getStepGoal),
    rollOver: (goal) => rollOverStepGoal(goal, date),
  });
}

/** From the latest cached overview, rolled over to `date`. */
export function findCachedGoalStatus(
  { queryClient }: QueryContext,
  date: IsoDate,
): GoalStatus | undefined {
  const overview = findLatestState<Overview>(queryClient, OVERVIEW_KEY, date)?.data;
  return overview && rollOverGoalStatus(overview.goal, date);
}

async function cacheStepGoal({ queryClient }: QueryContext, goal: StepGoal): Promise<void> {
  const { days, suggestedSteps, ...status } = goal;
  // A read in flight may predate the write.
  await queryClient.cancelQueries({ queryKey: GOAL_KEY });
  // The keys hold the phone's date, which after a move west can be earlier than the member's.
  queryClient.setQueriesData({ queryKey: GOAL_KEY }, goal);
  queryClient.setQueriesData<Overview>(
    { queryKey: OVERVIEW_KEY },
    (overview) => overview && { ...overview, goal: status },
  );
  void refreshQueries(queryClient, OVERVIEW_KEY);
}

/** A null `steps` removes the goal. */
export async function updateStepGoal(context: QueryContext, steps: number | null): Promise<void> {
  const goal = await (steps === null
    ? context.api.call(goalRoutes.removeStepGoal)
    : context.api.call(goalRoutes.setStepGoal, { body: { steps } }));
  await cacheStepGoal(context, goal);
}

/** Without `oldAbsence` this adds one, and without `newAbsence` it removes one. */
export async function replaceAbsence(
  context: QueryContext,
  oldAbsence: Absence | undefined,
  newAbsence: Absence | undefined,
): Promise<void> {
  // Marking comes first, so that a rejected request removes nothing.
  for (const body of subtractAbsence(newAbsence, oldAbsence))
    await context.api.call(goalRoutes.setAbsence, { body });
  for (const query of subtractAbsence(oldAbsence, newAbsence))
    await context.api.call(goalRoutes.endAbsence, { query, body: undefined });
  await cacheStepGoal(context, await context.api.call(goalRoutes.getStepGoal));
}

export function registerGoalInvalidation({ verdicts, queryClient }: QueryContext): void {
  verdicts.subscribe(() => refreshQueries(queryClient, GOAL_KEY));
}
