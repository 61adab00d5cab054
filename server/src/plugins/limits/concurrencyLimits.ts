import { SECOND_MS } from '@wayfellow/core/dates';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Viewer } from '../../access/access';
import { createRateLimitError } from '../../lib/apiError';
import { MemberQueue } from './memberQueue';
import { findRouteKind, getDeclaredBodyBytes, type RouteKind } from './routeKinds';

const MAX_WAIT_MS = 30 * SECOND_MS;
const RETRY_DELAY_MS = 5 * SECOND_MS;
/** The app shrinks a photo to less than this, so its uploads never wait behind larger ones. */
const SMALL_PHOTO_BYTES = 1.5 * 1024 * 1024;

function createQueues(): Record<RouteKind | 'largePhoto', MemberQueue> {
  return {
    write: new MemberQueue({ maxRunningPerMember: 2, maxWaitingPerMember: 200 }),
    evidence: new MemberQueue({
      maxRunningPerMember: 1,
      maxWaitingPerMember: 200,
      isThrottled: true,
    }),
    photo: new MemberQueue({ maxRunningPerMember: 1, maxWaitingPerMember: 20, maxRunning: 16 }),
    largePhoto: new MemberQueue({ maxRunningPerMember: 1, maxWaitingPerMember: 20, maxRunning: 2 }),
    archive: new MemberQueue({ maxRunningPerMember: 1, maxWaitingPerMember: 20, maxRunning: 8 }),
  };
}

/** A pipelined response emits nothing when its connection closes, so the socket is watched too. */
function waitForClose({ socket }: FastifyRequest, reply: FastifyReply): Promise<void> {
  return new Promise((resolve) => {
    function handleClose(): void {
      socket.off('close', handleClose);
      resolve();
    }
    socket.once('close', handleClose);
    reply.raw.once('close', handleClose);
  });
}

/**
 * Bounds the writes and downloads that run at once in this process. A request waits before its body
 * is read, so it holds neither memory nor a database connection meanwhile.
 */
export function registerConcurrencyLimits(app: FastifyInstance): void {
  const queues = createQueues();
  const handlerResults = new WeakMap<FastifyRequest, unknown>();

  function selectQueue(kind: RouteKind, request: FastifyRequest): MemberQueue {
    const isLarge = (getDeclaredBodyBytes(request) ?? Infinity) > SMALL_PHOTO_BYTES;
    return queues[kind === 'photo' && isLarge ? 'largePhoto' : kind];
  }

  function acquireSlot(
    queue: MemberQueue,
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<void> {
    return new Promise((resolve, reject) => {
      let isRejected = false;
      const waitTimer = setTimeout(rejectRequest, MAX_WAIT_MS);

      function rejectRequest(): void {
        isRejected = true;
        clearTimeout(waitTimer);
        reject(createRateLimitError(RETRY_DELAY_MS));
      }

      async function holdSlot(): Promise<void> {
        if (isRejected || request.socket.destroyed) return rejectRequest();
        clearTimeout(waitTimer);
        resolve();
        await waitForClose(request, reply);
        // A handler keeps running after its client has disconnected.
        await Promise.allSettled([handlerResults.get(request)]);
      }

      if (!queue.addTask(request.getDecorator<Viewer>('viewer').id, holdSlot)) rejectRequest();
    });
  }

  app.addHook('onRoute', (route) => {
    const kind = findRouteKind(route);
    if (!kind) return;
    const { handler, preParsing = [] } = route;

    route.preParsing = [preParsing]
      .flat()
      .concat(async (request: FastifyRequest, reply: FastifyReply) => {
        await acquireSlot(selectQueue(kind, request), request, reply);
      });
    route.handler = function handleInSlot(request, reply) {
      // The disconnection has already released the slot.
      if (request.socket.destroyed) throw createRateLimitError(RETRY_DELAY_MS);
      const result = handler.call(this, request, reply);
      handlerResults.set(request, result);
      return result;
    };
  });
}
