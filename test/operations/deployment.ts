import pg from 'pg';
import { test as baseTest } from 'vitest';
import { createTemporaryDatabase } from '../../dev/server/postgresAdmin';
import {
  getMiddayTimeZone,
  startServerProcess,
  type ServerProcess,
} from '../support/serverProcess';
import { startSmtpInbox } from '../support/smtpInbox';
import { createGroup } from '../support/testGroups';
import { createUser } from '../support/testUsers';

const MEMORY_CAP = '--max-old-space-size=192';

/** An empty database and an SMTP server, on which a test starts real server processes. */
async function createDeployment() {
  const database = await createTemporaryDatabase();
  const smtp = await startSmtpInbox();
  const adminClient = new pg.Client(database.url);
  await adminClient.connect();
  const servers: ServerProcess[] = [];

  return {
    databaseUrl: database.url,
    smtp,
    adminClient,
    async startServer({
      port,
      settings,
      nodeArguments,
    }: { port?: number; settings?: Record<string, string>; nodeArguments?: string[] } = {}) {
      const server = await startServerProcess({
        databaseUrl: database.url,
        smtp,
        port,
        nodeArguments,
        settings: { NODE_OPTIONS: MEMORY_CAP, ...settings },
      });
      servers.push(server);
      return server;
    },
    async listIds(query: string): Promise<string[]> {
      return (await adminClient.query(query)).rows.map(({ id }) => id);
    },
    async destroy() {
      await Promise.all([
        ...servers.map((server) => server.stop('SIGKILL')),
        smtp.stop(),
        adminClient.end(),
      ]);
      await database.drop();
    },
  };
}

export const test = baseTest.extend<{ deployment: Awaited<ReturnType<typeof createDeployment>> }>({
  deployment: async ({}, provide) => {
    const deployment = await createDeployment();
    await provide(deployment);
    await deployment.destroy();
  },
});

export async function createWalker(server: ServerProcess) {
  const timeZone = getMiddayTimeZone();
  const walker = await createUser(server, 'Ana', { timeZone });
  const today = new Date().toLocaleDateString('en-CA', { timeZone });
  return { walker, today, group: await createGroup(walker) };
}
