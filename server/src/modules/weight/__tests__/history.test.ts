import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { weightRoutes } from '@wayfellow/core/contracts/weight';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createArchive } from '../../../../../test/support/testExports';
import { createGroup } from '../../../../../test/support/testGroups';
import {
  createJourney,
  createSeason,
  getHistory,
  getJourney,
  listRanks,
  saveHistoryEntry,
  saveWeighIn,
  setGoal,
} from '../../../../../test/support/testSeasons';
import type { TestServer } from '../../../../../test/support/testServer';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';
import { personalWeighIns, weighIns } from '../../../db/schema/weight';

async function createTwoJourneys(server: TestServer) {
  const { ana, seasonId } = await createJourney(server);
  const group = await createGroup(ana, []);
  const season = await createSeason(ana, group.id, { type: 'weight_journey', weeks: 8 });
  await setGoal(ana, season.id);
  return { ana, seasonId, otherSeasonId: season.id };
}

/** As the first release could store them: 81.4 kg in one journey and 81.9 kg in the other. */
async function createDifferentValues(server: TestServer) {
  const journeys = await createTwoJourneys(server);
  await saveHistoryEntry(journeys.ana, 81.4);
  await server.db
    .update(weighIns)
    .set({ grams: 81_900 })
    .where(eq(weighIns.seasonId, journeys.otherSeasonId));
  return journeys;
}

async function listHistoryKg(user: TestUser) {
  return (await getHistory(user)).map(({ kg }) => kg);
}

test('a member without a group has a history with a trend, oldest first', async ({ server }) => {
  const ana = await createUser(server, 'Ana');

  await saveHistoryEntry(ana, 81);
  await saveHistoryEntry(ana, 80, '2026-03-02');

  expect(await getHistory(ana)).toMatchObject([
    { date: '2026-03-02', kg: 80, trendKg: 80 },
    { date: '2026-03-04', kg: 81, trendKg: 80.19 },
  ]);
});

test('a day that has not begun is rejected', async ({ server }) => {
  const ana = await createUser(server, 'Ana');

  await expect(saveHistoryEntry(ana, 81, '2026-03-05')).rejects.toMatchObject({
    params: { reason: 'day_not_started' },
  });
});

test('one entry serves every running journey', async ({ server }) => {
  const { ana, seasonId, otherSeasonId } = await createTwoJourneys(server);

  await saveHistoryEntry(ana, 81.4);

  expect(await listRanks(ana, seasonId)).toEqual([[1, 'Ana', 5]]);
  expect(await listRanks(ana, otherSeasonId)).toEqual([[1, 'Ana', 5]]);
});

test('an entry sent to one journey serves the other', async ({ server }) => {
  const { ana, seasonId, otherSeasonId } = await createTwoJourneys(server);

  await saveWeighIn(ana, seasonId, 81.4);

  expect((await getJourney(ana, otherSeasonId)).weighIns).toMatchObject([{ kg: 81.4 }]);
});

test("joining takes today's entry and no earlier one", async ({ server }) => {
  const { ben, seasonId } = await createJourney(server);
  await saveHistoryEntry(ben, 82, '2026-03-03');
  await saveHistoryEntry(ben, 81.4);

  await setGoal(ben, seasonId);

  expect((await getJourney(ben, seasonId)).weighIns).toMatchObject([{ kg: 81.4, isScored: true }]);
});

test('a missed day of a closed week is kept unscored', async ({ server }) => {
  const { ana, seasonId } = await createJourney(server);
  await server.setTime('2026-03-14T12:00:00Z');

  const { journeys } = await saveHistoryEntry(ana, 81.4, '2026-03-05');

  expect(journeys).toEqual([{ seasonId, isScored: false }]);
});

test("the history shows both of a day's different values", async ({ server }) => {
  const { ana } = await createDifferentValues(server);

  expect(await getHistory(ana)).toMatchObject([{ kg: 81.9, otherKg: [81.4] }]);
});

