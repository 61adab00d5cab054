import { randomUUID } from 'node:crypto';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { seasonRoutes } from '@wayfellow/core/contracts/seasons';
import { weightRoutes } from '@wayfellow/core/contracts/weight';
import { describe, expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createGroup } from '../../../../../test/support/testGroups';
import { createSeason, getStandings, setGoal } from '../../../../../test/support/testSeasons';
import type { TestServer } from '../../../../../test/support/testServer';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';
import { submitWalk } from '../../../../../test/support/testWalks';

/** At the test's start it is 4 March for Ana and 5 March for Sam. */
async function createFriends(server: TestServer) {
  const ana = await createUser(server, 'Ana');
  const sam = await createUser(server, 'Sam', { timeZone: 'Australia/Sydney' });
  return { ana, sam, groupId: (await createGroup(ana, [sam])).id };
}

async function listSeasons(viewer: TestUser, groupId: string, query = {}) {
  return (await viewer.call(seasonRoutes.listSeasons, { params: { id: groupId }, query })).seasons;
}

async function listLeaderboardPoints(viewer: TestUser, groupId: string) {
  const input = { params: { id: groupId }, query: { period: 'season' } } as const;
  return (await viewer.call(scoreRoutes.getLeaderboard, input)).rows.map((row) => row.points);
}

const type = 'championship';

test('startsAfter omits the seasons that start on or before it', async ({ server }) => {
  const { ana, groupId } = await createFriends(server);
  await createSeason(ana, groupId, { type, startDate: '2026-03-04' });
  const journey = await createSeason(ana, groupId, {
    type: 'weight_journey',
    startDate: '2026-03-05',
  });

  expect(await listSeasons(ana, groupId, { startsAfter: '2026-03-04' })).toEqual([journey]);
});

describe('creating a season', () => {
  test('endDate is the last day of the last week', async ({ server }) => {
    const { ana, groupId } = await createFriends(server);

    const season = await createSeason(ana, groupId, { type, weeks: 8 });

    expect(season).toMatchObject({ endDate: '2026-04-28', weeks: 8, status: 'active' });
  });

  test('invalid input names its field and stores nothing', async ({ server }) => {
    const { ana, groupId } = await createFriends(server);
    const invalidFields = [
      { weeks: 3 },
      { weeks: 13 },
      { weeks: 4.5 },
      { startDate: '2026-03-03' },
      { startDate: '2026-02-30' },
      { startDate: '2199-12-31' },
    ];

    for (const field of invalidFields) {
      const error = await createSeason(ana, groupId, { type, ...field }).catch((reason) => reason);
      expect([error.status, Object.keys(error.fields)]).toEqual([422, Object.keys(field)]);
    }
    expect(await listSeasons(ana, groupId)).toEqual([]);
  });

  test('only the owner may create one', async ({ server }) => {
    const { sam, groupId } = await createFriends(server);

    await expect(createSeason(sam, groupId, { type })).rejects.toMatchObject({ status: 403 });
  });

  test('of overlapping seasons created concurrently, exactly one is stored', async ({ server }) => {
    const { ana, groupId } = await createFriends(server);

    const responses = await Promise.all(
      ['2026-03-04', '2026-03-04', '2026-03-17', '2026-03-31'].map((startDate) =>
        ana.request('POST', `/groups/${groupId}/seasons`, { type, startDate, weeks: 4 }),
      ),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409, 409]);
    expect(await listSeasons(ana, groupId)).toHaveLength(1);
  });

  test('adjacent seasons and seasons of different types do not conflict', async ({ server }) => {
    const { ana, groupId } = await createFriends(server);

    await createSeason(ana, groupId, { type });
    await createSeason(ana, groupId, { type, startDate: '2026-04-01' });
    await createSeason(ana, groupId, { type: 'weight_journey' });

    expect(await listSeasons(ana, groupId)).toHaveLength(3);
  });

  test('a repeated id returns the first result', async ({ server }) => {
    const { ana, groupId } = await createFriends(server);
    const id = randomUUID();

    const firstSeason = await createSeason(ana, groupId, { id, type });

    expect(await createSeason(ana, groupId, { id, type })).toEqual(firstSeason);
  });

  test("the status follows the viewer's date", async ({ server }) => {
    const { ana, sam, groupId } = await createFriends(server);

    const season = await createSeason(ana, groupId, { type, startDate: '2026-03-05' });

    expect(season.status).toBe('scheduled');
    expect((await getStandings(sam, season.id)).season.status).toBe('active');
  });
});

describe('cancelling a season', () => {
  test('removes the season and the goals set for it', async ({ server }) => {
    const { ana, sam, groupId } = await createFriends(server);
    const startDate = '2026-03-06';
    const season = await createSeason(ana, groupId, { type: 'weight_journey', startDate });
    await setGoal(sam, season.id);

    await ana.call(seasonRoutes.cancelSeason, { params: season });

    expect(await listSeasons(ana, groupId)).toEqual([]);
    expect(await sam.call(weightRoutes.listJourneys)).toEqual({ journeys: [] });
  });

  test('is rejected once it has begun for any member', async ({ server }) => {
    const { ana, groupId } = await createFriends(server);
    const season = await createSeason(ana, groupId, { type, startDate: '2026-03-05' });

    await expect(ana.call(seasonRoutes.cancelSeason, { params: season })).rejects.toMatchObject({
      code: 'season_begun',
    });
  });
});

describe('the season leaderboard', () => {
  test('is empty until a championship has begun', async ({ server }) => {
    const { ana, groupId } = await createFriends(server);
    await createSeason(ana, groupId, { type: 'weight_journey' });
    await createSeason(ana, groupId, { type, startDate: '2026-03-09' });

    expect(await listLeaderboardPoints(ana, groupId)).toEqual([]);
  });

  test('shows the last ended championship until the next one begins', async ({ server }) => {
    const { ana, groupId } = await createFriends(server);
    await createSeason(ana, groupId, { type });
    await createSeason(ana, groupId, { type, startDate: '2026-04-10' });
    await submitWalk(ana, { steps: 6200 });

    await server.setTime('2026-04-09T23:59:00Z');
    expect(await listLeaderboardPoints(ana, groupId)).toEqual([16, 0]);

    await server.setTime('2026-04-10T00:00:00Z');
    expect(await listLeaderboardPoints(ana, groupId)).toEqual([0, 0]);
  });
});
