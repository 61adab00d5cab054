import type { SavedEntry, WeighIn } from '@wayfellow/core/contracts/weight';
import type { IsoDate } from '@wayfellow/core/dates';
import { isJourneyDate } from '@wayfellow/core/weight/goal';
import { fromGrams, toGrams } from '@wayfellow/core/weight/grams';
import type { DatedWeight } from '@wayfellow/core/weight/trend';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import { personalWeighIns, type GoalRow } from '../../db/schema/weight';
import { runTransaction, type Transaction } from '../../db/transaction';
import { createFieldError } from '../../lib/apiError';
import { listStoredWeights } from './history';
import { authorizeJourney, getHistoryLocks } from './journeys';
import { assertWritable, isFinal, listGoals, listWeighInRows, toWeighIn } from './records';
import { upsertJourneyWeighIn } from './weighIns';

interface EntryInput {
  date: IsoDate;
  kg: number;
}

function assertDayStarted(date: IsoDate, today: IsoDate): void {
  if (date > today)
    throw createFieldError('date', `Expected a date up to ${today}`, 'day_not_started');
}

function assertJourneyDate(goal: GoalRow, date: IsoDate): void {
  if (date < goal.startDate || date > goal.endDate) {
    throw createFieldError(
      'date',
      `Expected ${goal.startDate} to ${goal.endDate}`,
      'date_outside_season',
    );
  }
  if (date < goal.joinedDate) {
    throw createFieldError(
      'date',
      `Expected joinedDate ${goal.joinedDate} or later`,
      'date_before_goal',
    );
  }
}

/** Writes `weight` to every running journey that takes its date, or else as a personal entry. */
async function upsertEntry(
  tx: Transaction,
  viewer: Viewer,
  weight: DatedWeight,
): Promise<SavedEntry> {
  const { db, now } = tx;
  const { date, grams } = weight;
  const journeys: SavedEntry['journeys'] = [];
  for (const goal of await listGoals(db, viewer.id)) {
    if (isFinal(goal, now) || !isJourneyDate(goal, date)) continue;
    const { seasonId, isScored } = await upsertJourneyWeighIn(tx, viewer, goal, weight);
    journeys.push({ seasonId, isScored });
  }

  if (journeys.length === 0) {
    await db
      .insert(personalWeighIns)
      .values({ userId: viewer.id, date, grams })
      .onConflictDoNothing();
  }
  // An existing personal entry takes precedence in the history, so it follows every correction.
  await db
    .update(personalWeighIns)
    .set({ grams })
    .where(and(eq(personalWeighIns.userId, viewer.id), eq(personalWeighIns.date, date)));
  return { date, kg: fromGrams(grams, 'kg'), journeys };
}

export function saveHistoryEntry(
  context: ServerContext,
  viewer: Viewer,
  { date, kg }: EntryInput,
): Promise<SavedEntry> {
  assertDayStarted(date, viewer.today);
  return runTransaction(context, getHistoryLocks(viewer.id), (tx) =>
    upsertEntry(tx, viewer, { date, grams: toGrams(kg, 'kg') }),
  );
}

/** Like `saveHistoryEntry`, but rejects an entry that the journey `seasonId` does not take. */
export function saveWeighIn(
  context: ServerContext,
  viewer: Viewer,
  seasonId: string,
  { date, kg }: EntryInput,
): Promise<WeighIn> {
  const key = { userId: viewer.id, seasonId };
  const weight = { date, grams: toGrams(kg, 'kg') };
  return runTransaction(context, getHistoryLocks(viewer.id), async (tx) => {
    const { goal } = await authorizeJourney(tx.db, key);
    const currentRow = (await listWeighInRows(tx.db, key)).find((row) => row.date === date);
    // A retry succeeds even after the results have become final.
    if (currentRow?.grams === weight.grams) return toWeighIn(currentRow);

    assertWritable(goal, tx.now);
    assertJourneyDate(goal, date);
    assertDayStarted(date, viewer.today);
    const row = await upsertJourneyWeighIn(tx, viewer, goal, weight);
    await upsertEntry(tx, viewer, weight);
    return toWeighIn(row);
  });
}

/** Imported entries reach no journey, and never replace an existing entry. */
export function importHistory(
  context: ServerContext,
  viewer: Viewer,
  entries: readonly EntryInput[],
): Promise<void> {
  for (const { date } of entries) assertDayStarted(date, viewer.today);
  return runTransaction(context, { actorId: viewer.id }, async ({ db }) => {
    const storedDates = new Set((await listStoredWeights(db, viewer.id)).map(({ date }) => date));
    const rows = entries
      .filter(({ date }) => !storedDates.has(date))
      .map(({ date, kg }) => ({ userId: viewer.id, date, grams: toGrams(kg, 'kg') }));
    if (rows.length > 0) await db.insert(personalWeighIns).values(rows).onConflictDoNothing();
  });
}
