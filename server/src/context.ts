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
}

/** One module's part of a member's data export, by section name. */
export type ExportSections = Record<string, unknown>;
