import type { IsoDate } from '@wayfellow/core/dates';
import { getEarliestOpenDate } from '@wayfellow/core/evidence/compactDay';
import { calculateGoalCheckpoint } from '@wayfellow/core/goals/goalStatus';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/preparedQuery';
import { goalCheckpoints } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { getGoalHistory } from './readGoals';

const getNextDateQuery = definePreparedQuery((db) =>
  db
    .select({ nextDate: goalCheckpoints.nextDate })
    .from(goalCheckpoints)
    .where(eq(goalCheckpoints.userId, sql.placeholder('userId')))
    .prepare('get_goal_checkpoint_date'),
);

/** Recalculates the locked user's checkpoint if a week has closed since, or if it covers `changedDate`. */
export async function updateGoalCheckpoint(
  { db, now }: Transaction,
  userId: string,
  changedDate: IsoDate,
): Promise<void> {
  const nextDate = getEarliestOpenDate(now);
  const [stored] = await getNextDateQuery(db).execute({ userId });
  if (stored?.nextDate === nextDate && changedDate >= nextDate) return;
  const history = await getGoalHistory(db, userId, '-infinity');
  const checkpoint = calculateGoalCheckpoint({ ...history, checkpoint: null }, nextDate);
  await db
    .insert(goalCheckpoints)
    .values({ userId, ...checkpoint })
    .onConflictDoUpdate({ target: goalCheckpoints.userId, set: checkpoint });
}
