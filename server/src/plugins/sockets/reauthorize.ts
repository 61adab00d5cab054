import { authorizeSockets } from '../../access/access';
import type { ServerContext } from '../../context';
import type { Connection } from '../../realtime/connection';

/** Closes each socket whose session or account has ended, and takes away rooms of former groups. */
export async function reauthorizeConnections(
  context: ServerContext,
  connections: readonly Connection[],
): Promise<void> {
  if (connections.length === 0) return;
  // Rooms are copied first, because the query's snapshot does not cover a room joined after it.
  const checks = connections.map((connection) => ({
    connection,
    roomIds: [...connection.groupIds],
  }));
  const grants = await authorizeSockets(
    context,
    connections.map(({ credentials }) => credentials.token),
  );

  for (const [index, { connection, roomIds }] of checks.entries()) {
    const allowedGroupIds = grants[index];
    if (!allowedGroupIds) {
      connection.closeAsUnauthorized();
      continue;
    }
    for (const groupId of roomIds.filter((roomId) => !allowedGroupIds.includes(roomId))) {
      context.sockets.leaveRoom(connection, groupId);
      connection.sendFrame({ type: 'membership.ended', data: { groupId } });
    }
  }
}
