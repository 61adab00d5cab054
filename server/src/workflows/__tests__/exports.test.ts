import { dataRightsRoutes } from '@wayfellow/core/contracts/dataRights';
import { DAY_MS } from '@wayfellow/core/dates';
import { expect, vi } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { createExport } from '../../../../test/support/testExports';
import { createGroup } from '../../../../test/support/testGroups';
import { createSeason, saveWeighIn, setGoal } from '../../../../test/support/testSeasons';
import type { TestServer } from '../../../../test/support/testServer';
import { createUser } from '../../../../test/support/testUsers';
import { submitWalk } from '../../../../test/support/testWalks';
import { dataExports } from '../../db/schema';
import { completeExport } from '../../modules/exports/lifecycle';
import { runScheduledTasks } from '../../plugins/scheduledTasks';
import { ANA, BEN, createFactsPattern, createFullHistory } from './fullHistory';

async function createJourneyMember(server: TestServer) {
  const ana = await createUser(server, 'Ana');
  const group = await createGroup(ana);
  const season = await createSeason(ana, group.id, { type: 'weight_journey' });
  await setGoal(ana, season.id);
  await saveWeighIn(ana, season.id, 81.4);
  return { ana, season };
}

test('daily activity and weigh-ins also come as CSV', async ({ server }) => {
  const { ana } = await createJourneyMember(server);
  await submitWalk(ana, { steps: 6200, distanceM: 4400 });

  const { csv } = await createExport(ana);

  expect(csv!.dailyActivity).toBe('date,steps,distanceM\n2026-03-04,6200,4400\n');
  expect(csv!.weighIns).toMatch(/^date,kg.*\n2026-03-04,81\.4\b.*\n$/);
});

test("another member's export is not found", async ({ server }) => {
  const { id } = await createExport(await createUser(server, 'Ana'));
  const ben = await createUser(server, 'Ben');

  expect((await ben.request('GET', `/me/export/${id}`)).status).toBe(404);
  expect((await ben.call(dataRightsRoutes.listExports)).exports).toEqual([]);
});

test('an export expires after seven days and is then deleted', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const { id } = await createExport(ana);
  await server.setTime(server.clock.now() + 7 * DAY_MS - 1);
  expect((await ana.request('GET', `/me/export/${id}`)).status).toBe(200);

  server.clock.setTime(server.clock.now() + 1);

  expect((await ana.request('GET', `/me/export/${id}`)).status).toBe(404);
  await runScheduledTasks(server.context);
  expect(await server.db.$count(dataExports)).toBe(0);
});

test('only the three newest exports are stored', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const exportIds = [];

  for (let index = 0; index < 4; index++) {
    server.clock.setTime(server.clock.now() + 1);
    exportIds.unshift((await ana.call(dataRightsRoutes.requestExport)).id);
  }

  const { exports } = await ana.call(dataRightsRoutes.listExports);
  expect(exports.map(({ id }) => id)).toEqual(exportIds.slice(0, 3));
});

test('the scheduled task builds an export whose job was lost', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  vi.spyOn(server.context.jobs, 'add').mockResolvedValue();
  const { id } = await ana.call(dataRightsRoutes.requestExport);

  await runScheduledTasks(server.context);

  expect((await ana.request('GET', `/me/export/${id}`)).body).toMatchObject({
    status: 'ready',
    data: { profile: { displayName: 'Ana' } },
  });
});

test.for(['/seasons/:id/goal', '/me'])(
  'DELETE %s during an export leaves no stored copy',
  async (path, { server }) => {
    const { ana, season } = await createJourneyMember(server);
    vi.spyOn(server.context.jobs, 'add').mockResolvedValue();
    const { id } = await ana.call(dataRightsRoutes.requestExport);
    await ana.api.sendRequest({ method: 'DELETE', url: path.replace(':id', season.id) });
    await completeExport(server.db, id, { weighIns: [{ kg: 81.4 }] });

    expect(await server.db.$count(dataExports)).toBe(0);
  },
);

test("an export holds the member's part of every module", async ({ server }) => {
  const { ana } = await createFullHistory(server);

  const { data } = await createExport(ana);

  expect(data).toMatchObject({
    profile: { authId: ANA.email, birthDate: ANA.birthDate },
    dailyActivity: [{ steps: ANA.steps }],
    weighIns: [{ kg: ANA.kg }],
    messages: [{ body: ANA.body }],
    reports: [{ note: ANA.note }],
  });
  expect(Object.values(data!)).not.toContainEqual([]);
});

test("an export holds nothing of anyone else's", async ({ server }) => {
  const { ana, ben } = await createFullHistory(server);

  const json = JSON.stringify(await createExport(ana));

  expect(json).not.toMatch(createFactsPattern(BEN));
  expect(json).not.toMatch(new RegExp(`${ben.id}|${BEN.body}|moderator@`));
});
