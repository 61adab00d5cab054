import { eq } from 'drizzle-orm';
import { createOwnerOnlyError } from '../../access';
import type { Executor } from '../../database';
import { createNotFoundError } from '../../lib/apiError';
import { groups, type GroupRow } from './tables';

/** A request that only the group's owner may make. */
export interface OwnerRequest {
  groupId: string;
  ownerId: string;
}

/** Serialises changes to a group and its memberships until `tx` ends. */
export async function lockGroup(tx: Executor, groupId: string): Promise<GroupRow> {
  const [group] = await tx.select().from(groups).where(eq(groups.id, groupId)).for('no key update');
  if (!group) throw createNotFoundError();
  return group;
}

/** Checks ownership under the lock, because it can change after the route's access check. */
export async function lockOwnedGroup(
  tx: Executor,
  { groupId, ownerId }: OwnerRequest,
): Promise<GroupRow> {
  const group = await lockGroup(tx, groupId);
  if (group.ownerId !== ownerId) {
    throw createOwnerOnlyError();
  }
  return group;
}
