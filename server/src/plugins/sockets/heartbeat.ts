import { HEARTBEAT_INTERVAL_MS } from '@wayfellow/core/contracts/socket';
import type { ServerContext } from '../../context';
import { getLatestChanges } from '../../modules/feed';
import { reauthorizeConnections } from './reauthorize';

/** Repairs what lost events left behind: stale access here, and stale feeds on the phones. */
export async function sendHeartbeats(context: ServerContext): Promise<void> {
  const connections = [...context.sockets.connections];
  if (connections.length === 0) return;
  await reauthorizeConnections(context, connections);

  const roomIds = new Set(connections.flatMap((connection) => [...connection.groupIds]));
  const changedAtByGroupId = await getLatestChanges(context.db, [...roomIds]);
  for (const connection of connections) {
    const rooms = [...connection.groupIds].map((groupId) => ({
      groupId,
      changedAt: changedAtByGroupId.get(groupId) ?? null,
    }));
    connection.sendFrame({ type: 'heartbeat', data: { rooms } });
  }
}

/** Returns a function that stops the schedule. */
export function scheduleHeartbeats(context: ServerContext): () => void {
  const timer = setInterval(() => {
    for (const connection of context.sockets.connections) connection.sendPing();
    sendHeartbeats(context).catch((error: unknown) => {
      context.log.warn({ err: error }, 'Could not send heartbeats');
    });
  }, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
