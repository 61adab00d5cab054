import { SECOND_MS } from '@wayfellow/core/dates';
import { and, desc, eq, getTableColumns, gt, isNull } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { moderationLog, users } from '../../db/schema';
import type { Transaction } from '../../db/transaction';

export const LOG_PAGE_SIZE = 100;

const RESUBMISSION_WINDOW_MS = 30 * SECOND_MS;

type LogRow = typeof moderationLog.$inferSelect;
type LogEntry = Pick<LogRow, 'moderatorEmail' | 'action' | 'targetUserId'>;

export async function logModeratorAction({ db, now }: Transaction, entry: LogEntry): Promise<void> {
  await db.insert(moderationLog).values({ ...entry, createdAt: new Date(now) });
}

/** Whether the moderator has just done this, as when a double tap submits a form twice. */
export async function isRepeatedAction(
  { db, now }: Transaction,
  { moderatorEmail, action, targetUserId }: LogEntry,
): Promise<boolean> {
  const isSameAction = and(
    targetUserId
      ? eq(moderationLog.targetUserId, targetUserId)
      : isNull(moderationLog.targetUserId),
    eq(moderationLog.moderatorEmail, moderatorEmail),
    eq(moderationLog.action, action),
    gt(moderationLog.createdAt, new Date(now - RESUBMISSION_WINDOW_MS)),
  );
  return (await db.$count(moderationLog, isSameAction)) > 0;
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
