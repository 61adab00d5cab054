import { motivationRoutes } from '@wayfellow/core/contracts/motivation';
import { expect } from 'vitest';
import { startTrail } from '../../../../../test/support/testMotivation';
import { repeatSteps } from '../../../../../test/support/testStepHistory';
import type { TestUser } from '../../../../../test/support/testUsers';
import { test } from './friendsTest';

async function listRecapTrails(viewer: TestUser, group: { id: string }, week: string) {
  const input = { params: { id: group.id }, query: { week } };
  return (await viewer.call(motivationRoutes.getRecap, input)).recap?.trails;
}

test.for([
  { week: '2026-03-02', expected: [{ fromM: 0, toM: 15_000 }] },
  { week: '2026-03-09', expected: [{ fromM: 15_000, toM: 36_000 }] },
  { week: '2026-03-16', expected: [{ fromM: 36_000, toM: 43_000 }] },
  { week: '2026-03-23', expected: [] },
])(
  'the recap of $week shows only its part of a trail that finishes on 18 March',
  async ({ week, expected }, { server, friends: { ana, group, addHistory } }) => {
    await startTrail(ana, group, 'inca_trail');
    await addHistory(ana, '2026-03-04', repeatSteps(4000, 26));
    await server.setTime('2026-03-30T08:00:00Z');

    expect(await listRecapTrails(ana, group, week)).toMatchObject(expected);
  },
);

test('a week in which the trail is replaced splits its steps between both', async ({
  server,
  friends: { ana, group, addHistory },
}) => {
  await startTrail(ana, group, 'kungsleden');
  await server.setTime('2026-03-11T08:00:00Z');
  await startTrail(ana, group, 'camino_frances');
  await addHistory(ana, '2026-03-04', repeatSteps(4000, 14));
  await server.setTime('2026-03-18T08:00:00Z');

  expect(await listRecapTrails(ana, group, '2026-03-09')).toEqual([
    { trailKey: 'kungsleden', fromM: 15_000, toM: 21_000 },
    { trailKey: 'camino_frances', fromM: 0, toM: 15_000 },
  ]);
});

test("a recap's trail moves by at most 30,000 steps for a member's day", async ({
  server,
  friends: { ana, group, addHistory },
}) => {
  await startTrail(ana, group, 'kungsleden');
  await addHistory(ana, '2026-03-08', [40_000, 50_000]);
  await server.setTime('2026-03-16T08:00:00Z');

  expect(await listRecapTrails(ana, group, '2026-03-09')).toMatchObject([
    { fromM: 22_500, toM: 45_000 },
  ]);
});

test("a deleted account's steps stay in a recap's trail", async ({
  server,
  friends: { ana, ben, group, addHistory },
}) => {
  await startTrail(ana, group, 'kungsleden');
  await addHistory(ana, '2026-03-04', repeatSteps(2000, 12));
  await addHistory(ben, '2026-03-04', repeatSteps(6000, 12));
  await server.setTime('2026-03-16T08:00:00Z');

  await ben.request('DELETE', '/me');

  expect(await listRecapTrails(ana, group, '2026-03-09')).toMatchObject([
    { fromM: 30_000, toM: 72_000 },
  ]);
});
