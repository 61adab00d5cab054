import { once } from 'node:events';
import type { SocketEvents, SocketFrame } from '@wayfellow/core/contracts/socket';
import { WebSocket } from 'ws';
import type { TestUser } from './testUsers';
import { waitUntil } from './waitUntil';

/** Sends the token in the handshake's header, as a phone does. */
export function openNodeSocket(url: string, token: string) {
  const socket = new WebSocket(url, { headers: { authorization: `Bearer ${token}` } });
  return socket as WebSocket & globalThis.WebSocket;
}

/** A plain socket that records its frames. With `groupId`, it resolves once that room is joined. */
export async function openTestSocket(
  user: TestUser,
  groupId?: string,
  serverUrl = user.server.url,
) {
  const { token } = await user.getTokens();
  const socket = openNodeSocket(`${serverUrl.replace('http', 'ws')}/ws`, token);
  const frames: SocketFrame[] = [];
  socket.on('message', (payload) => frames.push(JSON.parse(payload.toString())));
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.on('error', () => undefined);

  function getEvents<Type extends keyof SocketEvents>(type: Type) {
    return frames.flatMap((frame) =>
      frame.type === type ? [frame.data as SocketEvents[Type]] : [],
    );
  }

  /** Resolves with the `count`th event of `type`. */
  function waitForEvent<Type extends keyof SocketEvents>(type: Type, count = 1) {
    return waitUntil(`${type} has arrived ${count} times`, () => getEvents(type)[count - 1]);
  }

  function sendJoin(roomId: string) {
    socket.send(JSON.stringify({ type: 'join', groupId: roomId }));
  }

  if (groupId) {
    sendJoin(groupId);
    await waitForEvent('joined');
  }
  return {
    socket,
    closeCode,
    getEvents,
    waitForEvent,
    sendJoin,
    /** Resolves once every frame that the server has already sent has arrived. */
    async drainFrames() {
      socket.ping();
      await once(socket, 'pong');
    },
  };
}
