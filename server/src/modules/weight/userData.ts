import { and, eq, isNull } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { weighIns, weightGoals } from '../../db/schema/weight';
import type { Transaction } from '../../db/transaction';
import { authorizeJourney } from './journeys';
import { matchJourney, toGoal, toWeighIn, type JourneyKey } from './records';

/** The user's own weights. Lint allows only the export workflow to import this. */
export async function exportOwnWeights(
  { db }: ServerContext,
  userId: string,
): Promise<ExportSections> {
  const goalRows = await db
    .select()
    .from(weightGoals)
    .where(eq(weightGoals.userId, userId))
    .orderBy(weightGoals.startDate);
  const weighInRows = await db
    .select()
    .from(weighIns)
    .where(eq(weighIns.userId, userId))
    .orderBy(weighIns.date);
  return { weightGoals: goalRows.map(toGoal), weighIns: weighInRows.map(toWeighIn) };
}

export async function eraseWeights(db: Executor, userId: string): Promise<void> {
  await db.delete(weightGoals).where(eq(weightGoals.userId, userId));
}

/** Erases one goal with its weigh-ins. Returns false if there was none. */
export async function eraseJourney(
  { db, publish }: Transaction,
  key: JourneyKey,
): Promise<boolean> {
  const { goal, summary } = await authorizeJourney(db, key);
  if (!goal) return false;
  await db.delete(weightGoals).where(matchJourney(weightGoals, key));
  if (goal.isRanked && summary.group) publish('group.changed', { groupId: summary.group.id });
  return true;
}

/** For a cancelled season. A former member who had already weighed in keeps their journey. */
export async function eraseUnusedGoals(db: Executor, seasonId: string): Promise<void> {
  await db
    .delete(weightGoals)
    .where(and(eq(weightGoals.seasonId, seasonId), isNull(weightGoals.firstWeighInDate)));
}
