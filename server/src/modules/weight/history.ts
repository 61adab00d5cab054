import type { HistoryEntry } from '@wayfellow/core/contracts/weight';
import { fromGrams } from '@wayfellow/core/weight/grams';
import { mergeByDate } from '@wayfellow/core/weight/history';
import { calculateTrend, type DatedWeight } from '@wayfellow/core/weight/trend';
import { and, desc, eq } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { personalWeighIns, weighIns, weightGoals } from '../../db/schema/weight';

/** In order of precedence: personal entries, then those of the journey that ends last. */
export async function listStoredWeights(db: Executor, userId: string): Promise<DatedWeight[]> {
  const personalRows = await db
    .select({ date: personalWeighIns.date, grams: personalWeighIns.grams })
    .from(personalWeighIns)
    .where(eq(personalWeighIns.userId, userId));
  const journeyRows = await db
    .select({ date: weighIns.date, grams: weighIns.grams })
    .from(weighIns)
    .innerJoin(
      weightGoals,
      and(eq(weightGoals.userId, weighIns.userId), eq(weightGoals.seasonId, weighIns.seasonId)),
    )
    .where(eq(weighIns.userId, userId))
    .orderBy(desc(weightGoals.endDate), weightGoals.seasonId);
  return [...personalRows, ...journeyRows];
}

export async function getHistory(db: Executor, userId: string): Promise<HistoryEntry[]> {
  const entries = mergeByDate(await listStoredWeights(db, userId));
  return calculateTrend(entries).map(({ date, grams, trendGrams, otherGrams }) => ({
    date,
    kg: fromGrams(grams, 'kg'),
    trendKg: fromGrams(trendGrams, 'kg'),
    otherKg: otherGrams.map((value) => fromGrams(value, 'kg')),
  }));
}
