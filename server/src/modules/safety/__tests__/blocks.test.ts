import { randomUUID } from 'node:crypto';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createUser } from '../../../../../test/support/testUsers';

test('a repeated block is listed once, and only to the blocker', async ({ server }) => {
  const [ana, ben] = [await createUser(server, 'Ana'), await createUser(server, 'Ben')];

  await ana.request('PUT', `/blocks/${ben.id}`);
  const repeat = await ana.request('PUT', `/blocks/${ben.id}`);

  expect(repeat.status).toBe(204);
  expect((await ana.call(safetyRoutes.listBlocks)).blocks).toMatchObject([
    { userId: ben.id, displayName: 'Ben' },
  ]);
  expect((await ben.call(safetyRoutes.listBlocks)).blocks).toEqual([]);
});

test("unblocking lifts only the caller's side of a mutual block", async ({ server }) => {
  const [ana, ben] = [await createUser(server, 'Ana'), await createUser(server, 'Ben')];
  await Promise.all([
    ana.request('PUT', `/blocks/${ben.id}`),
    ben.request('PUT', `/blocks/${ana.id}`),
  ]);

  expect((await ana.request('DELETE', `/blocks/${ben.id}`)).status).toBe(204);

  expect((await ana.call(safetyRoutes.listBlocks)).blocks).toEqual([]);
  expect((await ben.call(safetyRoutes.listBlocks)).blocks).toHaveLength(1);
});

test('blocking oneself or an unknown id is rejected', async ({ server }) => {
  const ana = await createUser(server, 'Ana');

  expect((await ana.request('PUT', `/blocks/${ana.id}`)).status).toBe(422);
  expect((await ana.request('PUT', `/blocks/${randomUUID()}`)).status).toBe(404);
});
