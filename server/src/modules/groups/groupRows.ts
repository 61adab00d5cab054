import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { groups, type GroupRow } from '../../db/schema';
import { runTransaction, type Locks, type Transaction } from '../../db/transaction';
import { createNotFoundError, createOwnerOnlyError } from '../../lib/apiError';

/** A request that only the group's owner may make. */
export interface OwnerRequest {
  groupId: string;
  ownerId: string;
}

export async function getGroupRow(db: Executor, groupId: string): Promise<GroupRow> {
  const [group] = await db.select().from(groups).where(eq(groups.id, groupId));
  if (!group) throw createNotFoundError();
  return group;
}

/** Checks ownership under the group's lock, because it can change after the route's access check. */
export function runOwnerTransaction<Result>(
  context: ServerContext,
  { groupId, ownerId }: OwnerRequest,
  runStatements: (tx: Transaction, group: GroupRow) => Promise<Result>,
  locks: Pick<Locks, 'isBulk' | 'userIds'> = {},
): Promise<Result> {
  return runTransaction(context, { ...locks, groupIds: [groupId] }, async (tx) => {
    const group = await getGroupRow(tx.db, groupId);
    if (group.ownerId !== ownerId) throw createOwnerOnlyError();
    return runStatements(tx, group);
  });
}
