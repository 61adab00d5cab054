import { buildServer } from '@wayfellow/server/app';
import { connectDatabase, migrateDatabase } from '@wayfellow/server/db/connection';
import type { Mailer } from '@wayfellow/server/mailer';
import { parseSettings, type Settings } from '@wayfellow/server/settings';
import { MODERATOR_EMAIL } from '../demo/people';
import { findSignInCode } from '../signInCode';
import { createDemoController, type DemoOptions } from './demoController';
import { claimDatabase } from './devDatabase';
import { createMailbox } from './mailbox';
import { createMovableClock } from './movableClock';
import { registerDevRoutes } from './registerDevRoutes';

interface DevServerOptions extends DemoOptions {
  databaseUrl: string;
  port: number;
  appOrigins: string[];
}

interface DevServer {
  url: string;
  stop(): Promise<void>;
}

const LOOPBACK_HOST = '127.0.0.1';

function createSettings({ databaseUrl, port, appOrigins }: DevServerOptions): Settings {
  return parseSettings({
    DATABASE_URL: databaseUrl,
    // Required, but never connected to: mail goes to the mailbox.
    SMTP_URL: `smtp://${LOOPBACK_HOST}`,
    MAIL_FROM: 'Wayfellow <hello@example.com>',
    PUBLIC_URL: `http://${LOOPBACK_HOST}:${port}`,
    SUPPORT_EMAIL: 'support@example.com',
    SECRET_KEY: 'secret-key-of-the-dev-server-only',
    MODERATOR_EMAILS: MODERATOR_EMAIL,
    CORS_ORIGINS: appOrigins.join(','),
    LOG_LEVEL: 'warn',
  });
}

/** The server's dev entry: the real server with a mailbox, a movable clock and demo data. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const settings = createSettings(options);
  const db = connectDatabase(settings);
  await claimDatabase(db);
  await migrateDatabase(db);

  const mailbox = createMailbox();
  const mailer: Mailer = {
    send(mail) {
      options.printLine(`Mail to ${mail.to}: ${findSignInCode(mail.text) ?? mail.subject}`);
      return mailbox.send(mail);
    },
  };
  const clock = createMovableClock(options.baseClock);
  // The server scheduled runs as it starts, and must find nothing due until the demo data has caught up.
  clock.setTime(0);
  const { app, context } = await buildServer({ db, settings, clock, mailer });

  const demo = createDemoController({ app, context, clock }, options);
  await app.register(async (scope) => registerDevRoutes(scope, { context, demo, mailbox }));
  await demo.loadDemo();

  return {
    url: await app.listen({ host: LOOPBACK_HOST, port: options.port }),
    async stop() {
      await app.close();
      await db.$client.end();
    },
  };
}
