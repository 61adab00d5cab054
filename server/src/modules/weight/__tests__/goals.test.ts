import { weightRoutes } from '@wayfellow/core/contracts/weight';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import {
  createJourney,
  createSeason,
  getJourney,
  getStandings,
  listRanks,
  saveWeighIn,
  setGoal,
} from '../../../../../test/support/testSeasons';

test('only members with a goal are listed, with a rank and a total', async ({ server }) => {
  const { ana, ben, seasonId } = await createJourney(server);
  await saveWeighIn(ana, seasonId, 81.4);

  const { rows } = await getStandings(ben, seasonId);

  expect(rows).toEqual([{ rank: 1, userId: ana.id, displayName: 'Ana', points: 5 }]);
});

test('a goal above the start weight is rejected and nothing is saved', async ({ server }) => {
  const { ben, seasonId } = await createJourney(server);

  await expect(setGoal(ben, seasonId, { startKg: 80, goalKg: 85 })).rejects.toMatchObject({
    status: 422,
    params: { field: 'goalKg', reason: 'goal_range' },
  });
  expect((await getJourney(ben, seasonId)).goal).toBeNull();
});

test('goals of exactly 0.5 kg and exactly 25% are accepted', async ({ server }) => {
  const { ben, seasonId } = await createJourney(server);

  for (const goal of [
    { startKg: 64.1, goalKg: 63.6 },
    { startKg: 80.4, goalKg: 60.3 },
  ]) {
    expect(await setGoal(ben, seasonId, goal)).toMatchObject(goal);
  }
});

test('a championship takes no goal', async ({ server }) => {
  const { ben, groupId } = await createJourney(server);
  const championship = await createSeason(ben, groupId, { type: 'championship' });

  await expect(setGoal(ben, championship.id)).rejects.toMatchObject({ status: 404 });
});

test('an ended journey takes no new goal', async ({ server }) => {
  const { ben, seasonId } = await createJourney(server);
  await server.setTime('2026-04-01T00:00:00Z');

  await expect(setGoal(ben, seasonId)).rejects.toMatchObject({ code: 'season_ended' });
});

test('the goal can be changed until the day of the first weigh-in ends', async ({ server }) => {
  const { ana, seasonId } = await createJourney(server);
  await saveWeighIn(ana, seasonId, 81.4);

  await server.setTime('2026-03-04T23:59:59Z');
  expect((await setGoal(ana, seasonId, { goalKg: 79 })).goalKg).toBe(79);

  await server.setTime('2026-03-05T00:00:00Z');
  await expect(setGoal(ana, seasonId)).rejects.toMatchObject({ code: 'goal_locked' });
});

test('deleting every weigh-in does not unlock the goal', async ({ server }) => {
  const { ana, seasonId } = await createJourney(server);
  const { date } = await saveWeighIn(ana, seasonId, 81.4);
  await server.setTime('2026-03-05T09:00:00Z');

  await ana.call(weightRoutes.deleteWeighIn, { params: { id: seasonId, date } });
  await saveWeighIn(ana, seasonId, 81.2);

  await expect(setGoal(ana, seasonId, { goalKg: 81.3 })).rejects.toMatchObject({
    code: 'goal_locked',
  });
});

test('a first weigh-in deleted on its own day does not lock the goal', async ({ server }) => {
  const { ana, seasonId } = await createJourney(server);
  const { date } = await saveWeighIn(ana, seasonId, 81.4);
  await ana.call(weightRoutes.deleteWeighIn, { params: { id: seasonId, date } });

  await server.setTime('2026-03-05T09:00:00Z');

  expect((await setGoal(ana, seasonId, { goalKg: 79 })).goalKg).toBe(79);
});

test('changing the goal keeps an unranked member unranked', async ({ server }) => {
  const { ana, ben, seasonId } = await createJourney(server);
  await ana.call(weightRoutes.setRanking, { params: { id: seasonId }, body: { isRanked: false } });

  await setGoal(ana, seasonId, { goalKg: 79 });

  expect(await listRanks(ben, seasonId)).toEqual([]);
});
