import { desc, eq, getTableColumns } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { moderationLog, users } from '../../db/schema';
import type { Transaction } from '../../db/transaction';

export const LOG_PAGE_SIZE = 100;

type LogRow = typeof moderationLog.$inferSelect;

export async function logModeratorAction(
  { db, now }: Transaction,
  entry: Pick<LogRow, 'moderatorEmail' | 'action' | 'targetUserId'>,
): Promise<void> {
  await db.insert(moderationLog).values({ ...entry, createdAt: new Date(now) });
}

export function listLogEntries(
  db: Executor,
  pageIndex: number,
): Promise<(LogRow & { targetName: string | null })[]> {
  return db
    .select({ ...getTableColumns(moderationLog), targetName: users.displayName })
    .from(moderationLog)
    .leftJoin(users, eq(users.id, moderationLog.targetUserId))
    .orderBy(desc(moderationLog.sequence))
    .limit(LOG_PAGE_SIZE)
    .offset(pageIndex * LOG_PAGE_SIZE);
}
