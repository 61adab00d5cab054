import { clientFrameSchema } from '@wayfellow/core/contracts/socket';
import type { FastifyInstance } from 'fastify';
import { authorizeMember } from '../../access';
import type { ServerContext } from '../../context';
import { readBearerToken } from '../authentication';
import type { Connection } from './socketRegistry';

export function registerSocketRoute(app: FastifyInstance, context: ServerContext): void {
  const { events, sockets } = context;
  for (const type of ['leaderboard.changed', 'group.changed'] as const) {
    events.subscribe(type, (data) => sockets.sendToRoom(data.groupId, { type, data }));
  }

  app.get('/ws', { websocket: true, config: { access: 'user' } }, (socket, request) => {
    const token = readBearerToken(request);
    if (!request.viewer || !token) return socket.terminate();
    const connection: Connection = {
      socket,
      userId: request.viewer.id,
      token,
      groupIds: new Set(),
    };
    sockets.connections.add(connection);
    socket.on('close', () => sockets.connections.delete(connection));
    socket.on('message', async (payload) => {
      try {
        const { groupId } = clientFrameSchema.parse(JSON.parse(payload.toString()));
        await authorizeMember(context, token, 'groupMember', groupId);
        connection.groupIds.add(groupId);
        socket.send(JSON.stringify({ type: 'joined', data: { groupId } }));
      } catch {
        socket.send(JSON.stringify({ type: 'error', data: { code: 'not_found', message: '' } }));
      }
    });
  });
}
