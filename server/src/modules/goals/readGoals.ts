import type { GoalStatus, StepGoal } from '@wayfellow/core/contracts/goals';
import type { IsoDate } from '@wayfellow/core/dates';
import type { GoalHistory, GoalSchedule } from '@wayfellow/core/goals/goalDays';
import {
  calculateGoalStatus,
  calculateStepGoal,
  getGoalCalendarStart,
} from '@wayfellow/core/goals/goalStatus';
import { and, eq, gte, min, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { aggregateArray, defineJsonQuery, selectObject, type KeyReader } from '../../db/jsonQuery';
import { awayDays, dailySteps, goalCheckpoints, stepGoals } from '../../db/schema';

function selectSchedule(
  db: Executor,
  userId: SQL,
): { [Field in keyof GoalSchedule]: SQL<GoalSchedule[Field]> } {
  const { firstDate, lastDate, steps } = stepGoals;
  const goals = db
    .select({ goals: aggregateArray(selectObject({ firstDate, lastDate, steps }), [firstDate]) })
    .from(stepGoals)
    .where(eq(stepGoals.userId, userId));
  const awayDates = db
    .select({ dates: aggregateArray(sql`${awayDays.date}`, [awayDays.date]) })
    .from(awayDays)
    .where(eq(awayDays.userId, userId));
  return { goals: sql`${goals}`, awayDates: sql`${awayDates}` };
}

/** The steps start at `firstDate` or where the streak needs them, whichever is earlier. */
export function selectGoalHistory(
  db: Executor,
  { userId, firstDate }: Record<'userId' | 'firstDate', SQL>,
): SQL<GoalHistory> {
  const { nextDate, streak, bestStreak } = goalCheckpoints;
  const selectFromCheckpoint = <Value>(value: SQL<Value>): SQL<Value | null> =>
    sql`${db.select({ value }).from(goalCheckpoints).where(eq(goalCheckpoints.userId, userId))}`;
  const firstGoalDate = db
    .select({ date: min(stepGoals.firstDate) })
    .from(stepGoals)
    .where(eq(stepGoals.userId, userId));
  const firstStreakDate = sql`coalesce(${selectFromCheckpoint(sql`${nextDate}`)}, ${firstGoalDate})`;
  const stepsByDate = db
    .select({
      steps: sql`coalesce(json_object_agg(${dailySteps.date}, ${dailySteps.steps}), '{}')`,
    })
    .from(dailySteps)
    .where(
      and(
        eq(dailySteps.userId, userId),
        gte(dailySteps.date, sql`least(${firstStreakDate}, ${firstDate})`),
      ),
    );
  return selectObject({
    ...selectSchedule(db, userId),
    checkpoint: selectFromCheckpoint(selectObject({ nextDate, streak, bestStreak })),
    stepsByDate: sql<GoalHistory['stepsByDate']>`${stepsByDate}`,
  });
}

const readSchedule = defineJsonQuery(
  'get_goal_schedule',
  (db, readKey: KeyReader<{ userId: string }>) =>
    selectObject(selectSchedule(db, readKey('userId', 'uuid'))),
);

const readHistory = defineJsonQuery(
  'get_goal_history',
  (db, readKey: KeyReader<{ userId: string; firstDate: IsoDate }>) =>
    selectGoalHistory(db, {
      userId: readKey('userId', 'uuid'),
      firstDate: readKey('firstDate', 'date'),
    }),
);

export function getGoalSchedule(db: Executor, userId: string): Promise<GoalSchedule> {
  return readSchedule(db, { userId });
}

export function getGoalHistory(
  db: Executor,
  userId: string,
  firstDate: IsoDate,
): Promise<GoalHistory> {
  return readHistory(db, { userId, firstDate });
}

/** `today` is the member's own date. */
export async function getGoalStatus(
  db: Executor,
  userId: string,
  today: IsoDate,
): Promise<GoalStatus> {
  return calculateGoalStatus(await getGoalHistory(db, userId, today), today);
}

/** The status with the calendar and a suggestion. */
export async function getStepGoal(db: Executor, userId: string, today: IsoDate): Promise<StepGoal> {
  const history = await getGoalHistory(db, userId, getGoalCalendarStart(today));
  return calculateStepGoal(history, today);
}
