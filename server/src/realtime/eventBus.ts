import { EventEmitter } from 'node:events';
import type { MessageEventType } from '@wayfellow/core/contracts/socket';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import { createBatcher } from './batcher';
import { listenToChannel } from './channelListener';

/** Events between server processes. They carry ids only; a receiver reads what it may show. */
export interface ServerEvents {
  'verdict.ready': { userId: string; evidenceId: string };
  'leaderboard.changed': { groupId: string };
  'group.changed': { groupId: string };
  'reports.changed': { groupId: string };
  /** Without `userId`, the whole group was deleted. */
  'membership.ended': { groupId: string; userId?: string };
  /** A sign-out, suspension or deletion: the user's sockets must be authorised again. */
  'account.changed': { userId: string };
  'cheer.received': { groupId: string; userId: string };
  'message.written': { groupId: string; messageId: string; frameType: MessageEventType };
  'feed.changed': { groupId: string };
  'feedPreferences.changed': { userId: string };
  /** `userId` is the blocker. */
  'blocks.changed': { userId: string };
  /** Local to one process: its LISTEN connection was down, so it may have missed events. */
  'listener.reconnected': Record<string, never>;
}

type EventType = keyof ServerEvents;

export interface EventBus {
  /** Only `runTransaction` calls this. Delivery is best effort; clients catch up over HTTP. */
  publish<Type extends EventType>(type: Type, data: ServerEvents[Type]): void;
  subscribe<Type extends EventType>(
    type: Type,
    handleEvent: (data: ServerEvents[Type]) => void | Promise<void>,
  ): void;
  /** Sends the events that are still pending, then disconnects. */
  close(): Promise<void>;
}

const CHANNEL = 'wayfellow_events';

export async function connectEventBus(pool: pg.Pool, log: FastifyBaseLogger): Promise<EventBus> {
  const emitter = new EventEmitter();

  // NOTIFY holds a global lock until its commit, so events share a statement when they can.
  const outbox = createBatcher<string>(
    (payloads) =>
      pool.query({
        name: 'publish_events',
        text: 'select pg_notify($1, payload) from unnest($2::text[]) as payload',
        values: [CHANNEL, payloads],
      }),
    (error) => log.warn({ err: error }, 'Could not publish events'),
  );

  const closeListener = await listenToChannel({
    clientConfig: pool.options,
    channel: CHANNEL,
    log,
    onPayload(payload) {
      try {
        const { type, data } = JSON.parse(payload) as { type: EventType; data: unknown };
        emitter.emit(type, data);
      } catch (error) {
        log.warn({ err: error }, 'Ignored a malformed notification');
      }
    },
    onReconnect: () => void emitter.emit('listener.reconnected' satisfies EventType, {}),
  });

  return {
    publish: (type, data) => outbox.add(JSON.stringify({ type, data })),
    subscribe(type, handleEvent) {
      emitter.on(type, async (data) => {
        try {
          await handleEvent(data);
        } catch (error) {
          log.error({ err: error, type }, 'Event handler failed');
        }
      });
    },
    async close() {
      await Promise.all([outbox.flush(), closeListener()]);
    },
  };
}
