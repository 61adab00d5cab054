import type { Database } from '@wayfellow/server/db/connection';
import pg from 'pg';
import type { DemoTimeline } from '../demo/demoContext';
import { DEV_DATABASE_URL, runAdminQuery } from './postgresAdmin';

/** What the dev server remembers across restarts. */
export interface DevState {
  demoId: string;
  timeline: DemoTimeline;
  /** The instant up to which the demo data has been built. */
  toppedUpAt: number;
  clockOffsetMs: number;
}

/** Creates the database named by DATABASE_URL unless it exists. */
export async function createDevDatabase(): Promise<void> {
  const { host, pathname } = new URL(DEV_DATABASE_URL);
  const name = decodeURIComponent(pathname.slice(1));
  const lookup = await runAdminQuery('select from pg_database where datname = $1', [name]).catch(
    (error: NodeJS.ErrnoException) => {
      throw new Error(
        `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}).\n` +
          'Start a PostgreSQL server there, or set DATABASE_URL to the address of one.',
      );
    },
  );
  if (lookup.rowCount) return;
  await runAdminQuery(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
}

/** Marks an empty database as the dev server's, and rejects one with tables but no mark. */
export async function claimDatabase({ $client }: Database): Promise<void> {
  const { rows: tables } = await $client.query<{ database: string; schemaname: string }>(
    `select current_database() as database, schemaname from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  if (tables.some((table) => table.schemaname === 'wayfellow_dev')) return;
  if (tables[0]) {
    throw new Error(
      `Database "${tables[0].database}" was not set up by npm run dev, so it is left untouched.\n` +
        'Set DATABASE_URL to a database that is empty or does not exist yet.',
    );
  }
  await $client.query(
    `create schema wayfellow_dev;
     create table wayfellow_dev.state (value jsonb);
     insert into wayfellow_dev.state values (null)`,
  );
}

export async function readDevState({ $client }: Database): Promise<DevState | null> {
  const { rows } = await $client.query<{ value: DevState }>(
    'select value from wayfellow_dev.state',
  );
  return rows[0]?.value ?? null;
}

export async function writeDevState({ $client }: Database, state: DevState | null): Promise<void> {
  await $client.query('update wayfellow_dev.state set value = $1', [state]);
}

export async function eraseAllData(db: Database): Promise<void> {
  await writeDevState(db, null);
  const { rows } = await db.$client.query<{ name: string }>(
    "select quote_ident(tablename) as name from pg_tables where schemaname = 'public'",
  );
  await db.$client.query(`truncate ${rows.map(({ name }) => name).join(', ')}`);
}
