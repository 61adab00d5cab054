import { eq } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { awayDays, dailySteps, goalCheckpoints, stepGoals } from '../../db/schema';
import { getGoalSchedule } from './readGoals';

export async function exportGoals({ db }: ServerContext, userId: string): Promise<ExportSections> {
  const { goals, awayDates } = await getGoalSchedule(db, userId);
  return {
    stepGoals: goals,
    awayDays: awayDates,
    dailySteps: await db
      .select({ date: dailySteps.date, steps: dailySteps.steps })
      .from(dailySteps)
      .where(eq(dailySteps.userId, userId))
      .orderBy(dailySteps.date),
  };
}

export async function eraseGoals(db: Executor, userId: string): Promise<void> {
  await db.delete(goalCheckpoints).where(eq(goalCheckpoints.userId, userId));
  await db.delete(stepGoals).where(eq(stepGoals.userId, userId));
  await db.delete(awayDays).where(eq(awayDays.userId, userId));
  await db.delete(dailySteps).where(eq(dailySteps.userId, userId));
}
