import type { WeighIn } from '@wayfellow/core/contracts/weight';
import type { IsoDate } from '@wayfellow/core/dates';
import { isGoalLocked } from '@wayfellow/core/weight/goal';
import { toGrams } from '@wayfellow/core/weight/grams';
import { getScoringDeadline, scoreJourney } from '@wayfellow/core/weight/journeyScore';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../../access';
import type { ServerContext } from '../../context';
import { runTransaction, type Executor } from '../../database';
import { createFieldError } from '../../lib/apiError';
import { getDayEnd } from '../../lib/memberCalendar';
import { finalizeDueSeasons } from '../seasons/finalize';
import { lockJourney } from './journeys';
import { assertWritable, listWeighInRows, matchJourney, toWeighIn } from './records';
import { weighIns, weightGoals, type GoalRow, type WeighInRow } from './tables';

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
async function forfeitPastWeeks(tx: Executor, snapshot: JourneySnapshot): Promise<void> {
  const { viewer, goal, rows } = snapshot;
  const forfeitedWeeks = scoreJourney({ ...goal, weighIns: rows }, viewer.today)
    .weeks.filter(
      (week) => week.progressPoints === 0 && week.outcome !== 'open' && week.outcome !== 'empty',
    )
    .map((week) => week.weekNumber);
  await tx.update(weightGoals).set({ forfeitedWeeks }).where(matchJourney(weightGoals, goal));
}

async function updateFirstWeighInDate(
  tx: Executor,
  { viewer, goal }: JourneySnapshot,
): Promise<void> {
  if (isGoalLocked(goal.firstWeighInDate, viewer.today)) return;
  const [firstRow] = await listWeighInRows(tx, goal);
  await tx
    .update(weightGoals)
    .set({ firstWeighInDate: firstRow?.date ?? null })
    .where(matchJourney(weightGoals, goal));
}

function assertAcceptedDate(goal: GoalRow, date: IsoDate, today: IsoDate): void {
  if (date < goal.startDate || date > goal.endDate) {
    throw createFieldError('date', 'That day is outside this journey.');
  }
  if (date < goal.joinedDate)
    throw createFieldError('date', 'That day is before you set your goal.');
  if (date > today) throw createFieldError('date', "That day hasn't begun yet.");
}

export function saveWeighIn(
  { db, clock }: ServerContext,
  viewer: Viewer,
  { seasonId, date }: WeighInAddress,
  kg: number,
): Promise<WeighIn> {
  const key = { userId: viewer.id, seasonId };
  const grams = toGrams(kg, 'kg');
  return runTransaction(db, async (tx) => {
    const { goal } = await lockJourney(tx, key);
    const rows = await listWeighInRows(tx, key);
    const currentRow = rows.find((row) => row.date === date);
    // A retry is not a change, so it stays scored however late it arrives.
    if (currentRow?.grams === grams) return toWeighIn(currentRow);

    const now = clock.now();
    assertWritable(goal, now);
    assertAcceptedDate(goal, date, viewer.today);
    const snapshot = { viewer, goal, rows, now };
    const row = { ...key, date, grams, isScored: !isWeekClosed(snapshot, date) };
    if (!row.isScored) await forfeitPastWeeks(tx, snapshot);
    await tx
      .insert(weighIns)
      .values(row)
      .onConflictDoUpdate({
        target: [weighIns.userId, weighIns.seasonId, weighIns.date],
        set: row,
      });
    await updateFirstWeighInDate(tx, snapshot);
    return toWeighIn(row);
  });
}

export async function deleteWeighIn(
  context: ServerContext,
  viewer: Viewer,
  { seasonId, date }: WeighInAddress,
): Promise<void> {
  const { db, clock } = context;
  const key = { userId: viewer.id, seasonId };
  await finalizeDueSeasons(context, viewer.id);
  return runTransaction(db, async (tx) => {
    const { goal } = await lockJourney(tx, key);
    if (!goal) return;
    const snapshot = { viewer, goal, rows: await listWeighInRows(tx, key), now: clock.now() };
    if (isWeekClosed(snapshot, date)) await forfeitPastWeeks(tx, snapshot);
    await tx.delete(weighIns).where(and(matchJourney(weighIns, key), eq(weighIns.date, date)));
    await updateFirstWeighInDate(tx, snapshot);
  });
}
