import { destination } from 'pino';
import { buildServer } from '../app';
import { connectDatabase, migrateDatabase } from '../db/connection';
import { createSmtpMailer } from '../mailer';
import type { Settings } from '../settings';
import { systemClock } from '../systemClock';

export async function startServer(settings: Settings): Promise<void> {
  const db = connectDatabase(settings);
  await migrateDatabase(db);
  const mailer = createSmtpMailer(settings);
  // Buffered, because a write per request costs as much as a query. It is flushed on exit.
  const logStream = destination({ sync: false, minLength: 4096, periodicFlush: 250 });
  const { app } = await buildServer({ db, settings, mailer, clock: systemClock, logStream });

  async function stopServer(): Promise<void> {
    await app.close();
    await db.$client.end();
  }
  process.once('SIGTERM', stopServer);
  process.once('SIGINT', stopServer);

  await app.listen({ host: settings.HOST, port: settings.PORT });
}
