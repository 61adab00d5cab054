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
const STATEMENT_TIMEOUT_MS = 10_000;
const BULK_STATEMENT_TIMEOUT_MS = 50_000;
/** A server that has not reported its own timeout this much later is not responding. */
const RESPONSE_MARGIN_MS = 1000;
export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

const SESSION_SETTINGS = [
  `set statement_timeout = ${STATEMENT_TIMEOUT_MS}`,
  // JIT compiles a statement with a high estimated cost on every execution, which takes far longer than running it.
  'set jit = off',
  // The default of 4 assumes a spinning disk, and prefers scanning all users to looking up a group's.
  'set random_page_cost = 1.1',
];

// A failed connection also rejects its queries, which is where the error is handled.
function ignoreConnectionError(): void {}

function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...config,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}

export function connectDatabase(
  settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>,
): Database {
  const pool = createPool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    query_timeout: STATEMENT_TIMEOUT_MS + RESPONSE_MARGIN_MS,
    // Not startup parameters, which PgBouncer would reject. The pool awaits this hook.
    onConnect: (client) => client.query(SESSION_SETTINGS.join('; ')),
    // Kept open, since a new connection must prepare and plan every query again.
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
  });
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** An executor with a longer statement timeout, for the rest of `connection`'s open transaction. */
export async function createBulkExecutor(connection: pg.PoolClient): Promise<Executor> {
  await connection.query(`set local statement_timeout = ${BULK_STATEMENT_TIMEOUT_MS}`);
  const timeout = { query_timeout: BULK_STATEMENT_TIMEOUT_MS + RESPONSE_MARGIN_MS };
  const client = {
    query: (config: pg.QueryConfig, values: unknown[]) =>
      connection.query({ ...config, ...timeout }, values),
  };
  return drizzle({ client: client as pg.PoolClient, ...DRIZZLE_OPTIONS });
}

/** Drizzle's migrator takes no lock, so concurrent starts are serialised here. */
export async function migrateDatabase(db: Database): Promise<void> {
  // A pool of its own, without the timeouts of a request.
  const pool = createPool({ connectionString: db.$client.options.connectionString });
  const connection = await pool.connect();
  try {
    await connection.query('set statement_timeout = 0');
    await connection.query("select pg_advisory_lock(hashtextextended('migrations', 0))");
    await migrate(drizzle(connection), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  } finally {
    // Destroying the connection releases the lock.
    connection.release(true);
    await pool.end();
  }
}
