import { EventEmitter } from 'node:events';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import type { Database } from '../../database';

/** Events between server processes. They carry ids only; a receiver reads what it may show. */
export interface ServerEvents {
  'verdict.ready': { userId: string; evidenceId: string };
  'leaderboard.changed': { groupId: string };
  'group.changed': { groupId: string };
  /** Without `userId`, the whole group was deleted. */
  'membership.ended': { groupId: string; userId?: string };
  /** A sign-out, suspension or deletion: the user's sockets must be authorised again. */
  'account.changed': { userId: string };
  'cheer.received': { groupId: string; userId: string };
}

type EventType = keyof ServerEvents;

export interface EventBus {
  /** Call after the commit. Delivery is best effort; clients catch up over HTTP. */
  publish<Type extends EventType>(type: Type, data: ServerEvents[Type]): void;
  subscribe<Type extends EventType>(
    type: Type,
    handleEvent: (data: ServerEvents[Type]) => void | Promise<void>,
  ): void;
  close(): Promise<void>;
}

const CHANNEL = 'wayfellow_events';

export async function connectEventBus(db: Database, log: FastifyBaseLogger): Promise<EventBus> {
  const emitter = new EventEmitter();
  const listener = new pg.Client(db.$client.options);
  listener.on('error', (error) => log.warn({ err: error }, 'LISTEN connection failed'));
  listener.on('notification', ({ payload = '' }) => {
    const { type, data } = JSON.parse(payload) as { type: string; data: unknown };
    emitter.emit(type, data);
  });
  await listener.connect();
  await listener.query(`listen ${CHANNEL}`);

  return {
    publish(type, data) {
      db.$client
        .query('select pg_notify($1, $2)', [CHANNEL, JSON.stringify({ type, data })])
        .catch((error: unknown) => log.warn({ err: error, type }, 'Could not publish event'));
    },
    subscribe(type, handleEvent) {
      emitter.on(type, async (data) => {
        try {
          await handleEvent(data);
        } catch (error) {
          log.error({ err: error, type }, 'Event handler failed');
        }
      });
    },
    close: () => listener.end(),
  };
}
