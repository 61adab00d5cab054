import type { Group, Member } from '@wayfellow/core/contracts/groups';
import { getImageUrl } from '@wayfellow/core/contracts/images';
import { toIsoInstant } from '@wayfellow/core/dates';
import { desc, eq, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { defineBatchedQuery } from '../../db/batchedQuery';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { formatInstant } from '../../db/formatInstant';
import { aggregateArray, selectObject, type KeyReader } from '../../db/jsonQuery';
import { definePreparedQuery } from '../../db/preparedQuery';
import { groups, memberships, users } from '../../db/schema';
import { createNotFoundError } from '../../lib/apiError';

const NEW_OWNER_NOTICE_HOURS = 7 * 24;

type StoredGroup = Omit<Group, 'inviteUrl'>;

/** The user's groups in the order of joining. */
export function selectGroups(
  db: Executor,
  { userId, now }: Record<'userId' | 'now', SQL>,
): SQL<StoredGroup[]> {
  const noticeStart = sql`${now} - make_interval(hours => ${NEW_OWNER_NOTICE_HOURS})`;
  const group = selectObject({
    id: groups.id,
    name: groups.name,
    imageUrl: sql<string | null>`${getImageUrl('')}::text || ${groups.imageId}`,
    ownerId: groups.ownerId,
    newOwnerName: sql<string | null>`case when ${groups.ownerChangedAt} > ${noticeStart}
      then (select ${users.displayName} from ${users} where ${eq(users.id, groups.ownerId)}) end`,
    inviteCode: groups.inviteCode,
    inviteExpiresAt: formatInstant(groups.inviteExpiresAt),
    maxMembers: groups.maxMembers,
    createdAt: formatInstant(groups.createdAt),
    role: memberships.role,
    joinedDate: memberships.joinedDate,
    memberCount: db.$count(memberships, isActiveMembership({ groupId: groups.id })),
  });
  const userGroups = db
    .select({ groups: aggregateArray(group, [memberships.joinedAt, groups.name, groups.id]) })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(isActiveMembership({ userId }));
  return sql`${userGroups}`;
}

/** Only an owner gets the invite. */
export function toGroup({ settings }: ServerContext, group: StoredGroup): Group {
  return group.role === 'owner'
    ? { inviteUrl: `${settings.PUBLIC_URL}/invite/${group.inviteCode}`, ...group }
    : { inviteUrl: null, ...group, inviteCode: null, inviteExpiresAt: null };
}

const listStoredGroups = defineBatchedQuery(
  'list_groups',
  (db, readKey: KeyReader<{ userId: string; now: string }>) =>
    selectGroups(db, { userId: readKey('userId', 'uuid'), now: readKey('now', 'timestamptz') }),
);

export async function listGroups(context: ServerContext, userId: string): Promise<Group[]> {
  const now = toIsoInstant(context.clock.now());
  const storedGroups = await listStoredGroups(context.db, { userId, now });
  return (storedGroups ?? []).map((group) => toGroup(context, group));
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
