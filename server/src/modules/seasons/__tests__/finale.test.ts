import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createArchive } from '../../../../../test/support/testExports';
import { createPlayedChampionship, FINAL_TIME } from '../../../../../test/support/testFinale';
import { createJourney, getStandings } from '../../../../../test/support/testSeasons';
import { submitWalk } from '../../../../../test/support/testWalks';

test('a running championship has no finale', async ({ server }) => {
  const { ana, season } = await createPlayedChampionship(server);

  await server.setTime('2026-03-31T23:00:00Z');

  expect(await getStandings(ana, season.id)).not.toHaveProperty('finale');
});

test('an ended championship has its totals and awards', async ({ server }) => {
  const { ana, season } = await createPlayedChampionship(server);

  await server.setTime('2026-04-01T00:00:00Z');

  expect((await getStandings(ana, season.id)).finale).toMatchObject({
    steps: 441_000,
    distanceM: 330_750,
    completedDayCount: 28,
    awards: [
      { key: 'mostSteps', members: [{ displayName: 'Ben' }], value: 336_000 },
      { key: 'bestDay', members: [{ displayName: 'Ben' }], value: 13_000 },
      { key: 'longestStreak', members: [{ displayName: 'Ben' }], value: 28 },
      { key: 'mostConsistent', members: [{ displayName: 'Ben' }], value: 28 },
      { key: 'mostImproved', members: [{ displayName: 'Ana' }], value: 50 },
    ],
  });
});

test('the stored results equal the last provisional ones', async ({ server }) => {
  const { ana, season } = await createPlayedChampionship(server, 6);
  await server.setTime(FINAL_TIME - 1);
  const { rows, finale } = await getStandings(ana, season.id);

  await server.setTime(FINAL_TIME);

  expect(await getStandings(ana, season.id)).toMatchObject({
    season: { isFinal: true },
    rows,
    finale,
  });
});

test('late steps, a block and a departure change no final result', async ({ server }) => {
  const { ana, ben, group, season } = await createPlayedChampionship(server);
  await server.setTime(FINAL_TIME);
  const standings = await getStandings(ana, season.id);

  await submitWalk(ana, { steps: 20_000, start: '2026-03-31T08:00:00Z' });
  await ana.call(safetyRoutes.blockUser, { params: { userId: ben.id } });
  await ben.request('DELETE', `/groups/${group.id}/members/${ben.id}`);

  expect(await getStandings(ana, season.id)).toEqual(standings);
});

test('a member who leaves before the results are final is in no total or award', async ({
  server,
}) => {
  const { ana, ben, group, season } = await createPlayedChampionship(server);
  await ben.request('DELETE', `/groups/${group.id}/members/${ben.id}`);

  await server.setTime(FINAL_TIME);

  const { finale } = await getStandings(ana, season.id);
  expect(finale!.steps).toBe(105_000);
  expect(JSON.stringify(finale)).not.toContain(ben.id);
});

test('a deleted account stays in the final totals and awards without its name, id or figures', async ({
  server,
}) => {
  const { ana, ben, season } = await createPlayedChampionship(server);
  await server.setTime(FINAL_TIME);

  await ben.request('DELETE', '/me');

  const { finale, rows } = await getStandings(ana, season.id);
  expect(finale!.steps).toBe(441_000);
  expect(finale!.awards[0]).toMatchObject({ members: [{ displayName: '' }], value: null });
  expect(JSON.stringify([finale, rows])).not.toMatch(new RegExp(`${ben.id}|:336000`));
});

test("the export holds the member's totals and awards", async ({ server }) => {
  const { ana } = await createPlayedChampionship(server);
  await server.setTime(FINAL_TIME);

  const { data } = await createArchive(ana);

  expect(data.seasonResults).toMatchObject([
    { summary: { steps: 105_000, awards: { mostImproved: 50 } } },
  ]);
});

test('a Weight Journey has no finale and no steps', async ({ server }) => {
  const { ana, ben, seasonId } = await createJourney(server);
  await submitWalk(ana, { steps: 6200 });

  await server.setTime(FINAL_TIME);

  const standings = await getStandings(ben, seasonId);
  expect(standings).not.toHaveProperty('finale');
  expect(standings.rows).toEqual([{ rank: 1, userId: ana.id, displayName: 'Ana', points: 0 }]);
});
