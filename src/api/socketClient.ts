import { accountRoutes, type User } from '@wayfellow/core/contracts/accounts';
import type { SocketEvents, SocketFrame } from '@wayfellow/core/contracts/socket';
import { getBackoffDelayMs } from '@/lib/backoff';
import { createListeners } from '@/lib/listeners';
import type { ClientServices, Unsubscribe } from '@/services/clientServices';
import type { Session } from './session';
import { openSocketConnection, type SocketConnection } from './socketConnection';

/** The client also emits `resync` itself, after a reconnect. */
interface ClientEvents extends SocketEvents {
  /** The server rejected the socket; this is the account's state, read afterwards. */
  rejected: User;
}

export interface SocketClient {
  /** Connects now, and again after every drop until `disconnect`. */
  connect(): void;
  disconnect(): void;
  /** The groups to receive events for, now and after every reconnect. */
  setRooms(groupIds: readonly string[]): void;
  subscribe<Type extends keyof ClientEvents>(
    type: Type,
    listener: (data: ClientEvents[Type]) => unknown,
  ): Unsubscribe;
}

export function createSocketClient(services: ClientServices, session: Session): SocketClient {
  const listeners = createListeners<{ type: keyof ClientEvents; data: unknown }>();
  const requestedRoomIds = new Set<string>();
  let roomIds: readonly string[] = [];
  let connection: SocketConnection | undefined;
  let unsubscribeFromNetwork: Unsubscribe | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let hasMissedEvents = false;

  function joinRooms(): void {
    if (!connection?.isOpen()) return;
    for (const groupId of roomIds.filter((roomId) => !requestedRoomIds.has(roomId))) {
      requestedRoomIds.add(groupId);
      connection.joinRoom(groupId);
    }
  }

  function handleOpen(): void {
    joinRooms();
    if (hasMissedEvents) void listeners.emit({ type: 'resync', data: {} });
    hasMissedEvents = false;
  }

  function handleFrame(frame: SocketFrame): void {
    // Reset here and not on opening, so that a server that accepts and then drops is backed off.
    failureCount = 0;
    if (frame.type === 'heartbeat') joinRooms();
    if ((frame.type === 'membership.ended' || frame.type === 'error') && frame.data.groupId) {
      requestedRoomIds.delete(frame.data.groupId);
    }
    void listeners.emit(frame);
  }

  /** A failed handshake hides its status. This request refreshes the token if that was the cause. */
  function checkAccount(): void {
    session.api.call(accountRoutes.getMe).then(
      (user) => listeners.emit({ type: 'rejected', data: user }),
      () => undefined,
    );
  }

  function handleDrop(mayBeUnauthorized: boolean): void {
    closeConnection();
    hasMissedEvents = true;
    failureCount += 1;
    reconnectTimer = setTimeout(updateConnection, getBackoffDelayMs(failureCount));
    if (mayBeUnauthorized) checkAccount();
  }

  async function connectAfterRefresh(): Promise<void> {
    const [{ status }] = await Promise.allSettled([
      session.refreshTokens(session.tokens.getState().token),
    ]);
    const isDisconnected = unsubscribeFromNetwork === undefined;
    if (isDisconnected) return;
    if (status === 'fulfilled') updateConnection();
    else handleDrop(false);
  }

  /** Opens the socket while the phone is online, and closes it otherwise. */
  function updateConnection(): void {
    clearTimeout(reconnectTimer);
    if (!services.network.isOnline()) {
      closeConnection();
      hasMissedEvents = true;
      return;
    }
    if (!connection && session.isTokenExpired()) return void connectAfterRefresh();
    connection ??= openSocketConnection(services, session.tokens.getState().token, {
      onOpen: handleOpen,
      onFrame: handleFrame,
      onDrop: handleDrop,
    });
  }

  function closeConnection(): void {
    clearTimeout(reconnectTimer);
    connection?.close();
    connection = undefined;
    requestedRoomIds.clear();
  }

  return {
    connect() {
      unsubscribeFromNetwork ??= services.network.subscribe(updateConnection);
      updateConnection();
    },
    disconnect() {
      unsubscribeFromNetwork?.();
      unsubscribeFromNetwork = undefined;
      closeConnection();
    },
    setRooms(groupIds) {
      roomIds = groupIds;
      joinRooms();
    },
    subscribe: (type, listener) =>
      listeners.add((event) => event.type === type && listener(event.data as never)),
  };
}
