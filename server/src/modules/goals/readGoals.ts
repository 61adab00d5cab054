import type { GoalStatus, StepGoal } from '@wayfellow/core/contracts/goals';
import type { IsoDate } from '@wayfellow/core/dates';
import type { GoalHistory, GoalSchedule } from '@wayfellow/core/goals/goalDays';
import {
  calculateGoalStatus,
  calculateStepGoal,
  getGoalCalendarStart,
} from '@wayfellow/core/goals/goalStatus';
import { and, eq, gte, min, sql, type SQL } from 'drizzle-orm';
import { aggregateArray, selectObject } from '../../db/batchedQuery';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { awayDays, dailySteps, goalCheckpoints, stepGoals, users } from '../../db/schema';
import { createNotFoundError } from '../../lib/apiError';

const userIdParameter = sql.placeholder('userId');
const isOwnGoal = eq(stepGoals.userId, userIdParameter);

function selectSchedule(db: Executor): { [Field in keyof GoalSchedule]: SQL<GoalSchedule[Field]> } {
  const { firstDate, lastDate, steps } = stepGoals;
  const goals = db
    .select({ goals: aggregateArray(selectObject({ firstDate, lastDate, steps }), [firstDate]) })
    .from(stepGoals)
    .where(isOwnGoal);
  const awayDates = db
    .select({ dates: aggregateArray(sql`${awayDays.date}`, [awayDays.date]) })
    .from(awayDays)
    .where(eq(awayDays.userId, userIdParameter));
  return { goals: sql`${goals}`, awayDates: sql`${awayDates}` };
}

const getScheduleQuery = definePreparedQuery((db) =>
  db
    .select(selectSchedule(db))
    .from(users)
    .where(eq(users.id, userIdParameter))
    .prepare('get_goal_schedule'),
);

const getHistoryQuery = definePreparedQuery((db) => {
  const firstGoalDate = db
    .select({ date: min(stepGoals.firstDate) })
    .from(stepGoals)
    .where(isOwnGoal);
  const stepsByDate = db
    .select({
      steps: sql`coalesce(json_object_agg(${dailySteps.date}, ${dailySteps.steps}), '{}')`,
    })
    .from(dailySteps)
    .where(
      and(
        eq(dailySteps.userId, userIdParameter),
        gte(
          dailySteps.date,
          sql`least(coalesce(${goalCheckpoints.nextDate}, ${firstGoalDate}), ${sql.placeholder('firstDate')})`,
        ),
      ),
    );
  const { nextDate, streak, bestStreak } = goalCheckpoints;
  return db
    .select({
      ...selectSchedule(db),
      checkpoint: { nextDate, streak, bestStreak },
      stepsByDate: sql<GoalHistory['stepsByDate']>`${stepsByDate}`,
    })
    .from(users)
    .leftJoin(goalCheckpoints, eq(goalCheckpoints.userId, users.id))
    .where(eq(users.id, userIdParameter))
    .prepare('get_goal_history');
});

export async function getGoalSchedule(db: Executor, userId: string): Promise<GoalSchedule> {
  const [schedule] = await getScheduleQuery(db).execute({ userId });
  if (!schedule) throw createNotFoundError();
  return schedule;
}

/** The steps start at `firstDate` or where the streak needs them, whichever is earlier. */
export async function getGoalHistory(
  db: Executor,
  userId: string,
  firstDate: IsoDate,
): Promise<GoalHistory> {
  const [history] = await getHistoryQuery(db).execute({ userId, firstDate });
  if (!history) throw createNotFoundError();
  return history;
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
