import { eq } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { dayScores, streaks } from '../../db/schema';

export async function exportScores({ db }: ServerContext, userId: string): Promise<ExportSections> {
  return {
    dayScores: await db
      .select()
      .from(dayScores)
      .where(eq(dayScores.userId, userId))
      .orderBy(dayScores.date),
    streaks: await db.select().from(streaks).where(eq(streaks.userId, userId)),
  };
}

export async function eraseScores(db: Executor, userId: string): Promise<void> {
  await db.delete(dayScores).where(eq(dayScores.userId, userId));
  await db.delete(streaks).where(eq(streaks.userId, userId));
}
