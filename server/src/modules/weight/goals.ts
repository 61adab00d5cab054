import type { Goal, GoalInput } from '@wayfellow/core/contracts/weight';
import type { IsoDate } from '@wayfellow/core/dates';
import type { SeasonDates } from '@wayfellow/core/seasons';
import { isGoalLocked, toGoalGrams } from '@wayfellow/core/weight/goal';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import { weightGoals, type GoalRow } from '../../db/schema/weight';
import { runTransaction } from '../../db/transaction';
import { ApiError } from '../../lib/apiError';
import { authorizeJourney, getJourneyLocks } from './journeys';
import { assertWritable, toGoal, type JourneyKey } from './records';

function upsertGoal(
  context: ServerContext,
  key: JourneyKey,
  buildGoal: (currentGoal: GoalRow | undefined, season: SeasonDates) => GoalRow,
): Promise<Goal> {
  return runTransaction(context, getJourneyLocks(key), async ({ db, publish }) => {
    const { goal, summary } = await authorizeJourney(db, key);
    const row = buildGoal(goal, summary);
    await db
      .insert(weightGoals)
      .values(row)
      .onConflictDoUpdate({ target: [weightGoals.userId, weightGoals.seasonId], set: row });
    // Only entering or leaving the standings is announced; any other event would reveal private activity.
    if (summary.group && row.isRanked !== (goal?.isRanked ?? false)) {
      publish('group.changed', { groupId: summary.group.id });
    }
    return toGoal(row);
  });
}

function assertWeightsEditable(goal: GoalRow, today: IsoDate): void {
  if (today > goal.endDate)
    throw new ApiError(409, 'season_ended', `The season ended on ${goal.endDate}`);
  if (isGoalLocked(goal.firstWeighInDate, today)) {
    throw new ApiError(409, 'goal_locked', 'startKg and goalKg are locked after firstWeighInDate');
  }
}

export function setGoal(
  context: ServerContext,
  viewer: Viewer,
  seasonId: string,
  input: GoalInput,
): Promise<Goal> {
  const key = { userId: viewer.id, seasonId };
  const { startGrams, goalGrams } = toGoalGrams(input);
  return upsertGoal(context, key, (currentGoal, { startDate, endDate }) => {
    const goal: GoalRow = {
      ...key,
      startDate,
      endDate,
      joinedDate: viewer.today,
      firstWeighInDate: null,
      forfeitedWeeks: [],
      ...currentGoal,
      startGrams,
      goalGrams,
      isRanked: input.isRanked ?? currentGoal?.isRanked ?? true,
    };
    if (startGrams !== currentGoal?.startGrams || goalGrams !== currentGoal.goalGrams) {
      assertWeightsEditable(goal, viewer.today);
    }
    assertWritable(goal, context.clock.now());
    return goal;
  });
}

export function setRanking(
  context: ServerContext,
  key: JourneyKey,
  isRanked: boolean,
): Promise<Goal> {
  return upsertGoal(context, key, (currentGoal) => {
    assertWritable(currentGoal, context.clock.now());
    return { ...currentGoal, isRanked };
  });
}