test("deleting one journey's value keeps the other's different value", async ({ server }) => {
  const { ana, seasonId } = await createDifferentValues(server);

  await ana.call(weightRoutes.deleteWeighIn, { params: { id: seasonId, date: '2026-03-04' } });

  expect(await listHistoryKg(ana)).toEqual([81.9]);
});

test('a correction leaves a final journey unchanged', async ({ server }) => {
  const { ana, seasonId } = await createJourney(server);
  const { date } = await saveHistoryEntry(ana, 81.4);
  await server.setTime('2026-04-03T12:00:00Z');

  await saveHistoryEntry(ana, 80, date);

  expect(await listHistoryKg(ana)).toEqual([80]);
  expect((await getJourney(ana, seasonId)).weighIns).toMatchObject([{ kg: 81.4, isScored: true }]);
});

test.for([
  ['false', [83]],
  ['true', [83, 81.4]],
] as const)(
  'leaving with keepWeighIns %s leaves %j',
  async ([keepWeighIns, expectedKg], { server }) => {
    const { ana, seasonId } = await createJourney(server);
    await saveHistoryEntry(ana, 83, '2026-03-01');
    await saveHistoryEntry(ana, 81.4);

    await ana.call(weightRoutes.leaveJourney, {
      params: { id: seasonId },
      query: { keepWeighIns },
    });

    expect(await listHistoryKg(ana)).toEqual(expectedKg);
  },
);

test('leaving keeps an entry that another journey uses', async ({ server }) => {
  const { ana, seasonId } = await createTwoJourneys(server);
  await saveHistoryEntry(ana, 81.4);

  await ana.call(weightRoutes.leaveJourney, { params: { id: seasonId }, query: {} });

  expect(await listHistoryKg(ana)).toEqual([81.4]);
});

test.for(['/me/weigh-ins', '/me'])('DELETE %s leaves no entry', async (path, { server }) => {
  const { ana } = await createTwoJourneys(server);
  await saveHistoryEntry(ana, 83, '2026-03-01');
  await saveHistoryEntry(ana, 81.4);

  await ana.request('DELETE', path);

  expect([await server.db.$count(weighIns), await server.db.$count(personalWeighIns)]).toEqual([
    0, 0,
  ]);
});

test('an import earns no points', async ({ server }) => {
  const { ana, seasonId } = await createJourney(server);
  await server.setTime('2026-03-06T12:00:00Z');

  await ana.call(weightRoutes.importHistory, {
    body: { weighIns: [{ date: '2026-03-05', kg: 78 }] },
  });

  expect(await listRanks(ana, seasonId)).toEqual([[1, 'Ana', 0]]);
});

test('an import fills only the days without an entry', async ({ server }) => {
  const { ana } = await createJourney(server);
  await saveHistoryEntry(ana, 81.4);
  const entries = [
    { date: '2026-03-03', kg: 83 },
    { date: '2026-03-04', kg: 84 },
  ];

  await ana.call(weightRoutes.importHistory, { body: { weighIns: entries } });

  expect(await listHistoryKg(ana)).toEqual([83, 81.4]);
});

test.for([
  ['kg', 'date,kg,seasonId,isScored\n2026-03-04,79.379,,\n'],
  ['lb', 'date,kg,lb,seasonId,isScored\n2026-03-04,79.379,175,,\n'],
  ['st', 'date,kg,st,lb,seasonId,isScored\n2026-03-04,79.379,12,7,,\n'],
] as const)('the CSV has the units %s beside kg', async ([units, expectedCsv], { server }) => {
  const ana = await createUser(server, 'Ana');
  await ana.call(accountRoutes.updateMe, { body: { units } });
  await saveHistoryEntry(ana, 79.379);

  const { files } = await createArchive(ana);

  expect(String(files['wayfellow-weigh-ins.csv'])).toBe(expectedCsv);
});
