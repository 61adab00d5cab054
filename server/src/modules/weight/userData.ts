import type { Units } from '@wayfellow/core/contracts/accounts';
import type { IsoDate } from '@wayfellow/core/dates';
import { getFinalizationTime } from '@wayfellow/core/seasons';
import { fromGrams, toDisplayValue, toStonesAndPounds } from '@wayfellow/core/weight/grams';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { personalWeighIns, weighIns, weightGoals } from '../../db/schema/weight';
import type { Transaction } from '../../db/transaction';
import { getUser } from '../accounts';
import { authorizeJourney } from './journeys';
import { listGoals, listWeighInRows, matchJourney, toGoal, type JourneyKey } from './records';

function toUnitColumns(grams: number, units: Units): Partial<Record<Units, number>> {
  const kg = fromGrams(grams, 'kg');
  if (units === 'kg') return { kg };
  if (units === 'lb') return { kg, lb: toDisplayValue(grams, 'lb') };
  const { stones, pounds } = toStonesAndPounds(grams);
  return { kg, st: stones, lb: pounds };
}

/** The user's own weights. Lint allows only the export workflow to import this. */
export async function exportOwnWeights(
  context: ServerContext,
  userId: string,
): Promise<ExportSections> {
  const { db } = context;
  const { units } = await getUser(context, userId);
  const journeyRows = await db.select().from(weighIns).where(eq(weighIns.userId, userId));
  const personalRows = await db
    .select()
    .from(personalWeighIns)
    .where(eq(personalWeighIns.userId, userId));
  const rows = [
    ...journeyRows,
    ...personalRows.map((row) => ({ ...row, seasonId: null, isScored: false })),
  ].sort((first, second) => first.date.localeCompare(second.date));
  return {
    weightGoals: (await listGoals(db, userId)).map(toGoal),
    weighIns: rows.map(({ date, grams, seasonId, isScored }) => ({
      date,
      ...toUnitColumns(grams, units),
      seasonId,
      isScored,
    })),
  };
}

/** The member's journeys and weigh-in dates, without any weight. */
export async function listWeightKeys(
  db: Executor,
  userId: string,
): Promise<{ seasonIds: string[]; dates: IsoDate[] }> {
  const goals = await listGoals(db, userId);
  const rows = await db
    .select({ date: weighIns.date })
    .from(weighIns)
    .where(eq(weighIns.userId, userId))
    .union(
      db
        .select({ date: personalWeighIns.date })
        .from(personalWeighIns)
        .where(eq(personalWeighIns.userId, userId)),
    );
  return { seasonIds: goals.map(({ seasonId }) => seasonId), dates: rows.map(({ date }) => date) };
}

export async function eraseWeights(db: Executor, userId: string): Promise<void> {
  await db.delete(weightGoals).where(eq(weightGoals.userId, userId));
  await db.delete(personalWeighIns).where(eq(personalWeighIns.userId, userId));
}

/** A final journey's entries take no corrections, so they never replace a kept value. */
async function copyToPersonalEntries(
  db: Executor,
  key: JourneyKey,
  isFinal: boolean,
): Promise<void> {
  const rows = (await listWeighInRows(db, key)).map(({ userId, date, grams }) => ({
    userId,
    date,
    grams,
  }));
  if (rows.length === 0) return;
  await db
    .insert(personalWeighIns)
    .values(rows)
    .onConflictDoUpdate({
      target: [personalWeighIns.userId, personalWeighIns.date],
      set: { grams: isFinal ? personalWeighIns.grams : sql`excluded.grams` },
    });
}

/** Erases one goal, and its weigh-ins unless `keepWeighIns`. Returns false if there was none. */
export async function eraseJourney(
  { db, now, publish }: Transaction,
  key: JourneyKey,
  { keepWeighIns }: { keepWeighIns?: boolean },
): Promise<boolean> {
  const { goal, summary } = await authorizeJourney(db, key);
  if (!goal) return false;
  if (keepWeighIns) await copyToPersonalEntries(db, key, now >= getFinalizationTime(goal.endDate));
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
