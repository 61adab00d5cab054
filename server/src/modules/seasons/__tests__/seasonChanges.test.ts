import { seasonRoutes } from '@wayfellow/core/contracts/seasons';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createGroup } from '../../../../../test/support/testGroups';
import { createSeason, getStandings } from '../../../../../test/support/testSeasons';
import type { TestServer } from '../../../../../test/support/testServer';
import { createUser } from '../../../../../test/support/testUsers';

async function setUpSeason(server: TestServer) {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana);
  const season = await createSeason(ana, group.id, {
    type: 'championship',
    weeks: 4,
    name: ' Spring Stride ',
    prize: '',
  });
  const setWeeks = (weeks: number) =>
    ana.call(seasonRoutes.updateSeason, { params: season, body: { weeks } });
  return { ana, group, season, setWeeks };
}

test('a name is trimmed, and an empty prize is none', async ({ server }) => {
  expect((await setUpSeason(server)).season).toMatchObject({ name: 'Spring Stride', prize: null });
});

test('the length can change on the seventh day', async ({ server }) => {
  const { ana, season, setWeeks } = await setUpSeason(server);
  await server.setTime('2026-03-10T23:41Z');

  await setWeeks(6);

  expect((await getStandings(ana, season.id)).season.endDate).toBe('2026-04-14');
});

test('the length is fixed from the eighth day', async ({ server }) => {
  const { setWeeks } = await setUpSeason(server);
  await server.setTime('2026-03-11T00:07Z');

  await expect(setWeeks(6)).rejects.toMatchObject({ code: 'season_length_fixed' });
});

test('a longer season cannot reach into the next', async ({ server }) => {
  const { ana, group, setWeeks } = await setUpSeason(server);
  await createSeason(ana, group.id, { type: 'championship', startDate: '2026-04-07' });

  await expect(setWeeks(5)).rejects.toMatchObject({ code: 'season_overlap' });
});
