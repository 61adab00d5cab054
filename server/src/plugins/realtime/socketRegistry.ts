import type { SocketFrame } from '@wayfellow/core/contracts/socket';
import type { WebSocket } from 'ws';

export interface Connection {
  socket: WebSocket;
  userId: string;
  token: string;
  groupIds: Set<string>;
}

/** The sockets that this process holds. */
export class SocketRegistry {
  readonly connections = new Set<Connection>();

  hasUser(userId: string): boolean {
    return [...this.connections].some((connection) => connection.userId === userId);
  }

  sendToUser(userId: string, frame: SocketFrame): void {
    for (const connection of this.connections) {
      if (connection.userId === userId) connection.socket.send(JSON.stringify(frame));
    }
  }

  sendToRoom(groupId: string, frame: SocketFrame): void {
    for (const connection of this.connections) {
      if (connection.groupIds.has(groupId)) connection.socket.send(JSON.stringify(frame));
    }
  }
}
