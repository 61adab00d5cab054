import type { WeighIn } from '@wayfellow/core/contracts/weight';
import type { IsoDate } from '@wayfellow/core/dates';
import { isGoalLocked } from '@wayfellow/core/weight/goal';
import { toGrams } from '@wayfellow/core/weight/grams';
import { getScoringDeadline, scoreJourney } from '@wayfellow/core/weight/journeyScore';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { weighIns, weightGoals, type GoalRow, type WeighInRow } from '../../db/schema/weight';
import { runTransaction, type Transaction } from '../../db/transaction';
import { createFieldError } from '../../lib/apiError';
import { getDayEnd } from '../../lib/memberCalendar';
import { authorizeJourney, getJourneyLocks } from './journeys';
import { assertWritable, listWeighInRows, matchJourney, toWeighIn } from './records';

// Nothing in this file publishes an event: its timing would tell friends when somebody weighed in.

interface WeighInAddress {
  seasonId: string;
  date: IsoDate;
}

/** A member's journey as it was before the write in progress. */
interface JourneySnapshot {
  viewer: Viewer;
  goal: GoalRow;
  rows: WeighInRow[];
  now: number;
}

function isWeekClosed({ viewer, goal, now }: JourneySnapshot, date: IsoDate): boolean {
  return now > getScoringDeadline(goal.startDate, date, (day) => getDayEnd(viewer.calendar, day));
}

/** Taking an entry out of a closed week moves averages, which must not earn a past week points. */
async function forfeitPastWeeks(db: Executor, snapshot: JourneySnapshot): Promise<void> {
  const { viewer, goal, rows } = snapshot;
  const forfeitedWeeks = scoreJourney({ ...goal, weighIns: rows }, viewer.today)
    .weeks.filter(
      (week) => week.progressPoints === 0 && week.outcome !== 'open' && week.outcome !== 'empty',
    )
    .map((week) => week.weekNumber);
  await db.update(weightGoals).set({ forfeitedWeeks }).where(matchJourney(weightGoals, goal));
}

async function updateFirstWeighInDate(
  db: Executor,
  { viewer, goal }: JourneySnapshot,
): Promise<void> {
  if (isGoalLocked(goal.firstWeighInDate, viewer.today)) return;
  const [firstRow] = await listWeighInRows(db, goal);
  await db
    .update(weightGoals)
    .set({ firstWeighInDate: firstRow?.date ?? null })
    .where(matchJourney(weightGoals, goal));
}

function assertAcceptedDate(goal: GoalRow, date: IsoDate, today: IsoDate): void {
  if (date < goal.startDate || date > goal.endDate) {
    throw createFieldError(
      'date',
      `Expected ${goal.startDate} to ${goal.endDate}`,
      'date_outside_season',
    );
  }
  if (date < goal.joinedDate)
    throw createFieldError(
      'date',
      `Expected joinedDate ${goal.joinedDate} or later`,
      'date_before_goal',
    );
  if (date > today)
    throw createFieldError('date', `Expected a date up to ${today}`, 'day_not_started');
}

export function saveWeighIn(
  context: ServerContext,
  viewer: Viewer,
  { seasonId, date }: WeighInAddress,
  kg: number,
): Promise<WeighIn> {
  const key = { userId: viewer.id, seasonId };
  const grams = toGrams(kg, 'kg');
  return runTransaction(context, getJourneyLocks(key), async ({ db, now }) => {
    const { goal } = await authorizeJourney(db, key);
    const rows = await listWeighInRows(db, key);
    const currentRow = rows.find((row) => row.date === date);
    // A retry is not a change, so it stays scored however late it arrives.
    if (currentRow?.grams === grams) return toWeighIn(currentRow);

    assertWritable(goal, now);
    assertAcceptedDate(goal, date, viewer.today);
    const snapshot = { viewer, goal, rows, now };
    const row = { ...key, date, grams, isScored: !isWeekClosed(snapshot, date) };
    if (!row.isScored) await forfeitPastWeeks(db, snapshot);
    await db
      .insert(weighIns)
      .values(row)
      .onConflictDoUpdate({
        target: [weighIns.userId, weighIns.seasonId, weighIns.date],
        set: row,
      });
    await updateFirstWeighInDate(db, snapshot);
    return toWeighIn(row);
  });
}

/** The caller holds the locks from `getJourneyLocks`. */
export async function eraseWeighIn(
  { db, now }: Transaction,
  viewer: Viewer,
  { seasonId, date }: WeighInAddress,
): Promise<void> {
  const key = { userId: viewer.id, seasonId };
  const { goal } = await authorizeJourney(db, key);
  if (!goal) return;
  const snapshot = { viewer, goal, rows: await listWeighInRows(db, key), now };
  if (isWeekClosed(snapshot, date)) await forfeitPastWeeks(db, snapshot);
  await db.delete(weighIns).where(and(matchJourney(weighIns, key), eq(weighIns.date, date)));
  await updateFirstWeighInDate(db, snapshot);
}
