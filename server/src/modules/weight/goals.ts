import type { Goal, GoalInput } from '@wayfellow/core/contracts/weight';
import type { IsoDate } from '@wayfellow/core/dates';
import type { SeasonDates } from '@wayfellow/core/seasons';
import { isGoalLocked, isJourneyDate, toGoalGrams } from '@wayfellow/core/weight/goal';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import { weightGoals, type GoalRow } from '../../db/schema/weight';
import { runTransaction, type Transaction } from '../../db/transaction';
import { ApiError } from '../../lib/apiError';
import { listStoredWeights } from './history';
import { authorizeJourney, getJourneyLocks } from './journeys';
import { assertWritable, toGoal } from './records';
import { upsertJourneyWeighIn } from './weighIns';

/** An entry made earlier on the day of joining serves the new journey too. */
async function copyTodayEntry(tx: Transaction, viewer: Viewer, goal: GoalRow): Promise<GoalRow> {
  if (!isJourneyDate(goal, viewer.today)) return goal;
  const entry = (await listStoredWeights(tx.db, viewer.id)).find(
    ({ date }) => date === viewer.today,
  );
  if (!entry) return goal;
  await upsertJourneyWeighIn(tx, viewer, goal, entry);
  return { ...goal, firstWeighInDate: entry.date };
}

function upsertGoal(
  context: ServerContext,
  viewer: Viewer,
  seasonId: string,
  buildGoal: (currentGoal: GoalRow | undefined, season: SeasonDates) => GoalRow,
): Promise<Goal> {
  const key = { userId: viewer.id, seasonId };
  return runTransaction(context, getJourneyLocks(key), async (tx) => {
    const { db, publish } = tx;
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
    return toGoal(goal ? row : await copyTodayEntry(tx, viewer, row));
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
  const { startGrams, goalGrams } = toGoalGrams(input);
  return upsertGoal(context, viewer, seasonId, (currentGoal, { startDate, endDate }) => {
    const goal: GoalRow = {
      userId: viewer.id,
      seasonId,
      startDate,
      endDate,
      joinedDate: viewer.today,
      firstWeighInDate: null,
      forfeitedWeeks: [],
      finalPoints: null,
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
  viewer: Viewer,
  seasonId: string,
  isRanked: boolean,
): Promise<Goal> {
  return upsertGoal(context, viewer, seasonId, (currentGoal) => {
    assertWritable(currentGoal, context.clock.now());
    return { ...currentGoal, isRanked };
  });
}
