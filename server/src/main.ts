import { buildServer } from './app';
import { connectDatabase, migrateDatabase } from './database';
import { createSmtpMailer } from './mailer';
import { parseSettings } from './settings';
import { systemClock } from './systemClock';

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const db = connectDatabase(settings);
  await migrateDatabase(db);
  const mailer = createSmtpMailer(settings);
  const { app } = await buildServer({ db, settings, mailer, clock: systemClock });

  async function stopServer(): Promise<void> {
    await app.close();
    await db.$client.end();
  }
  process.once('SIGTERM', stopServer);
  process.once('SIGINT', stopServer);

  await app.listen({ host: settings.HOST, port: settings.PORT });
}

try {
  await startServer();
} catch (error) {
  console.error(`Wayfellow could not start. ${String(error)}`);
  process.exit(1);
}
