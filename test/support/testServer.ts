import type { Clock } from '@wayfellow/core/clock';
import { buildServer } from '@wayfellow/server/app';
import { connectDatabase } from '@wayfellow/server/db/connection';
import type { Mailer } from '@wayfellow/server/mailer';
import { runScheduledTasks } from '@wayfellow/server/plugins/scheduledTasks';
import { parseSettings } from '@wayfellow/server/settings';
import { createMailbox } from '../../dev/server/mailbox';
import { createMovableClock } from '../../dev/server/movableClock';
import { createTemporaryDatabase } from '../../dev/server/postgresAdmin';

/** A Wednesday. Every test starts here, so none depends on when it runs. */
export const TEST_START = '2026-03-04T15:00:00.000Z';
export const MODERATOR_EMAIL = 'moderator@example.com';

export const TEST_SETTINGS = {
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Wayfellow <hello@example.com>',
  PUBLIC_URL: 'http://localhost',
  SUPPORT_EMAIL: 'support@example.com',
  SECRET_KEY: 'test-secret-key-with-32-characters',
  MODERATOR_EMAILS: MODERATOR_EMAIL,
  DATABASE_POOL_SIZE: '5',
};

export const UNLIMITED_RATES = {
  SIGN_IN_CODES_PER_ADDRESS_HOUR: '1000000',
  SIGN_IN_CODES_PER_IP_HOUR: '1000000',
  WRONG_INVITES_PER_HOUR: '1000000',
  MESSAGES_PER_MINUTE: '1000000',
  REQUESTS_PER_MINUTE: '1000000',
  EVIDENCE_MB_PER_DAY: '1000000',
  PHOTO_MB_PER_DAY: '1000000',
};

export interface TestServerOptions {
  startTime?: string;
  /** By default the clock stands still until a test moves it. */
  baseClock?: Clock;
  settings?: Record<string, string>;
  mailer?: Mailer;
  /** Shares an existing database instead of cloning the template. */
  databaseUrl?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export function createTestDatabase() {
  return createTemporaryDatabase(process.env.TEMPLATE_DATABASE_NAME);
}

/** The real server on a temporary database, listening on a free loopback port. */
export async function startTestServer(options: TestServerOptions = {}) {
  const ownDatabase = options.databaseUrl ? undefined : await createTestDatabase();
  const databaseUrl = options.databaseUrl ?? ownDatabase!.url;
  const settings = parseSettings({
    ...TEST_SETTINGS,
    DATABASE_URL: databaseUrl,
    // Scheduled tasks run when a test sets the time, however long the test takes.
    SWEEP_INTERVAL_SECONDS: '3600',
    ...options.settings,
  });
  const clock = createMovableClock(options.baseClock ?? { now: () => 0 });
  clock.setTime(Date.parse(options.startTime ?? TEST_START));
  const mailbox = createMailbox();
  const logLines: string[] = [];
  const db = connectDatabase(settings);
  const { app, context } = await buildServer({
    db,
    settings,
    clock,
    mailer: options.mailer ?? mailbox,
    logStream: { write: (line) => logLines.push(line) },
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    app,
    context,
    db,
    databaseUrl,
    url,
    clock,
    mailbox,
    logLines,
    /** Sets the clock, then does the work that has become due. */
    async setTime(instant: string | number) {
      clock.setTime(new Date(instant).getTime());
      await runScheduledTasks(context);
    },
    async stop() {
      await app.close();
      await db.$client.end();
      await ownDatabase?.drop();
    },
  };
}
