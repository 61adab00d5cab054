import type { Goal, WeighIn } from '@wayfellow/core/contracts/weight';
import { getFinalizationTime } from '@wayfellow/core/seasons';
import { fromGrams } from '@wayfellow/core/weight/grams';
import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { weighIns, weightGoals, type GoalRow, type WeighInRow } from '../../db/schema/weight';
import { ApiError } from '../../lib/apiError';

/** Identifies one member's part in one Weight Journey. */
export interface JourneyKey {
  userId: string;
  seasonId: string;
}

export function matchJourney(
  table: typeof weightGoals | typeof weighIns,
  { userId, seasonId }: Record<keyof JourneyKey, string | Placeholder>,
): SQL | undefined {
  return and(eq(table.userId, userId), eq(table.seasonId, seasonId));
}

const KEY_PLACEHOLDERS = {
  userId: sql.placeholder('userId'),
  seasonId: sql.placeholder('seasonId'),
};

const getGoalQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(weightGoals)
    .where(matchJourney(weightGoals, KEY_PLACEHOLDERS))
    .prepare('get_weight_goal'),
);

const getWeighInsQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(weighIns)
    .where(matchJourney(weighIns, KEY_PLACEHOLDERS))
    .orderBy(weighIns.date)
    .prepare('list_weigh_ins'),
);

export async function findGoal(db: Executor, key: JourneyKey): Promise<GoalRow | undefined> {
  const [goal] = await getGoalQuery(db).execute({ ...key });
  return goal;
}

export function listGoals(db: Executor, userId: string): Promise<GoalRow[]> {
  return db
    .select()
    .from(weightGoals)
    .where(eq(weightGoals.userId, userId))
    .orderBy(weightGoals.startDate);
}

export function isFinal(goal: GoalRow, now: number): boolean {
  return now >= getFinalizationTime(goal.endDate);
}

export function listWeighInRows(db: Executor, key: JourneyKey): Promise<WeighInRow[]> {
  return getWeighInsQuery(db).execute({ ...key });
}

/** Rejects a write without a goal, or after the results have become final. */
export function assertWritable(goal: GoalRow | undefined, now: number): asserts goal is GoalRow {
  if (!goal) throw new ApiError(409, 'goal_required', 'The caller has no goal in this season');
  if (isFinal(goal, now)) {
    throw new ApiError(409, 'results_final', "The season's results are final");
  }
}

export function toGoal({ startGrams, goalGrams, userId, ...columns }: GoalRow): Goal {
  return { ...columns, startKg: fromGrams(startGrams, 'kg'), goalKg: fromGrams(goalGrams, 'kg') };
}

export function toWeighIn({ grams, userId, ...columns }: WeighInRow): WeighIn {
  return { ...columns, kg: fromGrams(grams, 'kg') };
}
