import type { ServerContext } from '../../context';
import { broadcastFrame } from '../../realtime/socketRegistry';
import { sendHeartbeats } from './heartbeat';
import { reauthorizeConnections } from './reauthorize';

const LEADERBOARD_THROTTLE_MS = 500;

/** Runs `action` at once for a key's first call, and once more for all calls in the interval. */
function throttleByKey(intervalMs: number, action: (key: string) => void): (key: string) => void {
  const throttledKeys = new Set<string>();
  const pendingKeys = new Set<string>();

  return function runThrottled(key) {
    if (throttledKeys.has(key)) {
      pendingKeys.add(key);
      return;
    }
    throttledKeys.add(key);
    action(key);
    setTimeout(() => {
      throttledKeys.delete(key);
      if (pendingKeys.delete(key)) runThrottled(key);
    }, intervalMs).unref();
  };
}

/** Applies the events that concern rooms and access to this process's sockets. */
export function forwardEvents(context: ServerContext): void {
  const { events, sockets } = context;
  const announceScores = throttleByKey(LEADERBOARD_THROTTLE_MS, (groupId) =>
    sockets.sendToRoom(groupId, { type: 'leaderboard.changed', data: { groupId } }),
  );

  events.subscribe('leaderboard.changed', ({ groupId }) => {
    if (sockets.hasRoom(groupId)) announceScores(groupId);
  });
  for (const type of ['group.changed', 'feed.changed'] as const) {
    events.subscribe(type, (data) => sockets.sendToRoom(data.groupId, { type, data }));
  }
  for (const type of ['blocks.changed', 'feedPreferences.changed'] as const)
    events.subscribe(type, ({ userId }) => sockets.sendToUser(userId, { type, data: {} }));
  events.subscribe('membership.ended', ({ groupId }) =>
    reauthorizeConnections(context, sockets.getRoomConnections(groupId)),
  );
  events.subscribe('account.changed', ({ userId }) =>
    reauthorizeConnections(context, sockets.getUserConnections(userId)),
  );
  events.subscribe('listener.reconnected', () => {
    broadcastFrame([...sockets.connections], { type: 'resync', data: {} });
    return sendHeartbeats(context);
  });
}
