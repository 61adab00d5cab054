import {
  HEARTBEAT_INTERVAL_MS,
  SOCKET_CLOSE_UNAUTHORIZED,
  socketEventSchemas,
  type SocketFrame,
} from '@wayfellow/core/contracts/socket';
import { SECOND_MS } from '@wayfellow/core/dates';
import type { ClientServices } from '@/services/clientServices';
import { parseResponse } from './parseResponse';

const HANDSHAKE_TIMEOUT_MS = 12 * SECOND_MS;
const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

interface ConnectionHandlers {
  onOpen(): void;
  onFrame(frame: SocketFrame): void;
  /** The socket closed or timed out. Never called after `close`. */
  onDrop(mayBeUnauthorized: boolean): void;
}

export interface SocketConnection {
  isOpen(): boolean;
  joinRoom(groupId: string): void;
  close(): void;
}

/** Undefined for a frame whose type or content this version does not know. */
function parseFrame(text: string): SocketFrame | undefined {
  try {
    const { type, data } = JSON.parse(text) as SocketFrame;
    return { type, data: parseResponse<unknown>(socketEventSchemas[type], data) } as SocketFrame;
  } catch {
    return undefined;
  }
}

/** One WebSocket. A lost signal raises no close event, so missing heartbeats count as a drop. */
export function openSocketConnection(
  services: Pick<ClientServices, 'apiUrl' | 'openSocket'>,
  token: string,
  handlers: ConnectionHandlers,
): SocketConnection {
  const socket = services.openSocket(`${services.apiUrl.replace(/^http/, 'ws')}/ws`, token);
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  let hasOpened = false;

  function resetTimeout(timeoutMs: number): void {
    clearTimeout(timeoutTimer);
    timeoutTimer = setTimeout(() => handlers.onDrop(false), timeoutMs);
  }

  resetTimeout(HANDSHAKE_TIMEOUT_MS);
  socket.onopen = () => {
    hasOpened = true;
    resetTimeout(IDLE_TIMEOUT_MS);
    handlers.onOpen();
  };
  socket.onmessage = (event) => {
    resetTimeout(IDLE_TIMEOUT_MS);
    const frame = parseFrame(String(event.data));
    if (frame) handlers.onFrame(frame);
  };
  // A close event follows every error.
  socket.onerror = () => undefined;
  socket.onclose = ({ code }) => handlers.onDrop(!hasOpened || code === SOCKET_CLOSE_UNAUTHORIZED);

  return {
    isOpen: () => socket.readyState === socket.OPEN,
    joinRoom: (groupId) => socket.send(JSON.stringify({ type: 'join', groupId })),
    close() {
      clearTimeout(timeoutTimer);
      // Android ignores close() during the handshake, and then opens the socket.
      socket.onopen = () => socket.close();
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
