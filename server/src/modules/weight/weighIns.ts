import type { IsoDate } from '@wayfellow/core/dates';
import { isGoalLocked } from '@wayfellow/core/weight/goal';
import { getScoringDeadline, scoreJourney } from '@wayfellow/core/weight/journeyScore';
import type { DatedWeight } from '@wayfellow/core/weight/trend';
import { and, inArray } from 'drizzle-orm';
import type { Actor } from '../../access/access';
import type { Executor } from '../../db/connection';
import { weighIns, weightGoals, type GoalRow, type WeighInRow } from '../../db/schema/weight';
import type { Transaction } from '../../db/transaction';
import { getDayEnd } from '../../lib/memberCalendar';
import { isFinal, listWeighInRows, matchJourney } from './records';

// Nothing in this file publishes an event: its timing would tell friends when somebody weighed in.

/** A member's journey as it was before the write in progress. */
interface JourneySnapshot {
  actor: Actor;
  goal: GoalRow;
  rows: WeighInRow[];
  now: number;
}

function isWeekClosed({ actor, goal, now }: JourneySnapshot, date: IsoDate): boolean {
  return now > getScoringDeadline(goal.startDate, date, (day) => getDayEnd(actor.calendar, day));
}

/** Taking an entry out of a closed week moves averages, which must not earn a past week points. */
async function forfeitPastWeeks(db: Executor, snapshot: JourneySnapshot): Promise<void> {
  const { actor, goal, rows } = snapshot;
  const forfeitedWeeks = scoreJourney({ ...goal, weighIns: rows }, actor.today)
    .weeks.filter(
      (week) => week.progressPoints === 0 && week.outcome !== 'open' && week.outcome !== 'empty',
    )
    .map((week) => week.weekNumber);
  await db.update(weightGoals).set({ forfeitedWeeks }).where(matchJourney(weightGoals, goal));
}

async function updateFirstWeighInDate(
  db: Executor,
  { actor, goal }: JourneySnapshot,
): Promise<void> {
  if (isGoalLocked(goal.firstWeighInDate, actor.today)) return;
  const [firstRow] = await listWeighInRows(db, goal);
  await db
    .update(weightGoals)
    .set({ firstWeighInDate: firstRow?.date ?? null })
    .where(matchJourney(weightGoals, goal));
}

/** An unranked or former member has no row in the final results, so the goal keeps the total. */
async function storeFinalPoints(
  db: Executor,
  { actor, goal, rows }: JourneySnapshot,
): Promise<void> {
  const finalPoints = scoreJourney({ ...goal, weighIns: rows }, actor.today).total;
  await db.update(weightGoals).set({ finalPoints }).where(matchJourney(weightGoals, goal));
}

/** The caller has checked that the journey is not final and takes `date`. */
export async function upsertJourneyWeighIn(
  { db, now }: Transaction,
  actor: Actor,
  goal: GoalRow,
  { date, grams }: DatedWeight,
): Promise<WeighInRow> {
  const rows = await listWeighInRows(db, goal);
  const currentRow = rows.find((row) => row.date === date);
  // A retry is not a change, so it stays scored however late it arrives.
  if (currentRow?.grams === grams) return currentRow;

  const snapshot = { actor, goal, rows, now };
  const { userId, seasonId } = goal;
  const row = { userId, seasonId, date, grams, isScored: !isWeekClosed(snapshot, date) };
  if (currentRow?.isScored && !row.isScored) await forfeitPastWeeks(db, snapshot);
  await db
    .insert(weighIns)
    .values(row)
    .onConflictDoUpdate({ target: [weighIns.userId, weighIns.seasonId, weighIns.date], set: row });
  await updateFirstWeighInDate(db, snapshot);
  return row;
}

export async function eraseJourneyWeighIns(
  { db, now }: Transaction,
  actor: Actor,
  goal: GoalRow,
  shouldErase: (row: WeighInRow) => boolean,
): Promise<void> {
  const snapshot = { actor, goal, rows: await listWeighInRows(db, goal), now };
  const erasedRows = snapshot.rows.filter(shouldErase);
  if (erasedRows.length === 0) return;

  if (isFinal(goal, now) && goal.finalPoints === null) await storeFinalPoints(db, snapshot);
  if (erasedRows.some(({ date, isScored }) => isScored && isWeekClosed(snapshot, date))) {
    await forfeitPastWeeks(db, snapshot);
  }
  const dates = erasedRows.map(({ date }) => date);
  await db.delete(weighIns).where(and(matchJourney(weighIns, goal), inArray(weighIns.date, dates)));
  await updateFirstWeighInDate(db, snapshot);
}
