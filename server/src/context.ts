import type { Clock } from '@wayfellow/core/clock';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { Database, Executor } from './database';
import type { Mailer } from './mailer';
import type { EventBus } from './plugins/realtime/eventBus';
import type { SocketRegistry } from './plugins/realtime/socketRegistry';
import type { Settings } from './settings';

export interface JobQueue {
  /** Never throws: a job only hurries work that the sweep would do anyway. */
  add(jobName: string, entityId: string): Promise<void>;
}

export interface ServerContext {
  db: Database;
  clock: Clock;
  mailer: Mailer;
  settings: Settings;
  log: FastifyBaseLogger;
  events: EventBus;
  sockets: SocketRegistry;
  jobs: JobQueue;
  modules: readonly ServerModule[];
}

export interface ErasureRequest {
  tx: Executor;
  userId: string;
  eraseMessages: boolean;
  /** Registers work, such as publishing events, for after the transaction commits. */
  afterCommit(callback: () => void): void;
}

export interface ServerModule {
  register(app: FastifyInstance, context: ServerContext): void | Promise<void>;
  /** Returns this module's sections of a member's data export. */
  exportUserData(context: ServerContext, userId: string): Promise<Record<string, unknown>>;
  eraseUserData(context: ServerContext, request: ErasureRequest): Promise<void>;
  /** Does all work that is due at the clock's time. Must be repeatable and safe across processes. */
  sweep?(context: ServerContext): Promise<void>;
  /** Handlers by job name. A payload is one id, so it can hold nothing private. */
  jobs?: Record<string, (context: ServerContext, entityId: string) => Promise<void>>;
}
