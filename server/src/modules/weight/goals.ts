import type { Goal, GoalInput } from '@wayfellow/core/contracts/weight';
import type { IsoDate } from '@wayfellow/core/dates';
import type { SeasonDates } from '@wayfellow/core/seasons';
import { isGoalLocked, toGoalGrams } from '@wayfellow/core/weight/goal';
import type { Viewer } from '../../access';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../database';
import { ApiError } from '../../lib/apiError';
import { lockJourney } from './journeys';
import { assertWritable, toGoal, type JourneyKey } from './records';
import { weightGoals, type GoalRow } from './tables';

async function upsertGoal(
  { db, events }: ServerContext,
  key: JourneyKey,
  buildGoal: (currentGoal: GoalRow | undefined, season: SeasonDates) => GoalRow,
): Promise<Goal> {
  const { savedGoal, group, wasRanked } = await runTransaction(db, async (tx) => {
    const { goal, summary } = await lockJourney(tx, key);
    const row = buildGoal(goal, summary);
    await tx
      .insert(weightGoals)
      .values(row)
      .onConflictDoUpdate({ target: [weightGoals.userId, weightGoals.seasonId], set: row });
    return { savedGoal: row, group: summary.group, wasRanked: goal?.isRanked ?? false };
  });
  // Only entering or leaving the standings is announced; any other event would reveal private activity.
  if (group && savedGoal.isRanked !== wasRanked) {
    events.publish('group.changed', { groupId: group.id });
  }
  return toGoal(savedGoal);
}

function assertWeightsEditable(goal: GoalRow, today: IsoDate): void {
  if (today > goal.endDate) throw new ApiError(409, 'season_ended', 'This journey has ended.');
  if (isGoalLocked(goal.firstWeighInDate, today)) {
    throw new ApiError(
      409,
      'goal_locked',
      'Your goal was locked when the day of your first weigh-in ended.',
    );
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
