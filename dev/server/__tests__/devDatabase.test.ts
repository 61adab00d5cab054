import { connectDatabase } from '@wayfellow/server/db/connection';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../../test/support/testServer';
import { claimDatabase } from '../devDatabase';

test('a migrated database that the dev server did not set up is rejected and not marked', async () => {
  const database = await createTestDatabase();
  const db = connectDatabase({ DATABASE_URL: database.url, DATABASE_POOL_SIZE: 4 });
  onTestFinished(async () => {
    await db.$client.end();
    await database.drop();
  });

  await expect(claimDatabase(db)).rejects.toThrow(`"${database.name}" was not set up by`);

  const schemas = await db.$client.query(
    "select from pg_namespace where nspname = 'wayfellow_dev'",
  );
  expect(schemas.rowCount).toBe(0);
});
