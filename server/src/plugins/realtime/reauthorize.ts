import { and, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { definePreparedQuery } from '../../database';
import { hashToken } from '../../lib/secrets';
import { sessions, users } from '../../modules/accounts/tables';
import { memberships } from '../../modules/groups/tables';
import type { Connection } from './connection';

const getGrantsQuery = definePreparedQuery((db) => {
  const activeGroupIds = db
    .select({ groupId: memberships.groupId })
    .from(memberships)
    .where(and(eq(memberships.userId, users.id), eq(memberships.status, 'active')));
  return db
    .select({ tokenHash: sessions.tokenHash, groupIds: sql<string[]>`array${activeGroupIds}` })
    .from(sessions)
    .innerJoin(users, and(eq(users.id, sessions.userId), eq(users.status, 'active')))
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`)
    .prepare('get_socket_grants');
});

/** Closes each socket whose session or account has ended, and takes away rooms of former groups. */
export async function reauthorizeConnections(
  { db, sockets }: ServerContext,
  connections: readonly Connection[],
): Promise<void> {
  if (connections.length === 0) return;
  // Rooms are copied first, because the query's snapshot cannot judge a room joined after it.
  const checks = connections.map((connection) => ({
    connection,
    tokenHash: hashToken(connection.credentials.token),
    roomIds: [...connection.groupIds],
  }));
  const tokenHashes = checks.map((check) => check.tokenHash);
  const grants = await getGrantsQuery(db).execute({ tokenHashes });
  const groupIdsByTokenHash = new Map(grants.map((grant) => [grant.tokenHash, grant.groupIds]));

  for (const { connection, tokenHash, roomIds } of checks) {
    const activeGroupIds = groupIdsByTokenHash.get(tokenHash);
    if (!activeGroupIds) {
      connection.closeAsUnauthorized();
      continue;
    }
    for (const groupId of roomIds.filter((roomId) => !activeGroupIds.includes(roomId))) {
      sockets.leaveRoom(connection, groupId);
      connection.sendFrame({ type: 'membership.ended', data: { groupId } });
    }
  }
}
