import { connectDatabase, migrateDatabase } from '@wayfellow/server/db/connection';
import { createTemporaryDatabase } from '../../dev/server/postgresAdmin';

/** Global setup: migrates one database, which each test server then clones. */
export default async function createTemplateDatabase() {
  const template = await createTemporaryDatabase();
  const db = connectDatabase({ DATABASE_URL: template.url, DATABASE_POOL_SIZE: 4 });
  await migrateDatabase(db);
  await db.$client.end();
  process.env.TEMPLATE_DATABASE_NAME = template.name;
  return template.drop;
}
