import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { dataRightsRoutes } from '@wayfellow/core/contracts/dataRights';
import { goalRoutes } from '@wayfellow/core/contracts/goals';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { expect, onTestFinished, test as baseTest } from 'vitest';
import { createArchive, downloadArchive, parseArchive } from '../support/testExports';
import { setStepGoal } from '../support/testGoals';
import { listMessages } from '../support/testMessages';
import { getHistory, getStandings, listRanks } from '../support/testSeasons';
import { signIn, type TestUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';
import { ANA_EMAIL, GROUP_ID, readFixture, startServerOnVersion1 } from './restoreVersion1';

const FINAL_CHAMPIONSHIP_ID = 'dab913b0-5328-4d1d-9392-dacd6dbfd2dd';
const FINAL_JOURNEY_ID = 'fa22679e-6d98-4a3a-a79c-eeda7230ad3d';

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

test('version 1 steps count for a first goal', async ({ ana }) => {
  const goal = await setStepGoal(ana, 5000);
  const input = { params: { id: GROUP_ID }, query: { period: 'week' as const } };
  const { rows } = await ana.call(scoreRoutes.getLeaderboard, input);

  expect(goal).toMatchObject({ streak: 1, today: { steps: 6200 } });
  expect(rows.find(({ userId }) => userId === ana.id)?.goalPercent).toBe(124);
});

test('a version 1 day is one of the seven that a suggestion needs', async ({ ana }) => {
  for (let day = 9; day <= 14; day += 1) {
    ana.server.clock.setTime(Date.UTC(2026, 3, day, 15));
    await submitWalk(ana, { steps: 3540 });
  }
  ana.server.clock.setTime(Date.UTC(2026, 3, 15, 15));

  expect((await ana.call(goalRoutes.getStepGoal)).suggestedSteps).toBe(3500);
});

test('a version 1 championship keeps its result, without a finale', async ({ ana }) => {
  const standings = await getStandings(ana, FINAL_CHAMPIONSHIP_ID);

  expect(standings.rows[1]).toEqual({
    rank: 2,
    userId: ana.id,
    displayName: 'Ana Quillfeather',
    points: 23,
  });
  expect(standings).not.toHaveProperty('finale');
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
  const { data } = await createArchive(ana);

  expect(data).toMatchObject({
    profile: { displayName: 'Ana Quillfeather', birthDate: '1987-11-23' },
    dailyActivity: [
      { date: '2026-03-04', steps: 13_579 },
      { date: '2026-04-08', steps: 6200 },
    ],
    dailySteps: [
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

test('a version 1 export downloads whole, with the photos', async ({ ana }) => {
  const storedJson = readFixture('database.sql').match(
    /INTO public.data_exports .*?'(\{.*\})'/,
  )![1];
  const [{ id }] = (await ana.call(dataRightsRoutes.listExports)).exports;

  const { files, data } = parseArchive(await downloadArchive(ana, id));

  expect(files).toEqual({
    'wayfellow-export.json': Buffer.from(storedJson),
    'wayfellow-daily-activity.csv': Buffer.from(
      'date,steps,distanceM\n2026-03-04,13579,0\n2026-04-08,6200,0\n',
    ),
    'wayfellow-weigh-ins.csv': Buffer.from(
      `date,kg,seasonId,isScored\n2026-03-04,83.217,${data.weighIns[0].seasonId},1\n`,
    ),
    [`photos/${data.images[0].id}.jpg`]: expect.any(Buffer),
  });
});

test('a version 1 case keeps its photo when the author deletes their account', async ({ ana }) => {
  await (await signIn(ana.server, 'ben.marsh@example.com')).request('DELETE', '/me');

  const { openCases } = await ana.call(safetyRoutes.getReviewInbox, { params: { id: GROUP_ID } });

  expect((await ana.request('GET', openCases[0].message!.imageUrl!)).status).toBe(200);
});

test('version 1 weigh-ins appear in the history', async ({ ana }) => {
  expect(await getHistory(ana)).toEqual([
    { date: '2026-03-04', kg: 83.217, trendKg: 83.217, otherKg: [] },
  ]);
});

test("a version 1 journey's final results are unchanged", async ({ ana }) => {
  // Ben has blocked Ana, so only he gets both rows.
  const ben = await signIn(ana.server, 'ben.marsh@example.com');

  expect(await listRanks(ben, FINAL_JOURNEY_ID)).toEqual([
    [1, 'Ana Quillfeather', 5],
    [1, 'Ben Marshwood', 5],
  ]);
});

test('a version 1 member who used pounds keeps miles', async () => {
  const server = await startServerOnVersion1({}, "update public.users set units = 'lb'");
  onTestFinished(server.stop);
  const ana = await signIn(server, ANA_EMAIL);

  expect(await ana.call(accountRoutes.getMe)).toMatchObject({ units: 'lb', distanceUnits: 'mi' });
});
