import { once } from 'node:events';
import { utimes, writeFile } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { DAY_MS } from '@wayfellow/core/dates';
import { expect, onTestFinished } from 'vitest';
import { runAdminQuery } from '../../../../dev/server/postgresAdmin';
import { findFreePort } from '../../../../test/support/serverProcess';
import { test as serverTest } from '../../../../test/support/serverTest';
import { startSmtpInbox, type SmtpInbox } from '../../../../test/support/smtpInbox';
import { createTemporaryDirectory } from '../../../../test/support/temporaryDirectory';
import { TEST_SETTINGS } from '../../../../test/support/testServer';
import { parseSettings } from '../../settings';
import { checkDeployment } from '../checkDeployment';

/** Checks a working deployment with `overrides`; resolves with each failure's detail by name. */
type FindFailures = (overrides?: Record<string, string>) => Promise<Record<string, string>>;

const test = serverTest.extend<{ smtp: SmtpInbox; findFailures: FindFailures }>({
  smtp: async ({}, provide) => {
    const smtp = await startSmtpInbox();
    await provide(smtp);
    await smtp.stop();
  },
  findFailures: ({ server, smtp }, provide) =>
    provide(async (overrides) => {
      const settings = parseSettings({
        ...TEST_SETTINGS,
        DATABASE_URL: server.databaseUrl,
        SMTP_URL: smtp.url,
        PUBLIC_URL: server.url,
        BACKUP_DIRECTORY: await createTemporaryDirectory(),
        ...overrides,
      });
      const failures = (await checkDeployment(settings)).filter(({ hasPassed }) => !hasPassed);
      return Object.fromEntries(failures.map(({ name, detail }) => [name, detail]));
    }),
});

/** Without an `upgrade` listener, it treats a WebSocket handshake as a plain request. */
async function startHttpServer(handleRequest: RequestListener) {
  const httpServer = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());
  return `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
}

test('a working deployment has no failure', async ({ findFailures }) => {
  expect(await findFailures()).toEqual({});
});

test('a test mail goes to the support address', async ({ findFailures, smtp }) => {
  await findFailures();

  expect(smtp.mailbox.mails).toMatchObject([
    { to: 'support@example.com', subject: 'Wayfellow mail check' },
  ]);
});

test('a missing database is named', async ({ findFailures, server }) => {
  expect(await findFailures({ DATABASE_URL: `${server.databaseUrl}_missing` })).toEqual({
    database: expect.stringMatching(/_missing" does not exist.*DATABASE_URL/),
  });
});

test('a database that is not UTF8 fails', async ({ findFailures, server }) => {
  const url = new URL(`${server.databaseUrl}_ascii`);
  const name = url.pathname.slice(1);
  await runAdminQuery(`create database ${name} template template0 encoding 'SQL_ASCII' locale 'C'`);
  onTestFinished(async () => void (await runAdminQuery(`drop database ${name} with (force)`)));

  expect(await findFailures({ DATABASE_URL: url.href })).toEqual({
    database: expect.stringContaining('has encoding SQL_ASCII'),
  });
});

test('a stopped SMTP server is named', async ({ findFailures, smtp }) => {
  await smtp.stop();

  expect(await findFailures()).toEqual({ mail: expect.stringMatching(/ECONNREFUSED.*SMTP_URL/) });
});

test('smtps on a port without TLS is named', async ({ findFailures, smtp }) => {
  expect(await findFailures({ SMTP_URL: smtp.url.replace('smtp', 'smtps') })).toEqual({
    mail: expect.stringMatching(/^TLS handshake failed: [\w ]+\. SMTP_URL .*smtp:\/\/ for 587/),
  });
});

test("the SMTP server's rejection is quoted", async ({ findFailures, smtp }) => {
  smtp.faults.recipientReplyCode = 550;

  expect(await findFailures()).toEqual({ mail: expect.stringContaining('550 Recipient rejected') });
});

test('a public address on which nothing listens is named', async ({ findFailures }) => {
  const failures = await findFailures({ PUBLIC_URL: `http://127.0.0.1:${await findFreePort()}` });

  expect(failures['public address']).toMatch(/ECONNREFUSED.*PUBLIC_URL/);
});

test("a proxy's error status is quoted", async ({ findFailures }) => {
  const url = await startHttpServer((_request, response) => response.writeHead(502).end());

  const failures = await findFailures({ PUBLIC_URL: url });

  expect(failures['public address']).toContain(`GET ${url}/health returned 502`);
});

test('another application at the public address fails', async ({ findFailures }) => {
  const url = await startHttpServer((_request, response) => response.end('<h1>It works</h1>'));

  const failures = await findFailures({ PUBLIC_URL: url });

  expect(failures['public address']).toContain('answered by another application');
});

test('a proxy that drops upgrades fails only the socket check', async ({
  findFailures,
  server,
}) => {
  const url = await startHttpServer(async (request, response) => {
    response.end(await (await fetch(server.url + request.url)).text());
  });

  expect(await findFailures({ PUBLIC_URL: url })).toEqual({
    socket: expect.stringMatching(/response: 200.*must pass WebSocket upgrades/),
  });
});

test('an https address without TRUST_PROXY fails', async ({ findFailures, server }) => {
  const failures = await findFailures({ PUBLIC_URL: server.url.replace('http', 'https') });

  expect(failures.proxy).toContain('TRUST_PROXY is empty');
});

test('an unset BACKUP_DIRECTORY fails', async ({ findFailures }) => {
  expect(await findFailures({ BACKUP_DIRECTORY: '' })).toEqual({
    backups: expect.stringContaining('a restore would undo them'),
  });
});

test('a missing backup directory is named', async ({ findFailures }) => {
  const directory = join(await createTemporaryDirectory(), 'missing');

  expect(await findFailures({ BACKUP_DIRECTORY: directory })).toEqual({
    backups: expect.stringContaining(`no such file or directory, access '${directory}'`),
  });
});

test.for([
  { ageDays: 1.5, failures: {} },
  { ageDays: 3.5, failures: { backups: expect.stringContaining('latest dump is 3 days old') } },
])(
  'the latest dump is checked at $ageDays days',
  async ({ ageDays, failures }, { findFailures }) => {
    const directory = await createTemporaryDirectory();
    const dumpPath = join(directory, 'wayfellow-20260304T031500Z.dump.enc');
    const modifiedAt = new Date(Date.now() - ageDays * DAY_MS);
    await writeFile(dumpPath, '');
    await utimes(dumpPath, modifiedAt, modifiedAt);

    expect(await findFailures({ BACKUP_DIRECTORY: directory })).toEqual(failures);
  },
);
