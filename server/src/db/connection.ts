import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Logger, runMigrations } from 'graphile-worker';
import pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';
import type { Settings } from '../settings';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 300_000;
const STATEMENT_TIMEOUT_MS = 30_000;
export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

// A failed connection also rejects its queries, which is where the error is handled.
function ignoreConnectionError(): void {}

export function connectDatabase(
  settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>,
): Database {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    keepAlive: true,
    // Kept open, since a new connection must prepare and plan every query again.
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Drizzle's migrator takes no lock, so concurrent starts are serialised here. */
export async function migrateDatabase(db: Database): Promise<void> {
  const connection = await db.$client.connect();
  try {
    await connection.query('set statement_timeout = 0');
    await connection.query("select pg_advisory_lock(hashtextextended('migrations', 0))");
    await migrate(drizzle(connection), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: db.$client, logger: new Logger(() => () => undefined) });
  } finally {
    // Destroying the connection releases the lock.
    connection.release(true);
  }
}
