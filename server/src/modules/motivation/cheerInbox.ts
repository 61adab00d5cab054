import type { Cheers } from '@wayfellow/core/contracts/cheers';
import { DAY_MS } from '@wayfellow/core/dates';
import { CHEER_RETENTION_DAYS } from '@wayfellow/core/motivation/cheers';
import { and, count, desc, eq, lt, lte, not, sql } from 'drizzle-orm';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import { isActiveMembership, isBlocking } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { cheers, groups, memberships, users } from '../../db/schema';

const getReceivedQuery = definePreparedQuery((db) => {
  const lastSentAt = sql`max(${cheers.sentAt})`.mapWith(cheers.sentAt);
  const activeMemberCount = db.$count(
    memberships,
    and(
      isActiveMembership({ groupId: cheers.groupId }),
      sql`${memberships.userId} in (${cheers.senderId}, ${cheers.recipientId})`,
    ),
  );
  return db
    .select({
      groupId: groups.id,
      groupName: groups.name,
      senderId: users.id,
      displayName: users.displayName,
      count: count(),
      lastSentAt,
    })
    .from(cheers)
    .innerJoin(users, eq(users.id, cheers.senderId))
    .innerJoin(groups, eq(groups.id, cheers.groupId))
    .where(
      and(
        eq(cheers.recipientId, sql.placeholder('userId')),
        not(cheers.dismissed),
        not(cheers.hidden),
        not(isBlocking(cheers.recipientId, cheers.senderId)),
        // Both the sender and the recipient are still in the group.
        eq(activeMemberCount, 2),
      ),
    )
    .groupBy(groups.id, users.id)
    .orderBy(desc(lastSentAt), users.displayName)
    .prepare('list_received_cheers');
});

const getSentQuery = definePreparedQuery((db) =>
  db
    .select({ recipientId: cheers.recipientId })
    .from(cheers)
    .where(
      and(eq(cheers.senderId, sql.placeholder('userId')), eq(cheers.date, sql.placeholder('date'))),
    )
    .prepare('list_sent_cheers'),
);

export async function getCheers(db: Executor, viewer: Viewer): Promise<Cheers> {
  const [received, sent] = await Promise.all([
    getReceivedQuery(db).execute({ userId: viewer.id }),
    getSentQuery(db).execute({ userId: viewer.id, date: viewer.today }),
  ]);
  return {
    received: received.map((cheer) => ({ ...cheer, lastSentAt: cheer.lastSentAt.toISOString() })),
    cheeredUserIds: sent.map((cheer) => cheer.recipientId),
  };
}

export async function dismissCheers(db: Executor, userId: string, upTo: string): Promise<void> {
  await db
    .update(cheers)
    .set({ dismissed: true })
    .where(
      and(
        eq(cheers.recipientId, userId),
        not(cheers.dismissed),
        lte(cheers.sentAt, new Date(upTo)),
      ),
    );
}

export async function deleteExpiredCheers({ db, clock }: ServerContext): Promise<void> {
  const oldestSentAt = new Date(clock.now() - CHEER_RETENTION_DAYS * DAY_MS);
  await db.delete(cheers).where(lt(cheers.sentAt, oldestSentAt));
}
