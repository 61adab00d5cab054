import { expect, onTestFinished } from 'vitest';
import { startStalledUpload } from '../support/stalledUpload';
import { createUser } from '../support/testUsers';
import { waitUntil } from '../support/waitUntil';
import { createWalker, test } from './deployment';

// Either connection would otherwise stay open for longer than the test's timeout.

test('SIGTERM answers a keep-alive request in flight and then exits', async ({ deployment }) => {
  const server = await deployment.startServer();
  const ana = await createUser(server, 'Ana');
  await deployment.adminClient.query('begin; lock table blocks');
  const response = ana.request('GET', '/blocks');
  await waitUntil(
    'the request is blocked',
    async () =>
      (
        await deployment.listIds(
          'select pid as id from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
        )
      ).length,
  );

  const exitCode = server.stop('SIGTERM');
  await waitUntil('the server is closing', () =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => !ok,
      () => true,
    ),
  );
  await deployment.adminClient.query('rollback');

  expect([(await response).status, await exitCode]).toEqual([200, 0]);
});

test('SIGTERM does not wait for a stalled upload', async ({ deployment }) => {
  const server = await deployment.startServer();
  const { walker, group } = await createWalker(server);
  onTestFinished((await startStalledUpload(walker, group.id, Buffer.alloc(1000))).abort);
  await waitUntil(
    'the upload is admitted',
    async () =>
      (
        await deployment.listIds(
          "select name as id from rate_limit_counters where name = 'photo_kilobytes'",
        )
      ).length,
  );

  expect(await server.stop('SIGTERM')).toBe(0);
});
