import type { Goal, WeighIn } from '@wayfellow/core/contracts/weight';
import { getFinalizationTime } from '@wayfellow/core/seasons';
import { fromGrams } from '@wayfellow/core/weight/grams';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database';
import { ApiError } from '../../lib/apiError';
import { weighIns, weightGoals, type GoalRow, type WeighInRow } from './tables';

/** Identifies one member's part in one Weight Journey. */
export interface JourneyKey {
  userId: string;
  seasonId: string;
}

export function matchJourney(
  table: typeof weightGoals | typeof weighIns,
  { userId, seasonId }: JourneyKey,
): SQL | undefined {
  return and(eq(table.userId, userId), eq(table.seasonId, seasonId));
}

export async function findGoal(db: Executor, key: JourneyKey): Promise<GoalRow | undefined> {
  const [goal] = await db.select().from(weightGoals).where(matchJourney(weightGoals, key));
  return goal;
}

export function listWeighInRows(db: Executor, key: JourneyKey): Promise<WeighInRow[]> {
  return db.select().from(weighIns).where(matchJourney(weighIns, key)).orderBy(weighIns.date);
}

/** Refuses a write without a goal, or after the results have become final. */
export function assertWritable(goal: GoalRow | undefined, now: number): asserts goal is GoalRow {
  if (!goal) throw new ApiError(409, 'goal_required', 'Set your goal for this journey first.');
  if (now >= getFinalizationTime(goal.endDate)) {
    throw new ApiError(409, 'results_final', "This journey's results are final.");
  }
}

export function toGoal({ startGrams, goalGrams, userId, ...columns }: GoalRow): Goal {
  return { ...columns, startKg: fromGrams(startGrams, 'kg'), goalKg: fromGrams(goalGrams, 'kg') };
}

export function toWeighIn({ grams, userId, ...columns }: WeighInRow): WeighIn {
  return { ...columns, kg: fromGrams(grams, 'kg') };
}
