import { clientFrameSchema } from '@wayfellow/core/contracts/socket';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { RawData, WebSocket } from 'ws';
import { authorizeMember } from '../../access/access';
import type { ServerContext } from '../../context';
import { ApiError } from '../../lib/apiError';
import { Connection, type SocketCredentials } from '../../realtime/connection';
import { readBearerToken } from '../authentication';
import { forwardEvents } from './forwardEvents';
import { scheduleHeartbeats } from './heartbeat';

const CLOSE_INTERNAL_ERROR = 1011;

function parseJoinFrame(payload: RawData): { groupId: string } | undefined {
  try {
    return clientFrameSchema.parse(JSON.parse(payload.toString()));
  } catch {
    return undefined;
  }
}

async function joinRoom(
  context: ServerContext,
  connection: Connection,
  groupId: string,
): Promise<void> {
  try {
    await authorizeMember(context, connection.credentials.token, 'groupMember', {
      collection: 'groups',
      id: groupId,
    });
    context.sockets.joinRoom(connection, groupId);
    connection.sendFrame({ type: 'joined', data: { groupId } });
  } catch (error) {
    if (!(error instanceof ApiError)) {
      context.log.error({ err: error }, 'Could not authorise a join');
      connection.socket.close(CLOSE_INTERNAL_ERROR);
    } else if (error.statusCode === 404) {
      const { code, message } = error;
      connection.sendFrame({ type: 'error', data: { code, message, groupId } });
    } else {
      connection.closeAsUnauthorized();
    }
  }
}

/** Apart from the route's handler, so that no listener's closure retains the request. */
function acceptSocket(
  context: ServerContext,
  socket: WebSocket,
  credentials: SocketCredentials,
): void {
  const connection = new Connection(socket, credentials, context.clock);
  context.sockets.addConnection(connection);
  socket.on('close', () => context.sockets.removeConnection(connection));
  // The plugin's error listener retains the request. ws closes a failed socket by itself.
  socket.removeAllListeners('error');
  socket.on('error', (error) => context.log.debug({ err: error }, 'Socket failed'));
  socket.on('message', (payload) => {
    if (!connection.isOpen) return;
    const frame = parseJoinFrame(payload);
    if (frame) return void joinRoom(context, connection, frame.groupId);
    const message = 'Expected a JSON frame with type "join" and a groupId.';
    connection.sendFrame({ type: 'error', data: { code: 'invalid', message } });
  });
}

/** Otherwise the TCP socket retains the handshake's request and response for as long as it lives. */
async function detachResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (request.ws) reply.raw.detachSocket(request.socket);
}

export function registerSocketRoute(app: FastifyInstance, context: ServerContext): void {
  forwardEvents(context);
  const stopHeartbeats = scheduleHeartbeats(context);
  app.addHook('preClose', async () => {
    stopHeartbeats();
    // A phone without signal never answers the closing handshake, and would delay the shutdown.
    for (const { socket } of context.sockets.connections) socket.terminate();
  });

  app.get(
    '/ws',
    { websocket: true, config: { access: 'user' }, preHandler: detachResponse },
    (socket, request) => {
      const { viewer } = request;
      const token = readBearerToken(request);
      if (!viewer || !token) return socket.terminate();
      const { id: userId, tokenExpiresAt } = viewer;
      acceptSocket(context, socket, { userId, token, tokenExpiresAt });
    },
  );
}
