// version1/ holds what the first release stored for made-up members. Never edit or regenerate it.
import { readFileSync } from 'node:fs';
import { connectDatabase, migrateDatabase } from '@wayfellow/server/db/connection';
import pg from 'pg';
import { createTemporaryDatabase } from '../../dev/server/postgresAdmin';
import { startTestServer, type TestServerOptions } from '../support/testServer';

export const GROUP_ID = '3c698b06-6cf6-414e-a9df-f5bf1534c67a';
export const JOURNEY_ID = '690dd9a1-8538-4a72-9199-d7e70b05cb4e';
export const ANA_EMAIL = 'ana.quill@example.com';
const START_TIME = '2026-04-08T15:20:00Z';

export function readFixture(fileName: 'database.sql' | 'phoneStore.json') {
  return readFileSync(new URL(`version1/${fileName}`, import.meta.url), 'utf8');
}

/** Today's server on the first release's database, after `setupSql` and today's migrations. */
export async function startServerOnVersion1(options: TestServerOptions = {}, setupSql = '') {
  const database = await createTemporaryDatabase();
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(readFixture('database.sql'));
  await client.query(setupSql);
  await client.end();

  const db = connectDatabase({ DATABASE_URL: database.url, DATABASE_POOL_SIZE: 4 });
  await migrateDatabase(db);
  await db.$client.end();
  const server = await startTestServer({
    ...options,
    databaseUrl: database.url,
    startTime: START_TIME,
  });
  return { ...server, stop: () => server.stop().then(database.drop) };
}
