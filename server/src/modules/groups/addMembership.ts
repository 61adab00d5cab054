import type { Role } from '@wayfellow/core/contracts/groups';
import { MAX_GROUPS_PER_MEMBER } from '@wayfellow/core/limits';
import { max } from 'drizzle-orm';
import type { Viewer } from '../../access';
import type { Executor } from '../../database';
import { ApiError } from '../../lib/apiError';
import { rescoreMemberWeek } from '../scores/rescore';
import { isActiveMembershipIn, isActiveMembershipOf } from './queries';
import { memberships } from './tables';

interface NewMembership {
  viewer: Viewer;
  groupId: string;
  role: Role;
  now: number;
}

/** Rises strictly within a group, so that the order of succession has no ties. */
async function getNextJoinedAt(tx: Executor, groupId: string, now: number): Promise<Date> {
  const [latest] = await tx
    .select({ joinedAt: max(memberships.joinedAt) })
    .from(memberships)
    .where(isActiveMembershipIn(groupId));
  return new Date(Math.max(now, (latest?.joinedAt?.getTime() ?? 0) + 1));
}

/** The caller holds the locks on the member and the group. Today's verified steps count at once. */
export async function addMembership(
  tx: Executor,
  { viewer, groupId, role, now }: NewMembership,
): Promise<void> {
  const groupCount = await tx.$count(memberships, isActiveMembershipOf(viewer.id));
  if (groupCount >= MAX_GROUPS_PER_MEMBER) {
    const message = `You can be in at most ${MAX_GROUPS_PER_MEMBER} groups. Leave one first.`;
    throw new ApiError(409, 'too_many_groups', message);
  }
  const columns = {
    role,
    status: 'active' as const,
    joinedAt: await getNextJoinedAt(tx, groupId, now),
    joinedDate: viewer.today,
    removedAtInviteVersion: null,
  };
  await tx
    .insert(memberships)
    .values({ groupId, userId: viewer.id, ...columns })
    .onConflictDoUpdate({ target: [memberships.groupId, memberships.userId], set: columns });
  await rescoreMemberWeek(tx, { userId: viewer.id, date: viewer.today, now });
}
