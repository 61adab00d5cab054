import { weightRoutes } from '@wayfellow/core/contracts/weight';
import { describe, expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import {
  createJourney,
  getJourney,
  getStandings,
  saveWeighIn,
  setGoal,
} from '../../../../../test/support/testSeasons';
import type { TestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUsers';

// Week 1 is 4 to 10 March.
const WEEK_1_DEADLINE = Date.parse('2026-03-13T00:00:00Z');

async function getPoints(user: TestUser, seasonId: string) {
  const { rows } = await getStandings(user, seasonId);
  return rows.find((row) => row.userId === user.id)?.points;
}

test('a day has one entry, which a second request corrects', async ({ server }) => {
  const { ana, seasonId } = await createJourney(server);

  await Promise.all([saveWeighIn(ana, seasonId, 81.9), saveWeighIn(ana, seasonId, 81.8)]);
  await saveWeighIn(ana, seasonId, 81.4);

  const { weighIns } = await getJourney(ana, seasonId);
  expect(weighIns).toEqual([{ date: '2026-03-04', kg: 81.4, isScored: true }]);
});

test('only numbers from 30 to 300 kg are accepted', async ({ server }) => {
  const { ana, seasonId } = await createJourney(server);

  const responses = await Promise.all(
    [30, 300, 29.999, 300.001, 1e308, '81.4', null].map((kg) =>
      ana.request('PUT', `/seasons/${seasonId}/weigh-ins/2026-03-04`, { kg }),
    ),
  );

  expect(responses.map((response) => response.status)).toEqual([200, 200, 422, 422, 422, 422, 422]);
});

test('dates from the day the goal was set up to today are accepted', async ({ server }) => {
  const { ben, seasonId } = await createJourney(server);
  await server.setTime('2026-03-06T12:00:00Z');
  await setGoal(ben, seasonId);
  await server.setTime('2026-03-08T12:00:00Z');

  const responses = await Promise.all(
    ['03', '05', '06', '08', '09'].map((day) =>
      ben.request('PUT', `/seasons/${seasonId}/weigh-ins/2026-03-${day}`, { kg: 81 }),
    ),
  );

  expect(responses.map((response) => response.status)).toEqual([422, 422, 200, 200, 422]);
});

test('weigh-ins are accepted until the results are final', async ({ server }) => {
  const { ana, seasonId } = await createJourney(server);

  await server.setTime('2026-04-03T11:59:59Z');
  expect((await saveWeighIn(ana, seasonId, 81, '2026-03-30')).kg).toBe(81);

  await server.setTime('2026-04-03T12:00:00Z');
  await expect(saveWeighIn(ana, seasonId, 81, '2026-03-31')).rejects.toMatchObject({
    code: 'results_final',
  });
});

test('deleting an entry and adding it again earns nothing', async ({ server }) => {
  const { ana, seasonId } = await createJourney(server);
  const { date } = await saveWeighIn(ana, seasonId, 78);
  expect(await getPoints(ana, seasonId)).toBe(55);

  await ana.call(weightRoutes.deleteWeighIn, { params: { id: seasonId, date } });
  expect(await getPoints(ana, seasonId)).toBe(0);

  await saveWeighIn(ana, seasonId, 78);
  expect(await getPoints(ana, seasonId)).toBe(55);
});

describe('48 hours after a week has ended', () => {
  test('a new entry is kept but not scored', async ({ server }) => {
    const { ana, seasonId } = await createJourney(server);
    await server.setTime(WEEK_1_DEADLINE);
    await saveWeighIn(ana, seasonId, 82, '2026-03-05');

    await server.setTime(WEEK_1_DEADLINE + 1);
    await saveWeighIn(ana, seasonId, 78, '2026-03-06');

    const { weighIns } = await getJourney(ana, seasonId);
    expect(weighIns.map((weighIn) => weighIn.isScored)).toEqual([true, false]);
    expect(await getPoints(ana, seasonId)).toBe(5);
  });

  test('a retry of an unchanged entry stays scored', async ({ server }) => {
    const { ana, seasonId } = await createJourney(server);
    const { date } = await saveWeighIn(ana, seasonId, 81.5);

    await server.setTime(WEEK_1_DEADLINE + 1);
    await saveWeighIn(ana, seasonId, 81.5, date);

    expect(await getPoints(ana, seasonId)).toBe(15);
  });

  /** Week 1 is worth 15, and would be worth 25 without the entry of 7 March. */
  async function createWeekWithOutlier(server: TestServer) {
    const journey = await createJourney(server);
    await server.setTime('2026-03-07T12:00:00Z');
    for (const [index, kg] of [81.8, 81.8, 81.8, 83].entries()) {
      await saveWeighIn(journey.ana, journey.seasonId, kg, `2026-03-0${4 + index}`);
    }
    await server.setTime(WEEK_1_DEADLINE + 1);
    return journey;
  }

  test('correcting an outlier earns nothing', async ({ server }) => {
    const { ana, seasonId } = await createWeekWithOutlier(server);

    await saveWeighIn(ana, seasonId, 81.7, '2026-03-07');

    expect(await getPoints(ana, seasonId)).toBe(15);
  });

  test('deleting an outlier earns nothing', async ({ server }) => {
    const { ana, seasonId } = await createWeekWithOutlier(server);

    await ana.call(weightRoutes.deleteWeighIn, { params: { id: seasonId, date: '2026-03-07' } });

    expect(await getPoints(ana, seasonId)).toBe(15);
  });
});

test('joining in week 3 and losing 2.5 kg earns no progress points', async ({ server }) => {
  const { ben, seasonId } = await createJourney(server);
  await server.setTime('2026-03-18T12:00:00Z');
  await setGoal(ben, seasonId, { startKg: 90, goalKg: 80 });
  await server.setTime('2026-03-25T12:00:00Z');

  for (const [index, kg] of [90, 87, 85.5].entries()) {
    await saveWeighIn(ben, seasonId, kg, `2026-03-${18 + index}`);
  }

  expect(await getPoints(ben, seasonId)).toBe(15);
});

test('167.6 lb reaches a goal of 76 kg', async ({ server }) => {
  const { ben, seasonId } = await createJourney(server);
  await setGoal(ben, seasonId, { goalKg: 76 });

  await saveWeighIn(ben, seasonId, 76.022);

  expect(await getPoints(ben, seasonId)).toBe(55);
});

test.for([true, false])(
  'a deletion after the final results keeps the total, with isRanked %s',
  async (isRanked, { server }) => {
    const { ben, seasonId } = await createJourney(server);
    await setGoal(ben, seasonId, { isRanked });
    const { date } = await saveWeighIn(ben, seasonId, 81.5);
    await server.setTime('2026-04-03T12:00:00Z');

    await ben.call(weightRoutes.deleteWeighIn, { params: { id: seasonId, date } });

    expect(await getJourney(ben, seasonId)).toMatchObject({ weighIns: [], finalPoints: 15 });
  },
);
