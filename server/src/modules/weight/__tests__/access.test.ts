import { weightRoutes } from '@wayfellow/core/contracts/weight';
import { describe, expect, vi } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { signInModerator } from '../../../../../test/support/testModerator';
import {
  createJourney,
  getJourney,
  listRanks,
  saveWeighIn,
  setGoal,
} from '../../../../../test/support/testSeasons';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';
import { weighIns, weightGoals } from '../../../db/schema/weight';

type Fixture = Awaited<ReturnType<typeof createJourney>>;

async function listWeights(viewer: TestUser, seasonId: string, userId?: string) {
  const input = { params: { id: seasonId }, query: { userId } };
  return (await viewer.call(weightRoutes.listWeighIns, input)).weighIns.map(({ kg }) => kg);
}

test("another member's userId gives an empty list, not the viewer's own", async ({ server }) => {
  const { ana, ben, seasonId } = await createJourney(server);
  await setGoal(ben, seasonId);
  await Promise.all([saveWeighIn(ana, seasonId, 81.4), saveWeighIn(ben, seasonId, 80.2)]);

  expect(await listWeights(ben, seasonId, ana.id)).toEqual([]);
  expect(await listWeights(ben, seasonId, ben.id)).toEqual([80.2]);
});

test('a stranger gets 404 from every route of a journey', async ({ server }) => {
  const { seasonId } = await createJourney(server);
  const stranger = await createUser(server, 'Sol');
  const body = { startKg: 82, goalKg: 78, isRanked: true, kg: 81 };
  const routes = Object.values(weightRoutes).filter(({ path }) => path.includes(':id'));

  for (const { method, path } of routes) {
    const url = path.replace(':id', seasonId).replace(':date', '2026-03-04');
    const response = await stranger.request(method, url, method === 'GET' ? undefined : body);
    expect(response.status, `${method} ${path}`).toBe(404);
  }
});

describe.each([
  [
    'leaving the group',
    ({ ana, groupId }: Fixture) => ana.request('DELETE', `/groups/${groupId}/members/${ana.id}`),
  ],
  [
    "the group's deletion",
    ({ ben, groupId }: Fixture) => ben.request('DELETE', `/groups/${groupId}`),
  ],
])('after %s', (_name, endMembership) => {
  test('a member can still read and erase their weigh-ins', async ({ server }) => {
    const fixture = await createJourney(server);
    const { ana, seasonId } = fixture;
    await saveWeighIn(ana, seasonId, 81.4);

    await endMembership(fixture);

    expect(await listWeights(ana, seasonId)).toEqual([81.4]);
    expect((await ana.call(weightRoutes.listJourneys)).journeys).toMatchObject([{ group: null }]);
    await ana.call(weightRoutes.leaveJourney, { params: { id: seasonId }, query: {} });
    await expect(getJourney(ana, seasonId)).rejects.toMatchObject({ status: 404 });
  });
});

test('a suspended member can read their journey, but not its group', async ({ server }) => {
  const { ana, seasonId } = await createJourney(server);

  await (await signInModerator(server)).suspendUser(ana.id);

  expect(await getJourney(ana, seasonId)).toMatchObject({ group: null, goal: { goalKg: 78 } });
});

test('leaving a journey erases its goal, weigh-ins, points and export', async ({ server }) => {
  const { ana, ben, seasonId } = await createJourney(server);
  await saveWeighIn(ana, seasonId, 81.4);
  const { body: dataExport } = await ana.request('POST', '/me/export');

  await ana.call(weightRoutes.leaveJourney, { params: { id: seasonId }, query: {} });

  expect([await server.db.$count(weightGoals), await server.db.$count(weighIns)]).toEqual([0, 0]);
  expect(await listRanks(ben, seasonId)).toEqual([]);
  expect((await ana.request('GET', `/me/export/${dataExport.id}`)).status).toBe(404);
});

test('weigh-ins and goal changes publish no event', async ({ server }) => {
  const { ana, seasonId } = await createJourney(server);
  const publishSpy = vi.spyOn(server.context.events, 'publish');

  const { date } = await saveWeighIn(ana, seasonId, 78);
  await setGoal(ana, seasonId, { goalKg: 77 });
  await ana.call(weightRoutes.deleteWeighIn, { params: { id: seasonId, date } });

  expect(publishSpy).not.toHaveBeenCalled();
});

test('an unranked member joins and leaves without an event', async ({ server }) => {
  const { ben, seasonId } = await createJourney(server);
  const publishSpy = vi.spyOn(server.context.events, 'publish');

  await setGoal(ben, seasonId, { isRanked: false });
  await ben.call(weightRoutes.leaveJourney, { params: { id: seasonId }, query: {} });

  expect(publishSpy).not.toHaveBeenCalled();
});

test('an unranked member leaves no row or gap in the final results', async ({ server }) => {
  const { ana, ben, seasonId } = await createJourney(server);
  await setGoal(ben, seasonId, { isRanked: false });
  await saveWeighIn(ben, seasonId, 81.4);

  await server.setTime('2026-04-03T12:00:00Z');

  expect(await listRanks(ana, seasonId)).toEqual([[1, 'Ana', 0]]);
});
