import { weightRoutes } from '@wayfellow/core/contracts/weight';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createJourney, saveHistoryEntry } from '../../../../../test/support/testSeasons';
import type { TestServer } from '../../../../../test/support/testServer';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';

/** Ana has a personal entry and one in a journey, both before the twelve weeks from 9 March. */
async function createEarlierEntries(server: TestServer) {
  const journey = await createJourney(server);
  await saveHistoryEntry(journey.ana, 82, '2026-03-01');
  await saveHistoryEntry(journey.ana, 81, '2026-03-04');
  await server.setTime('2026-05-31T08:00:00Z');
  return journey;
}

async function getChecksum(user: TestUser) {
  return (await user.call(weightRoutes.getRecentHistory)).earlierChecksum;
}

test('the recent history has the entries of twelve weeks, oldest first', async ({ server }) => {
  const { ana } = await createJourney(server);
  await server.setTime('2026-03-09T08:00:00Z');
  await saveHistoryEntry(ana, 81.5, '2026-03-08');
  await saveHistoryEntry(ana, 81, '2026-03-09');
  await server.setTime('2026-05-31T08:00:00Z');
  await saveHistoryEntry(ana, 79);

  expect(await ana.call(weightRoutes.getRecentHistory)).toEqual({
    firstDate: '2026-03-09',
    weighIns: [
      { date: '2026-03-09', kg: 81, otherKg: [] },
      { date: '2026-05-31', kg: 79, otherKg: [] },
    ],
    earlierChecksum: expect.any(String),
  });
});

test("another member's entries reach neither the list nor the checksum", async ({ server }) => {
  const { ana } = await createEarlierEntries(server);
  await saveHistoryEntry(ana, 79);
  const cleo = await createUser(server, 'Cleo');

  expect(await cleo.call(weightRoutes.getRecentHistory)).toMatchObject({
    weighIns: [],
    earlierChecksum: null,
  });
});

test('a recent entry leaves the checksum unchanged', async ({ server }) => {
  const { ana } = await createEarlierEntries(server);
  const checksum = await getChecksum(ana);

  await saveHistoryEntry(ana, 80, '2026-03-09');

  expect(await getChecksum(ana)).toBe(checksum);
});

const EARLIER_CHANGES: Record<string, (user: TestUser, seasonId: string) => Promise<unknown>> = {
  'adding an entry': (user) => saveHistoryEntry(user, 80, '2026-03-08'),
  'correcting an entry': (user) => saveHistoryEntry(user, 82.1, '2026-03-01'),
  'deleting an entry': (user) => user.request('DELETE', '/me/weigh-ins/2026-03-01'),
  'moving an entry': async (user) => {
    await user.request('DELETE', '/me/weigh-ins/2026-03-01');
    await saveHistoryEntry(user, 82, '2026-03-02');
  },
  'erasing a journey': (user, seasonId) => user.request('DELETE', `/seasons/${seasonId}/goal`),
};

test.for(Object.entries(EARLIER_CHANGES))(
  '%s before firstDate changes the checksum',
  async ([, applyChange], { server }) => {
    const { ana, seasonId } = await createEarlierEntries(server);
    const checksum = await getChecksum(ana);

    await applyChange(ana, seasonId);

    expect(await getChecksum(ana)).not.toBe(checksum);
  },
);
