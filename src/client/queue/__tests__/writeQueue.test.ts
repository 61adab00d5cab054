import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { HOUR_MS, MINUTE_MS } from '@wayfellow/core/dates';
import { users } from '@wayfellow/server/db/schema/accounts';
import { describe, expect, vi } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { createGroup } from '../../../../test/support/testGroups';
import { dropResponse } from '../../../../test/support/testPhone';
import type { TestServer } from '../../../../test/support/testServer';
import { createUser } from '../../../../test/support/testUsers';
import { waitUntil } from '../../../../test/support/waitUntil';
import { buildWalk, ERROR_BODY, rejectWith, setUpQueue } from './testQueue';

describe('durability and order', () => {
  test('writes made offline are sent in order when the connection returns', async ({ server }) => {
    const { phone, enqueueWalk, listDeliveredSteps } = await setUpQueue(server);
    phone.setOnline(false);
    await Promise.all([3, 1, 2].map((steps) => enqueueWalk(steps)));

    phone.setOnline(true);

    expect(await listDeliveredSteps()).toEqual([3, 1, 2]);
  });

  test('writes survive a restart', async ({ server }) => {
    const { phone, restartApp, enqueueWalk, listDeliveredSteps } = await setUpQueue(server);
    phone.setOnline(false);
    await enqueueWalk(1);
    await enqueueWalk(2);

    await restartApp();
    phone.setOnline(true);

    expect(await listDeliveredSteps()).toEqual([1, 2]);
  });

  test('a queue stored in version 1 of the format is sent', async ({ server }) => {
    const { phone, restartApp, listDeliveredSteps } = await setUpQueue(server);
    const write = {
      id: 'a',
      kind: 'liveSession',
      payload: buildWalk(1),
      queuedAt: 0,
      failure: null,
    };
    await phone.services.storage.setItem(
      `account.${phone.id}.writeQueue`,
      JSON.stringify({ version: 1, value: [write] }),
    );

    await restartApp();

    expect(await listDeliveredSteps()).toEqual([1]);
  });

  test('a write that cannot be stored is never shown as pending', async ({ server }) => {
    const { phone, enqueueWalk, getWrites } = await setUpQueue(server);
    vi.spyOn(phone.services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    await expect(enqueueWalk(1)).rejects.toThrow('Disk full');

    expect(getWrites()).toEqual([]);
  });

  test('a sent write stays in the queue until its listeners have run', async ({ server }) => {
    const { getAccount, enqueueWalk, getWrites, listDeliveredSteps } = await setUpQueue(server);
    const queueLengths: number[] = [];
    getAccount().queue.subscribeToSent('liveSession', () => queueLengths.push(getWrites().length));

    await enqueueWalk(1);
    await listDeliveredSteps();

    expect(queueLengths).toEqual([1]);
  });
});

describe('retries', () => {
  test('a lost response does not duplicate the write', async ({ server }) => {
    const { phone, enqueueWalk, listDeliveredSteps } = await setUpQueue(server);
    phone.interceptOnce('/evidence', dropResponse);

    await enqueueWalk(1);

    expect(await listDeliveredSteps()).toEqual([1]);
    expect(phone.countRequests('/evidence')).toBe(2);
  });

  test('a kill before the response does not duplicate the write', async ({ server }) => {
    const { phone, restartApp, enqueueWalk, listDeliveredSteps } = await setUpQueue(server);
    phone.interceptOnce('/evidence', async (config, send) => {
      const response = await send(config);
      await restartApp();
      return response;
    });

    await enqueueWalk(1);

    expect(await listDeliveredSteps()).toEqual([1]);
  });

  test.for([
    [408, ERROR_BODY],
    [429, ERROR_BODY],
    [503, ERROR_BODY],
    [403, '<html>Sign in to the hotel network</html>'],
  ] as const)(
    'a %i is retried, and later writes wait for it',
    async ([status, body], { server }) => {
      const { phone, enqueueWalk, listDeliveredSteps } = await setUpQueue(server);
      phone.interceptOnce('/evidence', rejectWith(status, body));

      await enqueueWalk(1);
      await enqueueWalk(2);

      expect(await listDeliveredSteps()).toEqual([1, 2]);
    },
  );

  test('nothing is sent before Retry-After has passed', async ({ server }) => {
    const { phone, getAccount, enqueueWalk, getWrites, listDeliveredSteps } =
      await setUpQueue(server);
    phone.interceptOnce('/evidence', rejectWith(429, ERROR_BODY, { 'retry-after': '600' }));
    await enqueueWalk(1);
    await enqueueWalk(2);
    await getAccount().queue.flush();
    expect(getWrites()).toHaveLength(2);

    await server.setTime(server.clock.now() + 10 * MINUTE_MS);
    await getAccount().queue.flush();

    expect(await listDeliveredSteps()).toEqual([1, 2]);
  });

  test('an expired token is refreshed, and the write succeeds', async ({ server }) => {
    const { phone, enqueueWalk, listDeliveredSteps } = await setUpQueue(server);
    await server.setTime(server.clock.now() + 2 * HOUR_MS);

    await enqueueWalk(1);

    expect(await listDeliveredSteps()).toEqual([1]);
    expect(phone.countRequests('/auth/refresh')).toBe(1);
  });
});

describe('rejections', () => {
  test('a rejected write keeps its reason over a restart, and later writes are sent', async ({
    server,
  }) => {
    const { restartApp, enqueueWalk, getWrites, listDeliveredSteps } = await setUpQueue(server);
    await enqueueWalk(1);
    const rejectedId = await enqueueWalk(2, 'malformed-session-id');
    await enqueueWalk(3);

    expect(await listDeliveredSteps()).toEqual([1, 3]);
    await restartApp();
    expect(getWrites()).toMatchObject([
      { id: rejectedId, failure: { code: 'invalid', params: { field: 'id' } } },
    ]);
  });

  test('Retry sends a rejected write again', async ({ server }) => {
    const { getAccount, enqueueWalk, listDeliveredSteps } = await setUpQueue(server);
    await server.db.update(users).set({ status: 'suspended' });
    const writeId = await enqueueWalk(1);
    expect(await listDeliveredSteps()).toEqual([]);
    await server.db.update(users).set({ status: 'active' });

    await getAccount().queue.retry(writeId);

    expect(await listDeliveredSteps()).toEqual([1]);
  });

  test('a discarded write is not sent after a restart', async ({ server }) => {
    const { phone, getAccount, restartApp, enqueueWalk, listDeliveredSteps } =
      await setUpQueue(server);
    phone.setOnline(false);
    const writeId = await enqueueWalk(1);
    await enqueueWalk(2);

    await getAccount().queue.discard(writeId);
    await restartApp();
    phone.setOnline(true);

    expect(await listDeliveredSteps()).toEqual([2]);
  });

  test('a write that keeps failing on the phone does not block the rest', async ({ server }) => {
    const { phone, enqueueWalk, getWrites, listDeliveredSteps } = await setUpQueue(server);
    const throwLocalError = () => Promise.reject(new Error('File not found'));
    phone.interceptOnce('/evidence', ...Array(3).fill(throwLocalError));

    await enqueueWalk(1);
    await enqueueWalk(2);

    expect(await listDeliveredSteps()).toEqual([2]);
    expect(getWrites()).toMatchObject([{ failure: { code: 'local_error' } }]);
  });
});

describe('after a rejected refresh', () => {
  async function setUpRevokedSession(server: TestServer) {
    const setup = await setUpQueue(server);
    await setup.phone.call(accountRoutes.deleteSession, { query: { everywhere: 'true' } });
    await setup.enqueueWalk(1);
    await waitUntil('the client is signed out', () => !setup.getAccount());
    return setup;
  }

  test('another account neither sees nor sends the queue', async ({ server }) => {
    const { getAccount, signIn, getWrites, listDeliveredSteps } = await setUpRevokedSession(server);
    const ben = await createUser(server, 'Ben');
    await createGroup(ben);

    await signIn(ben.email);
    await getAccount().queue.flush();

    expect(getWrites()).toEqual([]);
    expect(await listDeliveredSteps()).toEqual([]);
  });

  test('the queue is sent when the same account signs in again', async ({ server }) => {
    const { signIn, signOut, listDeliveredSteps } = await setUpRevokedSession(server);
    await signIn('ben@example.com');
    await signOut();

    await signIn();

    expect(await listDeliveredSteps()).toEqual([1]);
  });
});
