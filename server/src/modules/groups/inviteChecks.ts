import { HOUR_MS } from '@wayfellow/core/dates';
import { parseInviteCode } from '@wayfellow/core/inviteCode';
import { and, eq, exists, or } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isActiveMembership, isBlocking } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { groups, memberships, replacedInvites, users, type GroupRow } from '../../db/schema';
import { ApiError } from '../../lib/apiError';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../rateLimits';
import { getGroupRow } from './groupRows';

interface Invite {
  groupId: string;
  inviteVersion: number;
}

function createInvalidInviteError(): ApiError {
  return new ApiError(422, 'invite_invalid', 'The invite code matches no group');
}

/** Only a code that matches no group counts against the viewer's limit. */
export async function findInvite(
  context: ServerContext,
  userId: string,
  inviteText: string,
): Promise<Invite> {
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
    .where(eq(groups.inviteCode, code))
    .unionAll(
      context.db
        .select({ groupId: replacedInvites.groupId, inviteVersion: replacedInvites.inviteVersion })
        .from(replacedInvites)
        .where(eq(replacedInvites.inviteCode, code)),
    );
  if (!invite) throw createInvalidInviteError();
  await refundRateLimit(context, wrongInviteLimit);
  return invite;
}

/** True if the owner blocks the user, or removed them while the code of `inviteVersion` was in use. */
async function isUserExcluded(
  db: Executor,
  group: GroupRow,
  inviteVersion: number,
  userId: string,
): Promise<boolean> {
  const removal = db
    .select()
    .from(memberships)
    .where(
      and(
        eq(memberships.groupId, group.id),
        eq(memberships.userId, userId),
        eq(memberships.removedAtInviteVersion, inviteVersion),
      ),
    );
  const isExcluded = or(isBlocking(group.ownerId, userId), exists(removal));
  return (await db.$count(users, and(eq(users.id, userId), isExcluded))) > 0;
}

/** A caller that then adds the member holds the group's lock. */
export async function assertCanJoin(
  { db, now }: { db: Executor; now: number },
  { groupId, inviteVersion }: Invite,
  userId: string,
): Promise<void> {
  const group = await getGroupRow(db, groupId);
  const { inviteExpiresAt, maxMembers } = group;
  if (await isUserExcluded(db, group, inviteVersion, userId)) {
    throw new ApiError(403, 'join_refused', 'The user is not allowed to join the group');
  }
  if (group.inviteVersion !== inviteVersion) {
    throw new ApiError(422, 'invite_replaced', 'The invite code has been replaced');
  }
  if (inviteExpiresAt.getTime() <= now) {
    throw new ApiError(422, 'invite_expired', `Invite expired at ${inviteExpiresAt.toISOString()}`);
  }

  if ((await db.$count(memberships, isActiveMembership({ groupId }))) >= maxMembers) {
    throw new ApiError(409, 'group_full', `The group is full at ${maxMembers} members`, {
      maxMembers,
    });
  }
}
