import type { Absence } from '@wayfellow/core/contracts/goals';
import { listDates, type IsoDate } from '@wayfellow/core/dates';
import { scheduleGoal } from '@wayfellow/core/goals/goalChanges';
import type { DayActivity } from '@wayfellow/core/points';
import { and, eq, gte, isNull, or, sql } from 'drizzle-orm';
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

/** Replaces the days away from today on. Earlier ones stay. */
export async function saveAbsence(
  db: Executor,
  { id: userId, today }: GoalOwner,
  absence: Absence | null,
): Promise<void> {
  if (absence && absence.firstDate < today)
    throw createFieldError('firstDate', `Expected ${today} or later`, 'away_in_past');
  await db.delete(awayDays).where(and(eq(awayDays.userId, userId), gte(awayDays.date, today)));
  if (!absence) return;
  await db
    .insert(awayDays)
    .values(listDates(absence.firstDate, absence.lastDate).map((date) => ({ userId, date })));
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
