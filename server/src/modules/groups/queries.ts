import type { Group, Member } from '@wayfellow/core/contracts/groups';
import { getImageUrl } from '@wayfellow/core/contracts/images';
import { DAY_MS } from '@wayfellow/core/dates';
import { desc, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { formatInstant } from '../../db/formatInstant';
import { definePreparedQuery } from '../../db/preparedQuery';
import { groups, memberships, users } from '../../db/schema';
import { createNotFoundError } from '../../lib/apiError';

const NEW_OWNER_NOTICE_MS = 7 * DAY_MS;

const newOwnerName = sql<
  string | null
>`case when ${groups.ownerChangedAt} > ${sql.placeholder('noticeStart')}
  then (select ${users.displayName} from ${users} where ${eq(users.id, groups.ownerId)}) end`;

const getGroupsQuery = definePreparedQuery((db) =>
  db
    .select({
      id: groups.id,
      name: groups.name,
      imageId: groups.imageId,
      ownerId: groups.ownerId,
      newOwnerName,
      inviteCode: groups.inviteCode,
      inviteExpiresAt: formatInstant(groups.inviteExpiresAt),
      maxMembers: groups.maxMembers,
      createdAt: formatInstant(groups.createdAt),
      role: memberships.role,
      joinedDate: memberships.joinedDate,
      memberCount: db.$count(memberships, isActiveMembership({ groupId: groups.id })),
    })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(isActiveMembership({ userId: sql.placeholder('userId') }))
    .orderBy(memberships.joinedAt, groups.name, groups.id)
    .prepare('list_groups'),
);

/** The user's groups in the order of joining. Only an owner gets the invite. */
export async function listGroups(
  { db, clock, settings }: ServerContext,
  userId: string,
): Promise<Group[]> {
  const noticeStart = new Date(clock.now() - NEW_OWNER_NOTICE_MS);
  const rows = await getGroupsQuery(db).execute({ userId, noticeStart });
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
    .where(isActiveMembership({ groupId: sql.placeholder('groupId') }))
    .orderBy(desc(eq(memberships.role, 'owner')), memberships.joinedAt)
    .prepare('list_group_members'),
);

/** The owner, then the others in the order of joining. */
export async function listMembers(db: Executor, groupId: string): Promise<Member[]> {
  const rows = await getMembersQuery(db).execute({ groupId });
  return rows.map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}
