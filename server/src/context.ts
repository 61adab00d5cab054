import type PQueue from 'p-queue';
import type { FastifyBaseLogger } from 'fastify';
import type { TransactionContext } from './db/transaction';
import type { Mailer } from './mailer';
import type { SocketRegistry } from './realtime/socketRegistry';
import type { Settings } from './settings';

export interface ServerContext extends TransactionContext {
  mailer: Mailer;
  settings: Settings;
  log: FastifyBaseLogger;
  sockets: SocketRegistry;
  /** Runs this process's export builds, one at a time. */
  exportQueue: PQueue;
  /** Aborted when the server begins to close. */
  shutdownSignal: AbortSignal;
}

/** One module's part of a member's data export, by section name. A long list is an async iterable. */
export type ExportSections = Record<string, unknown>;
