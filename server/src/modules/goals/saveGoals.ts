import { MAX_AWAY_DELAY_DAYS, type Absence } from '@wayfellow/core/contracts/goals';
import { addDays, getLaterDate, type IsoDate } from '@wayfellow/core/dates';
import { listAwayDates } from '@wayfellow/core/goals/absence';
import { scheduleGoal } from '@wayfellow/core/goals/goalChanges';
import type { DayActivity } from '@wayfellow/core/points';
import { and, between, eq, gte, isNull, or, sql } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { definePreparedQuery, selectJsonRows } from '../../db/preparedQuery';
import { awayDays, dailySteps, stepGoals } from '../../db/schema';
import { createFieldError } from '../../lib/apiError';

/** A locked user and their own date. */
interface GoalOwner {
  id: string;
  today: IsoDate;
}

/** A null `steps` removes the goal. Goals that ended before today are not touched. */
export async function saveStepGoal(
  db: Executor,
  { id: userId, today }: GoalOwner,
  steps: number | null,
): Promise<void> {
  const isUnended = and(
    eq(stepGoals.userId, userId),
    or(isNull(stepGoals.lastDate), gte(stepGoals.lastDate, today)),
  );
  const goals = await db.select().from(stepGoals).where(isUnended).orderBy(stepGoals.firstDate);
  const rows = scheduleGoal(goals, steps, today).map((goal) => ({ ...goal, userId }));
  await db.delete(stepGoals).where(isUnended);
  if (rows.length > 0) await db.insert(stepGoals).values(rows);
}

export async function insertAwayDays(
  db: Executor,
  { id: userId, today }: GoalOwner,
  absence: Absence,
): Promise<void> {
  if (absence.firstDate < today)
    throw createFieldError('firstDate', `Expected ${today} or later`, 'away_in_past');
  const maxDate = addDays(today, MAX_AWAY_DELAY_DAYS);
  if (absence.firstDate > maxDate)
    throw createFieldError('firstDate', `Expected ${maxDate} or earlier`);
  await db
    .insert(awayDays)
    .values(listAwayDates(absence).map((date) => ({ userId, date })))
    .onConflictDoNothing();
}

/** Days before today stay, whatever `firstDate` is. */
export async function deleteAwayDays(
  db: Executor,
  { id: userId, today }: GoalOwner,
  { firstDate = today, lastDate = 'infinity' }: Partial<Absence>,
): Promise<void> {
  const isInRange = between(awayDays.date, getLaterDate(firstDate, today), lastDate);
  await db.delete(awayDays).where(and(eq(awayDays.userId, userId), isInRange));
}

const getDailyStepsUpsert = definePreparedQuery((db) =>
  db
    .insert(dailySteps)
    .select(selectJsonRows(dailySteps))
    .onConflictDoUpdate({
      target: [dailySteps.userId, dailySteps.date],
      set: { steps: sql`excluded.steps` },
      setWhere: sql`${dailySteps.steps} <> excluded.steps`,
    })
    .prepare('upsert_daily_steps'),
);

export async function saveDailySteps(
  db: Executor,
  userId: string,
  days: readonly DayActivity[],
): Promise<void> {
  if (days.length === 0) return;
  const rows = days.map(({ date, totals }) => ({ userId, date, steps: totals.steps }));
  await getDailyStepsUpsert(db).execute({ rows: JSON.stringify(rows) });
}
