import { desc, eq, getTableColumns } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Executor } from '../../database';
import { users } from '../accounts/tables';
import { moderationLog } from './tables';

export const LOG_PAGE_SIZE = 100;

type LogRow = typeof moderationLog.$inferSelect;

export async function logModeratorAction(
  { clock }: ServerContext,
  tx: Executor,
  entry: Pick<LogRow, 'moderatorEmail' | 'action' | 'targetUserId'>,
): Promise<void> {
  await tx.insert(moderationLog).values({ ...entry, createdAt: new Date(clock.now()) });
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
