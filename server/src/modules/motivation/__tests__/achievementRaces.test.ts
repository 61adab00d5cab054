import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { motivationRoutes } from '@wayfellow/core/contracts/motivation';
import { expect } from 'vitest';
import type { TestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUsers';
import { waitUntil } from '../../../../../test/support/waitUntil';
import { activitySummaries, earnedBadges } from '../../../db/schema';
import { test } from './friendsTest';

const LOCK_WAITERS_QUERY =
  "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

/** Holds the lock on `user` until each of `requests` waits for it, so that they get it in order. */
async function queueOnUserLock(
  { db }: TestServer,
  user: TestUser,
  requests: (() => Promise<unknown>)[],
) {
  const connection = await db.$client.connect();
  await connection.query('begin');
  await connection.query('select from users where id = $1 for no key update', [user.id]);
  const responses: Promise<unknown>[] = [];
  for (const sendRequest of requests) {
    responses.push(sendRequest());
    await waitUntil(
      `${responses.length} requests wait for the lock`,
      async () => (await db.$client.query(LOCK_WAITERS_QUERY)).rowCount === responses.length,
    );
  }
  await connection.query('commit');
  connection.release();
  await Promise.all(responses);
}

test("a read that started before the account's deletion stores nothing", async ({
  server,
  friends: { ben, addHistory },
}) => {
  await addHistory(ben, '2026-03-04', [8000, 8000, 8000]);
  await server.setTime('2026-03-19T15:00:00Z');

  await queueOnUserLock(server, ben, [
    () => ben.request('DELETE', '/me'),
    () => ben.call(motivationRoutes.listBadges),
  ]);

  expect(await server.db.$count(earnedBadges)).toBe(0);
  expect(await server.db.$count(activitySummaries)).toBe(0);
});

test("a read that started before a group's deletion keeps the records stored for it", async ({
  server,
  friends: { ana, ben, params, addHistory },
}) => {
  await addHistory(ben, '2026-03-04', [8000]);
  await addHistory(ben, '2026-03-18', [9000]);
  await server.setTime('2026-03-19T15:00:00Z');

  await queueOnUserLock(server, ben, [
    () => ana.call(groupRoutes.deleteGroup, { params }),
    () => ben.call(motivationRoutes.getRecords),
  ]);

  expect(await ben.call(motivationRoutes.getRecords)).toMatchObject({
    bestDay: { date: '2026-03-18', value: 9000 },
  });
});
