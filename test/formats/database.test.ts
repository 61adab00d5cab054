import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { test as baseTest, expect } from 'vitest';
import { createExport } from '../support/testExports';
import { listMessages } from '../support/testMessages';
import { signIn, type TestUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';
import { ANA_EMAIL, GROUP_ID, startServerOnVersion1 } from './restoreVersion1';

const test = baseTest.extend<{ ana: TestUser }>({
  ana: async ({}, provide) => {
    const server = await startServerOnVersion1();
    await provide(await signIn(server, ANA_EMAIL));
    await server.stop();
  },
});

test('a version 1 database keeps its groups', async ({ ana }) => {
  expect((await ana.call(groupRoutes.listGroups)).groups).toMatchObject([
    { name: 'Lunch Walkers', role: 'owner', memberCount: 2 },
  ]);
});

test('version 1 evidence adds up with a new walk', async ({ ana }) => {
  await submitWalk(ana, { steps: 1000 });

  expect(await ana.call(scoreRoutes.getChallenges, { params: { id: GROUP_ID } })).toMatchObject({
    steps: 7200,
    points: { total: 17 },
    streak: { current: 1 },
  });
});

test('a version 1 feed keeps its posts, reactions, photos and blocks', async ({ ana }) => {
  const { messages } = await listMessages(ana, GROUP_ID);

  expect(messages).toMatchObject([
    { body: 'View from the ridge', reactions: [{ emoji: '👍' }] },
    { body: 'Down by the canal', authorName: 'Ben Marshwood' },
  ]);
  expect((await ana.request('GET', messages[0].imageUrl!)).headers.get('content-type')).toBe(
    'image/jpeg',
  );
});

test("a version 1 database keeps a member's private history", async ({ ana }) => {
  const { data } = await createExport(ana);

  expect(data).toMatchObject({
    profile: { displayName: 'Ana Quillfeather', birthDate: '1987-11-23' },
    dailyActivity: [
      { date: '2026-03-04', steps: 13_579 },
      { date: '2026-04-08', steps: 6200 },
    ],
    weightGoals: [{ startKg: 83.217 }, { startKg: 82 }],
    weighIns: [{ date: '2026-03-04', kg: 83.217 }],
    seasonResults: expect.arrayContaining([
      expect.objectContaining({ type: 'championship', rank: 2, points: 23 }),
    ]),
    reports: [{ note: 'Sells pills', status: 'open' }],
  });
});
