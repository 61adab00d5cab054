import { DEFAULT_TARGETS, INITIAL_RULE_DATE } from '@wayfellow/core/challenges';
import type { TargetsInput } from '@wayfellow/core/contracts/groups';
import { MAX_GROUP_MEMBERS } from '@wayfellow/core/limits';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { groups } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { attachImage, deleteImage } from '../images';
import { runOwnerTransaction, type OwnerRequest } from './groupRows';
import { generateInvite } from './invites';

interface GroupChanges {
  name?: string;
  /** Null removes the image. */
  imageId?: string | null;
}

export interface NewGroup extends TargetsInput {
  id: string;
  name: string;
}

/** Returns false, and stores nothing, if `id` is in use. */
export async function insertGroup(
  { db, now }: Transaction,
  ownerId: string,
  { id, name, daily = DEFAULT_TARGETS.daily, weekly = DEFAULT_TARGETS.weekly }: NewGroup,
): Promise<boolean> {
  const { rowCount } = await db
    .insert(groups)
    .values({
      id,
      name,
      ownerId,
      ...generateInvite(now),
      maxMembers: MAX_GROUP_MEMBERS,
      challengeRules: [
        { ...daily, period: 'daily', effectiveFrom: INITIAL_RULE_DATE },
        { ...weekly, period: 'weekly', effectiveFrom: INITIAL_RULE_DATE },
      ],
      createdAt: new Date(now),
    })
    .onConflictDoNothing();
  return rowCount === 1;
}

export function updateGroup(
  context: ServerContext,
  request: OwnerRequest,
  changes: GroupChanges,
): Promise<void> {
  const { groupId, ownerId } = request;
  return runOwnerTransaction(context, request, async ({ db, publish }, group) => {
    const { name = group.name, imageId = group.imageId } = changes;
    if (imageId !== group.imageId) {
      if (imageId) await attachImage(db, { imageId, groupId, uploaderId: ownerId });
      if (group.imageId) await deleteImage(db, group.imageId);
    }
    await db.update(groups).set({ name, imageId }).where(eq(groups.id, groupId));
    publish('group.changed', { groupId });
  });
}

export function deleteGroup(context: ServerContext, request: OwnerRequest): Promise<void> {
  const { groupId } = request;
  return runOwnerTransaction(
    context,
    request,
    async ({ db, publish }) => {
      await db.delete(groups).where(eq(groups.id, groupId));
      publish('membership.ended', { groupId });
    },
    { isBulk: true },
  );
}
