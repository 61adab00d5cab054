import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/wayfellow_dev';

/** The address of another database on the same PostgreSQL server. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runAdminQuery(text: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `wayfellow_tmp_${randomBytes(6).toString('hex')}`;
  await runAdminQuery(
    `create database ${name} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
  return {
    name,
    url: getDatabaseUrl(name),
    async drop() {
      await runAdminQuery(`drop database if exists ${name} with (force)`);
    },
  };
}
