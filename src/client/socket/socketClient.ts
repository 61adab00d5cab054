import type { SocketEvents, SocketFrame } from '@wayfellow/core/contracts/socket';
import { getBackoffDelayMs } from '../backoff';
import { createListeners } from '../listeners';
import type { ClientServices, Unsubscribe } from '../services';
import type { Session } from '../session';

export interface SocketClient {
  connect(): void;
  disconnect(): void;
  /** The groups to receive events for, now and after every reconnect. */
  setRooms(groupIds: readonly string[]): void;
  subscribe<Type extends keyof SocketEvents>(
    type: Type,
    listener: (data: SocketEvents[Type]) => unknown,
  ): Unsubscribe;
}

export function createSocketClient(services: ClientServices, session: Session): SocketClient {
  const frameListeners = createListeners<SocketFrame>();
  let socket: WebSocket | undefined;
  let roomIds: readonly string[] = [];
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function joinRooms(): void {
    if (!socket || socket.readyState !== socket.OPEN) return;
    for (const groupId of roomIds) socket.send(JSON.stringify({ type: 'join', groupId }));
  }

  function connect(): void {
    if (socket) return;
    const url = `${services.apiUrl.replace(/^http/, 'ws')}/ws`;
    socket = services.openSocket(url, session.tokens.getState().token);
    socket.onopen = () => {
      failureCount = 0;
      joinRooms();
    };
    socket.onmessage = (event) => frameListeners.emit(JSON.parse(String(event.data)));
    socket.onerror = () => undefined;
    socket.onclose = () => {
      socket = undefined;
      failureCount += 1;
      reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
    };
  }

  return {
    connect,
    disconnect() {
      clearTimeout(reconnectTimer);
      if (socket) socket.onclose = null;
      socket?.close();
      socket = undefined;
    },
    setRooms(groupIds) {
      roomIds = groupIds;
      joinRooms();
    },
    subscribe: (type, listener) =>
      frameListeners.add((frame) => frame.type === type && listener(frame.data as never)),
  };
}
