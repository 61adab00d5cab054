import type { SocketFrame } from '@wayfellow/core/contracts/socket';
import { MAX_SOCKETS_PER_MEMBER } from '@wayfellow/core/limits';
import { encodeFrame, type Connection } from './connection';

class ConnectionIndex {
  private readonly connectionsByKey = new Map<string, Set<Connection>>();

  has(key: string): boolean {
    return this.connectionsByKey.has(key);
  }

  get(key: string): Connection[] {
    return [...(this.connectionsByKey.get(key) ?? [])];
  }

  add(key: string, connection: Connection): void {
    const connections = this.connectionsByKey.get(key) ?? new Set();
    this.connectionsByKey.set(key, connections.add(connection));
  }

  delete(key: string, connection: Connection): void {
    const connections = this.connectionsByKey.get(key);
    connections?.delete(connection);
    if (connections?.size === 0) this.connectionsByKey.delete(key);
  }
}

/** Serialises `frame` once for all of `connections`. */
export function broadcastFrame(connections: readonly Connection[], frame: SocketFrame): void {
  if (connections.length === 0) return;
  const encodedFrame = encodeFrame(frame);
  for (const connection of connections) connection.sendEncodedFrame(encodedFrame);
}

/** The sockets that this process holds, indexed by user and by room. A room is a group. */
export class SocketRegistry {
  readonly connections = new Set<Connection>();
  private readonly userIndex = new ConnectionIndex();
  private readonly roomIndex = new ConnectionIndex();

  /** Above the member's limit, their oldest socket is dropped, as the most likely to be dead. */
  addConnection(connection: Connection): void {
    const { userId } = connection.credentials;
    this.connections.add(connection);
    this.userIndex.add(userId, connection);
    for (const excessConnection of this.userIndex.get(userId).slice(0, -MAX_SOCKETS_PER_MEMBER)) {
      this.removeConnection(excessConnection);
      excessConnection.closeAsExcess();
    }
  }

  removeConnection(connection: Connection): void {
    this.connections.delete(connection);
    this.userIndex.delete(connection.credentials.userId, connection);
    for (const groupId of connection.groupIds) this.leaveRoom(connection, groupId);
  }

  joinRoom(connection: Connection, groupId: string): void {
    // The socket may have closed while its join was being authorised.
    if (!this.connections.has(connection)) return;
    connection.groupIds.add(groupId);
    this.roomIndex.add(groupId, connection);
  }

  leaveRoom(connection: Connection, groupId: string): void {
    connection.groupIds.delete(groupId);
    this.roomIndex.delete(groupId, connection);
  }

  hasUser(userId: string): boolean {
    return this.userIndex.has(userId);
  }

  hasRoom(groupId: string): boolean {
    return this.roomIndex.has(groupId);
  }

  getUserConnections(userId: string): Connection[] {
    return this.userIndex.get(userId);
  }

  getRoomConnections(groupId: string): Connection[] {
    return this.roomIndex.get(groupId);
  }

  sendToUser(userId: string, frame: SocketFrame): void {
    broadcastFrame(this.getUserConnections(userId), frame);
  }

  /** For frames that carry only ids: a room can trail its memberships by one heartbeat. */
  sendToRoom(groupId: string, frame: SocketFrame): void {
    broadcastFrame(this.getRoomConnections(groupId), frame);
  }
}
