import { HOUR_MS } from '@wayfellow/core/dates';
import { parseInviteCode } from '@wayfellow/core/inviteCode';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../../access';
import type { ServerContext } from '../../context';
import { runTransaction, type Executor } from '../../database';
import { ApiError, createUnauthorizedError } from '../../lib/apiError';
import { lockMember } from '../accounts/lockMember';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../rateLimits/service';
import { blocks } from '../safety/tables';
import { addMembership } from './addMembership';
import { publishMembersChanged } from './events';
import { lockGroup } from './lockGroup';
import { isActiveMember, isActiveMembershipIn } from './queries';
import { groups, memberships, type GroupRow } from './tables';

function createInvalidInviteError(): ApiError {
  const message = "That invite code isn't valid. Check it, or ask the group's owner for a new one.";
  return new ApiError(422, 'invite_invalid', message);
}

/** Only a code that matches no group counts against the viewer's limit. */
async function findInvite(
  context: ServerContext,
  userId: string,
  inviteText: string,
): Promise<{ groupId: string; inviteVersion: number }> {
  const wrongInviteLimit: RateLimit = {
    name: 'wrong_invite',
    subject: userId,
    maxCount: context.settings.WRONG_INVITES_PER_HOUR,
    windowMs: HOUR_MS,
  };
  await consumeRateLimit(context, wrongInviteLimit);
  const code = parseInviteCode(inviteText);
  if (!code) throw createInvalidInviteError();
  const [invite] = await context.db
    .select({ groupId: groups.id, inviteVersion: groups.inviteVersion })
    .from(groups)
    .where(eq(groups.inviteCode, code));
  if (!invite) throw createInvalidInviteError();
  await refundRateLimit(context, wrongInviteLimit);
  return invite;
}

/** True if the owner blocks the user, or removed them while the current code was in use. */
async function isJoinRefused(tx: Executor, group: GroupRow, userId: string): Promise<boolean> {
  const blockCount = await tx.$count(
    blocks,
    and(eq(blocks.blockerId, group.ownerId), eq(blocks.blockedId, userId)),
  );
  const removalCount = await tx.$count(
    memberships,
    and(
      eq(memberships.groupId, group.id),
      eq(memberships.userId, userId),
      eq(memberships.removedAtInviteVersion, group.inviteVersion),
    ),
  );
  return blockCount + removalCount > 0;
}

async function assertCanJoin(
  tx: Executor,
  group: GroupRow,
  userId: string,
  now: number,
): Promise<void> {
  if (group.inviteExpiresAt.getTime() <= now) {
    throw new ApiError(
      422,
      'invite_expired',
      "Invite expired. Ask the group's owner for a new one.",
    );
  }
  if (await isJoinRefused(tx, group, userId)) {
    throw new ApiError(403, 'join_refused', "You can't join this group.");
  }
  if ((await tx.$count(memberships, isActiveMembershipIn(group.id))) >= group.maxMembers) {
    const message = `This group is full. A group can have ${group.maxMembers} members.`;
    throw new ApiError(409, 'group_full', message);
  }
}

/** Returns the group's id, also when the viewer is a member already. */
export async function joinGroup(
  context: ServerContext,
  viewer: Viewer,
  inviteText: string,
): Promise<string> {
  const { groupId, inviteVersion } = await findInvite(context, viewer.id, inviteText);
  const isNewMember = await runTransaction(context.db, async (tx) => {
    if (!(await lockMember(tx, viewer.id))) throw createUnauthorizedError();
    const group = await lockGroup(tx, groupId);
    if (group.inviteVersion !== inviteVersion) throw createInvalidInviteError();
    if (await isActiveMember(tx, groupId, viewer.id)) return false;
    const now = context.clock.now();
    await assertCanJoin(tx, group, viewer.id, now);
    await addMembership(tx, { viewer, groupId, role: 'member', now });
    return true;
  });
  if (isNewMember) publishMembersChanged(context, groupId);
  return groupId;
}
