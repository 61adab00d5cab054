import type { Group, Member } from '@wayfellow/core/contracts/groups';
import { getImageUrl } from '@wayfellow/core/contracts/images';
import { and, desc, eq, sql, type SQLWrapper, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { definePreparedQuery, type Executor } from '../../database';
import { createNotFoundError } from '../../lib/apiError';
import {
  aggregateArray,
  defineBatchedQuery,
  formatInstant,
  selectObject,
} from '../../lib/jsonQuery';
import { users } from '../accounts/tables';
import { groups, memberships } from './tables';

export function isActiveMembershipIn(groupId: string | SQLWrapper): SQL | undefined {
  return and(eq(memberships.groupId, groupId), eq(memberships.status, 'active'));
}

export function isActiveMembershipOf(userId: string | SQLWrapper): SQL | undefined {
  return and(eq(memberships.userId, userId), eq(memberships.status, 'active'));
}

export async function isActiveMember(
  db: Executor,
  groupId: string,
  userId: string,
): Promise<boolean> {
  const condition = and(isActiveMembershipIn(groupId), eq(memberships.userId, userId));
  return (await db.$count(memberships, condition)) > 0;
}

interface StoredGroup extends Omit<Group, 'imageUrl' | 'inviteUrl'> {
  imageId: string | null;
}

const groupObject = selectObject({
  id: groups.id,
  name: groups.name,
  imageId: groups.imageId,
  ownerId: groups.ownerId,
  inviteCode: groups.inviteCode,
  inviteExpiresAt: formatInstant(groups.inviteExpiresAt),
  maxMembers: groups.maxMembers,
  createdAt: formatInstant(groups.createdAt),
  role: memberships.role,
  joinedDate: memberships.joinedDate,
  memberCount: sql<number>`(select count(*) from ${memberships} as peers
    where peers.group_id = ${groups.id} and peers.status = 'active')`,
});

const findGroupRows = defineBatchedQuery<{ userId: string }, StoredGroup[]>(
  'list_groups',
  (db, readKey) =>
    db
      .select({
        value: aggregateArray(groupObject, [memberships.joinedAt, groups.name, groups.id]),
      })
      .from(memberships)
      .innerJoin(groups, eq(groups.id, memberships.groupId))
      .where(isActiveMembershipOf(readKey('userId', 'uuid'))),
);

/** The user's groups in the order of joining. Only an owner gets the invite. */
export async function listGroups(
  { db, settings }: ServerContext,
  userId: string,
): Promise<Group[]> {
  const rows = (await findGroupRows(db, { userId })) ?? [];
  return rows.map(({ imageId, inviteCode, inviteExpiresAt, ...columns }) => {
    const isOwner = columns.role === 'owner';
    return {
      ...columns,
      imageUrl: imageId && getImageUrl(imageId),
      inviteCode: isOwner ? inviteCode : null,
      inviteUrl: isOwner ? `${settings.PUBLIC_URL}/invite/${inviteCode}` : null,
      inviteExpiresAt: isOwner ? inviteExpiresAt : null,
    };
  });
}

export async function getGroup(
  context: ServerContext,
  groupId: string,
  userId: string,
): Promise<Group> {
  const group = (await listGroups(context, userId)).find(({ id }) => id === groupId);
  if (!group) throw createNotFoundError();
  return group;
}

const getMembersQuery = definePreparedQuery((db) =>
  db
    .select({
      userId: users.id,
      displayName: users.displayName,
      role: memberships.role,
      joinedAt: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(isActiveMembershipIn(sql.placeholder('groupId')))
    .orderBy(desc(eq(memberships.role, 'owner')), memberships.joinedAt)
    .prepare('list_group_members'),
);

/** The owner, then the others in the order of joining. */
export async function listMembers(db: Executor, groupId: string): Promise<Member[]> {
  const rows = await getMembersQuery(db).execute({ groupId });
  return rows.map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}
