import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import pg from 'pg';
import { expect, onTestFinished, vi } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import type { TestServer } from '../../../../../test/support/testServer';
import { submitWalk } from '../../../../../test/support/testWalks';
import { createPair, getChallenges } from './fixtures';

/** Ben completes Sunday and Monday. It is then Monday afternoon, in the week after he joined. */
async function createStreakOfTwo(server: TestServer) {
  const { ben, group } = await createPair(server);
  for (const time of ['2026-03-08T15:10Z', '2026-03-09T15:10Z']) {
    await server.setTime(time);
    await submitWalk(ben, { steps: 6100 });
  }
  return { ben, group, getStreak: async () => (await getChallenges(ben, group)).streak };
}

test('steps that complete no day keep the streak', async ({ server }) => {
  const { ben, getStreak } = await createStreakOfTwo(server);
  await server.setTime('2026-03-10T09:40Z');

  await submitWalk(ben, { steps: 900 });

  expect(await getStreak()).toEqual({ current: 2, best: 2, lastCompletedDate: '2026-03-09' });
});

test("steps that complete no day do not read the member's history", async ({ server }) => {
  const { ben } = await createStreakOfTwo(server);
  await server.setTime('2026-03-10T09:40Z');
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());

  await submitWalk(ben, { steps: 900 });

  const names = querySpy.mock.calls.map(([query]) => query.name);
  expect(names).toContain('upsert_day_scores');
  expect(names).not.toContain('list_completed_dates');
});

test('lowering a completed day shortens the streak', async ({ server }) => {
  const { ben, getStreak } = await createStreakOfTwo(server);

  await submitWalk(ben, { steps: 5200 });

  expect(await getStreak()).toEqual({ current: 1, best: 1, lastCompletedDate: '2026-03-08' });
});

test("a new time zone moves an unchanged streak's expiry", async ({ server }) => {
  const { ben, getStreak } = await createStreakOfTwo(server);
  await server.setTime('2026-03-10T22:20Z');
  await ben.call(accountRoutes.updateMe, { body: { timeZone: 'America/New_York' } });

  await server.setTime('2026-03-11T03:10Z');

  expect((await getStreak()).current).toBe(2);
});

test('rejoining on a Monday without steps resets the streak', async ({ server }) => {
  const { ben, group, getStreak } = await createStreakOfTwo(server);
  await ben.call(groupRoutes.removeMember, { params: { id: group.id, userId: ben.id } });
  await server.setTime('2026-03-16T08:25Z');

  await ben.call(groupRoutes.joinGroup, { body: { code: group.inviteCode } });

  expect(await getStreak()).toEqual({ current: 0, best: 0, lastCompletedDate: null });
});
