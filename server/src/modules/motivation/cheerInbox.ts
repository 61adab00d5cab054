import type { Cheers } from '@wayfellow/core/contracts/cheers';
import { DAY_MS } from '@wayfellow/core/dates';
import { CHEER_RETENTION_DAYS } from '@wayfellow/core/motivation/cheers';
import { and, count, desc, eq, lt, lte, not, sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import { isActiveMembership, isBlocking } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { formatInstant } from '../../db/formatInstant';
import { defineJsonQuery, selectObject, type KeyReader } from '../../db/jsonQuery';
import { cheers, groups, memberships, users } from '../../db/schema';

function selectReceivedCheers(db: Executor, userId: SQL): SQL<Cheers['received']> {
  const lastSentAt = sql`max(${cheers.sentAt})`;
  const activeMemberCount = db.$count(
    memberships,
    and(
      isActiveMembership({ groupId: cheers.groupId }),
      sql`${memberships.userId} in (${cheers.senderId}, ${cheers.recipientId})`,
    ),
  );
  const cheer = selectObject({
    groupId: groups.id,
    groupName: groups.name,
    senderId: users.id,
    displayName: users.displayName,
    count: count(cheers.sentAt),
    lastSentAt: formatInstant(lastSentAt),
  });
  const received = db
    .select({ cheer })
    .from(cheers)
    .innerJoin(users, eq(users.id, cheers.senderId))
    .innerJoin(groups, eq(groups.id, cheers.groupId))
    .where(
      and(
        eq(cheers.recipientId, userId),
        not(cheers.dismissed),
        not(cheers.hidden),
        not(isBlocking(cheers.recipientId, cheers.senderId)),
        // Both the sender and the recipient are still in the group.
        eq(activeMemberCount, 2),
      ),
    )
    .groupBy(groups.id, users.id)
    .orderBy(desc(lastSentAt), users.displayName);
  return sql`array${received}`;
}

export function selectCheers(
  db: Executor,
  { userId, today }: Record<'userId' | 'today', SQL>,
): SQL<Cheers> {
  const recipientIds = db
    .select({ recipientId: cheers.recipientId })
    .from(cheers)
    .where(and(eq(cheers.senderId, userId), eq(cheers.date, today)));
  return selectObject({
    received: selectReceivedCheers(db, userId),
    cheeredUserIds: sql<string[]>`array${recipientIds}`,
  });
}

export const getCheers = defineJsonQuery(
  'get_cheers',
  (db, readKey: KeyReader<Pick<Viewer, 'id' | 'today'>>) =>
    selectCheers(db, { userId: readKey('id', 'uuid'), today: readKey('today', 'date') }),
);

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
