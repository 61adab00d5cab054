import { DEFAULT_TARGETS, INITIAL_RULE_DATE, type ChallengeRule } from '@wayfellow/core/challenges';
import type { TargetsInput } from '@wayfellow/core/contracts/groups';
import { HOUR_MS } from '@wayfellow/core/dates';
import { MAX_GROUP_MEMBERS } from '@wayfellow/core/limits';
import { and, eq, gt } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { groups, memberships } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { logDeletion } from '../../deletionLog';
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

/** For this long, repeating a group's creation can correct it. */
const CORRECTION_WINDOW_MS = HOUR_MS;

function toInitialRules({
  daily = DEFAULT_TARGETS.daily,
  weekly = DEFAULT_TARGETS.weekly,
}: TargetsInput): ChallengeRule[] {
  return [
    { ...daily, period: 'daily', effectiveFrom: INITIAL_RULE_DATE },
    { ...weekly, period: 'weekly', effectiveFrom: INITIAL_RULE_DATE },
  ];
}

/** Applies the values of a repeated creation, unless the group is no longer new or someone has joined. */
export async function correctNewGroup(
  { db, now, publish }: Transaction,
  ownerId: string,
  newGroup: NewGroup,
): Promise<void> {
  const { id, name } = newGroup;
  if ((await db.$count(memberships, eq(memberships.groupId, id))) > 1) return;
  await db
    .update(groups)
    .set({ name, challengeRules: toInitialRules(newGroup) })
    .where(
      and(
        eq(groups.id, id),
        eq(groups.ownerId, ownerId),
        gt(groups.createdAt, new Date(now - CORRECTION_WINDOW_MS)),
      ),
    );
  publish('group.changed', { groupId: id });
}

/** Returns false, and stores nothing, if `id` is in use. */
export async function insertGroup(
  { db, now }: Transaction,
  ownerId: string,
  { id, name, ...targets }: NewGroup,
): Promise<boolean> {
  const { rowCount } = await db
    .insert(groups)
    .values({
      id,
      name,
      ownerId,
      ...generateInvite(now),
      maxMembers: MAX_GROUP_MEMBERS,
      challengeRules: toInitialRules(targets),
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

export async function deleteGroup(context: ServerContext, request: OwnerRequest): Promise<void> {
  const { groupId } = request;
  await runOwnerTransaction(
    context,
    request,
    async ({ db, publish }) => {
      await db.delete(groups).where(eq(groups.id, groupId));
      publish('membership.ended', { groupId });
    },
    { isBulk: true },
  );
  await logDeletion(context, { kind: 'group', groupId });
}
