import { and, eq, sql } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { readInPages } from '../../db/readInPages';
import { dayScores, streaks } from '../../db/schema';

const PAGE_SIZE = 1000;

export async function exportScores({ db }: ServerContext, userId: string): Promise<ExportSections> {
  return {
    dayScores: readInPages<typeof dayScores.$inferSelect>((lastRow) =>
      db
        .select()
        .from(dayScores)
        .where(
          and(
            eq(dayScores.userId, userId),
            lastRow &&
              sql`(${dayScores.date}, ${dayScores.groupId}) > (${lastRow.date}, ${lastRow.groupId})`,
          ),
        )
        .orderBy(dayScores.date, dayScores.groupId)
        .limit(PAGE_SIZE),
    ),
    streaks: await db.select().from(streaks).where(eq(streaks.userId, userId)),
  };
}

export async function eraseScores(db: Executor, userId: string): Promise<void> {
  await db.delete(dayScores).where(eq(dayScores.userId, userId));
  await db.delete(streaks).where(eq(streaks.userId, userId));
}
