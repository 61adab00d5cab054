import { isDatabaseUnavailable } from '@wayfellow/server/db/isDatabaseUnavailable';
import { runTransaction } from '@wayfellow/server/db/transaction';
import pg from 'pg';
import { expect, onTestFinished, vi } from 'vitest';
import { startDatabaseProxy } from '../support/databaseProxy';
import type { ServerProcess } from '../support/serverProcess';
import { createTestDatabase, startTestServer } from '../support/testServer';
import { createUser, sendRequest } from '../support/testUsers';
import { test as deploymentTest } from './deployment';

const test = deploymentTest.extend<{
  proxy: Awaited<ReturnType<typeof startDatabaseProxy>>;
  server: ServerProcess;
}>({
  proxy: async ({ deployment }, provide) => {
    const proxy = await startDatabaseProxy(deployment.databaseUrl);
    await provide(proxy);
    proxy.stop();
  },
  server: async ({ deployment, proxy }, provide) =>
    provide(await deployment.startServer({ settings: { DATABASE_URL: proxy.url } })),
});

test('requests get 503 while the database is paused, and succeed afterwards', async ({
  server,
  proxy,
}) => {
  const ana = await createUser(server, 'Ana');
  proxy.pause();

  // More requests than the pool has connections.
  const responses = await Promise.all(
    Array.from({ length: 4 }).flatMap(() => [
      sendRequest(server, 'GET', '/health'),
      ana.request('GET', '/groups'),
      ana.request('POST', '/groups', { name: 'Ramblers' }),
    ]),
  );
  proxy.resume();

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([503]));
  await expect
    .poll(() => ana.request('POST', '/groups', { name: 'Ramblers' }), { timeout: 30_000 })
    .toMatchObject({ status: 200 });
});

test('no connection sends a startup parameter that PgBouncer rejects', async ({
  server,
  proxy,
}) => {
  await createUser(server, 'Ana');

  expect([...proxy.startupParameterNames].sort()).toEqual(['client_encoding', 'database', 'user']);
});

test('a transaction whose database pauses fails without waiting for a rollback', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const proxy = await startDatabaseProxy(database.url);
  onTestFinished(proxy.stop);
  const server = await startTestServer({ databaseUrl: proxy.url });
  onTestFinished(server.stop);
  onTestFinished(proxy.resume);
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());

  const transaction = runTransaction(server.context, {}, async ({ db }) => {
    proxy.pause();
    await db.execute('select 1');
  });

  await expect(transaction).rejects.toSatisfy(isDatabaseUnavailable);
  expect(querySpy).not.toHaveBeenCalledWith('rollback');
});
