import { dataRightsRoutes } from '@wayfellow/core/contracts/dataRights';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { addDays } from '@wayfellow/core/dates';
import { describe, expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { createGroup } from '../../../../test/support/testGroups';
import { listMessages } from '../../../../test/support/testMessages';
import { createEstablishedGroup } from '../../../../test/support/testMotivation';
import { createSeason } from '../../../../test/support/testSeasons';
import { startTestServer, type TestServer } from '../../../../test/support/testServer';
import { createUser, type TestUser } from '../../../../test/support/testUsers';
import { submitWalk } from '../../../../test/support/testWalks';

async function listHighlights(viewer: TestUser, group: { id: string }) {
  const { messages } = await listMessages(viewer, group.id, { limit: 200 });
  return messages
    .reverse()
    .map(({ authorName, highlight }) =>
      [highlight?.type, authorName, highlight?.count, highlight?.name].filter(Boolean).join(' '),
    );
}

/**
 * Ana completes the first ten days, for 190 points, then earns 5 a day. Ben earns 5 a day, and 30 on days 14, 15, 21 and
 * 22, which bring two weekly challenges. He leads after day 22, with 291 to 255. The others walk on day 2 only.
 */
function getSteps(name: string, day: number) {
  if (name === 'Ana') return day < 10 ? 6100 : 5100;
  if (day === 2) return 6050;
  if (name !== 'Ben') return 0;
  return { 14: 21_000, 15: 20_500, 21: 20_400, 22: 22_000 }[day] ?? 5000;
}

test('four weeks of twenty members, with late syncs and a second process, give each highlight once', async ({
  server,
}) => {
  const startDate = '2026-03-09';
  await server.setTime(`${startDate}T07:12Z`);
  const names = ['Ana', 'Ben', ...Array.from({ length: 18 }, (_, index) => `Walker ${index}`)];
  const users = await Promise.all(names.map((name) => createUser(server, name)));
  const group = await createGroup(users[0], users.slice(1));
  await createSeason(users[0], group.id, {
    type: 'championship',
    startDate,
    weeks: 4,
    name: 'Spring',
  });
  await createSeason(users[0], group.id, { type: 'weight_journey', startDate, weeks: 4 });
  const secondServer = await startTestServer({ databaseUrl: server.databaseUrl });

  for (let day = 0; day < 32; day += 1) {
    await server.setTime(`${addDays(startDate, day)}T19:43Z`);
    for (const [index, name] of names.entries()) {
      // Ana's day 5 and the last walker's day 2 arrive two days late.
      const lateDay = { Ana: 5, 'Walker 17': 2 }[name];
      for (const walkDay of [day - 2, day].filter(
        (candidate) => (candidate === lateDay) !== (candidate === day),
      )) {
        const steps = walkDay < 28 ? getSteps(name, walkDay) : 0;
        if (steps > 0)
          await submitWalk(users[index], { steps, start: `${addDays(startDate, walkDay)}T08:03Z` });
      }
    }
    await Promise.all([
      server.setTime(server.clock.now()),
      secondServer.setTime(server.clock.now()),
    ]);
  }
  await secondServer.stop();

  expect(await listHighlights(users[0], group)).toEqual([
    ...names.slice(1).map((name) => `joined ${name}`),
    'season_start Spring',
    'streak Ana 3',
    'all_completed',
    `recap ${6 * 6100 + 6 * 5000 + 19 * 6050}`,
    'streak Ana 7',
    `recap ${3 * 6100 + 4 * 5100 + 7 * 5000}`,
    'best_day Ben 6050',
    `recap ${7 * 5100 + 41_500 + 5 * 5000}`,
    'best_day Ben 21000',
    'new_leader Ben Spring',
    `recap ${7 * 5100 + 42_400 + 5 * 5000}`,
    'season_result Ben Spring',
  ]);
}, 180_000);

test("a trail's latest waypoint is announced", async ({ server }) => {
  const { ana, group } = await createEstablishedGroup(server, 'kungsleden');

  expect(await listHighlights(ana, group)).toContainEqual(expect.stringMatching(/^waypoint \S+/));
});

describe('a highlight about a member', () => {
  async function setUpJoin(server: TestServer) {
    const [ana, ben] = [await createUser(server, 'Ana'), await createUser(server, 'Ben')];
    const group = await createGroup(ana);
    await server.setTime('2026-03-04T15:07Z');
    await ben.call(groupRoutes.joinGroup, { body: { code: group.inviteCode! } });
    await server.setTime('2026-03-04T15:08Z');
    return { ana, ben, group };
  }

  test('is not unread', async ({ server }) => {
    const { ana, group } = await setUpJoin(server);

    expect(await listHighlights(ana, group)).toEqual(['joined Ben']);
    expect((await ana.call(feedRoutes.listFeedSummaries)).feeds).toMatchObject([
      { unreadCount: 0 },
    ]);
  });

  const removals: [string, (setup: Awaited<ReturnType<typeof setUpJoin>>) => Promise<unknown>][] = [
    ['a block', ({ ana, ben }) => ana.call(safetyRoutes.blockUser, { params: { userId: ben.id } })],
    [
      'their switch',
      ({ ben, group }) =>
        ben.call(feedRoutes.updateFeedPreferences, {
          params: group,
          body: { sharesHighlights: false },
        }),
    ],
    [
      "their account's deletion",
      ({ ben }) => ben.call(dataRightsRoutes.deleteMe, { query: { eraseMessages: 'false' } }),
    ],
  ];

  test.for(removals)('goes for good after %s', async ([, remove], { server }) => {
    const setup = await setUpJoin(server);

    await remove(setup);
    await server.setTime('2026-03-04T17:00Z');

    expect(await listHighlights(setup.ana, setup.group)).toEqual([]);
  });
});
