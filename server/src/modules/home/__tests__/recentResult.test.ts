import { homeRoutes } from '@wayfellow/core/contracts/home';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createPlayedChampionship, FINAL_TIME } from '../../../../../test/support/testFinale';
import { createGroup } from '../../../../../test/support/testGroups';
import { createJourney, createSeason, saveWeighIn } from '../../../../../test/support/testSeasons';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';

async function getRecentResult(viewer: TestUser) {
  return (await viewer.call(homeRoutes.getHome)).overview.groups[0]!.recentResult;
}

test('a final result is on Home while its rematch runs', async ({ server }) => {
  const { ana, ben, group, season } = await createPlayedChampionship(server);
  await server.setTime(FINAL_TIME);

  await createSeason(ana, group.id, { type: 'championship' });

  expect(await getRecentResult(ana)).toEqual({
    seasonId: season.id,
    name: 'Spring Stride',
    champions: [{ userId: ben.id, displayName: 'Ben' }],
    memberCount: 2,
    viewerRank: 2,
    expiresAt: '2026-04-08T12:00:00.000Z',
  });
});

test('a result is absent while provisional, and after five days', async ({ server }) => {
  const { ana } = await createPlayedChampionship(server);

  await server.setTime(FINAL_TIME - 1);
  expect(await getRecentResult(ana)).toBeNull();

  await server.setTime(FINAL_TIME);
  await server.setTime('2026-04-08T12:00:00Z');
  expect(await getRecentResult(ana)).toBeNull();
});

test('a champion who deletes their account stays, without a name or id', async ({ server }) => {
  const { ana, ben } = await createPlayedChampionship(server);
  await server.setTime(FINAL_TIME);

  await ben.request('DELETE', '/me');

  expect((await getRecentResult(ana))!.champions).toEqual([
    { userId: expect.not.stringContaining(ben.id), displayName: '' },
  ]);
});

test('a championship without points has no result on Home', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  await createSeason(ana, (await createGroup(ana)).id, { type: 'championship' });

  await server.setTime(FINAL_TIME);

  expect(await getRecentResult(ana)).toBeNull();
});

test("a Weight Journey's result is never on Home", async ({ server }) => {
  const { ana, ben, seasonId } = await createJourney(server);
  await saveWeighIn(ana, seasonId, 81.4);

  await server.setTime(FINAL_TIME);

  expect(await getRecentResult(ben)).toBeNull();
});
