import type { Cheers } from '@wayfellow/core/contracts/cheers';
import { and, count, desc, eq, lte, not, notExists, sql } from 'drizzle-orm';
import type { Viewer } from '../../access';
import { definePreparedQuery, type Executor } from '../../database';
import { users } from '../accounts/tables';
import { groups, memberships } from '../groups/tables';
import { blocks } from '../safety/tables';
import { cheers } from './tables';

const getReceivedQuery = definePreparedQuery((db) => {
  const lastSentAt = sql`max(${cheers.sentAt})`.mapWith(cheers.sentAt);
  const activeMemberCount = db.$count(
    memberships,
    and(
      eq(memberships.groupId, cheers.groupId),
      sql`${memberships.userId} in (${cheers.senderId}, ${cheers.recipientId})`,
      eq(memberships.status, 'active'),
    ),
  );
  const senderBlock = db
    .select()
    .from(blocks)
    .where(and(eq(blocks.blockerId, cheers.recipientId), eq(blocks.blockedId, cheers.senderId)));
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
        notExists(senderBlock),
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
