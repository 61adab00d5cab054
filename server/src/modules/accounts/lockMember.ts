import { and, eq, ne, sql } from 'drizzle-orm';
import { definePreparedQuery, type Executor } from '../../database';
import { createNotFoundError } from '../../lib/apiError';
import type { MemberCalendar } from '../../lib/memberCalendar';
import { users } from './tables';

const getLockQuery = definePreparedQuery((db) =>
  db
    .select({ calendar: users.calendar })
    .from(users)
    .where(and(eq(users.id, sql.placeholder('userId')), ne(users.status, 'deleted')))
    .for('no key update')
    .prepare('lock_member'),
);

/**
 * Serialises work on one member until `tx` ends. Take it before any lock on a group.
 * Returns the member's calendar, or undefined for a deleted account.
 */
export async function lockMember(
  tx: Executor,
  userId: string,
): Promise<MemberCalendar | undefined> {
  const [member] = await getLockQuery(tx).execute({ userId });
  return member?.calendar;
}

/** Locks in id order, so that two callers cannot deadlock. Throws a 404 for an unknown or deleted id. */
export async function lockExistingMembers(tx: Executor, userIds: string[]): Promise<void> {
  for (const userId of userIds.toSorted()) {
    if (!(await lockMember(tx, userId))) throw createNotFoundError();
  }
}
