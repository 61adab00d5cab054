import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { DateTime } from 'luxon';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { setAbsence } from '../../../../../test/support/testGoals';
import {
  buildTeams,
  createSeason,
  getStandings,
  listRanks,
} from '../../../../../test/support/testSeasons';
import type { TestServer } from '../../../../../test/support/testServer';
import { createUser } from '../../../../../test/support/testUsers';
import { submitWalk } from '../../../../../test/support/testWalks';

// Monday 9 March (day 1) to Sunday 5 April (day 28). Clocks change in London on day 21, and in
// Sydney on day 28.
const START_DATE = '2026-03-09';

type Timeline = { time: DateTime; runAction(): Promise<unknown> }[];

/** A member whose actions are added to `timeline` at hours in their own zone. */
async function createActor(server: TestServer, timeline: Timeline, name: string, zone: string) {
  const user = await createUser(server, name, { timeZone: zone });
  const getTime = (day: number, hour: number) =>
    DateTime.fromISO(START_DATE, { zone })
      .plus({ days: day - 1 })
      .set({ hour });

  return {
    ...user,
    scheduleAction(day: number, hour: number, runAction: () => Promise<unknown>) {
      timeline.push({ time: getTime(day, hour), runAction });
    },
    /** One walk a day, which ends at 18:00. */
    scheduleWalks([firstDay, lastDay]: [number, number], steps: number, syncDelayHours = 0) {
      for (let day = firstDay; day <= lastDay; day += 1) {
        const end = getTime(day, 18);
        const walk = { steps, start: +end.minus({ minutes: steps / 100 }), date: end.toISODate()! };
        const time = end.plus({ hours: syncDelayHours });
        timeline.push({ time, runAction: () => submitWalk(user, walk) });
      }
    },
  };
}

/*
 * The expected figures, from the rules alone. A day earns a point per 1,000 steps and 10 more from
 * 6,000; a week earns 30 on the day that it reaches 60,000, which only Cleo does, each Friday.
 *
 * Foxes  days 1-10   (Ana 170 + Ben 40 + Cleo 220 + 30 + Dev 0) / 4  = 115
 *        days 11-28  (Ana 306 + Cleo 396 + 90 + Dev 0) / 3           = 264      total 379
 *        Ana 144.5 (38%), Cleo 224.5 (59%), Dev 0, Ben 10 (3%)
 *
 * Owls   days 1-5    (Eli 90 + Fay 80) / 2                           = 85
 *        days 6-14   (Eli 162 + Fay 144 + Gus 27) / 3                = 111
 *        days 15-19  (Fay 80 + Gus 15) / 2                           = 47.5
 *        days 20-22  (Eli 18 + 18 + 8 + Fay 48 + Gus 9) / 3          = 33.67
 *        days 23-28  (Eli 108 + Gus 18) / 2                          = 63       total 340.17
 *        Eli 167.67 (49%), Gus 28.5 (8%), Fay 144 (42%)
 */
const EXPECTED_TEAMS = [
  {
    rank: 1,
    name: 'Foxes',
    points: 379,
    members: [
      { displayName: 'Cleo', sharePercent: 59 },
      { displayName: 'Ana', sharePercent: 38 },
      { displayName: 'Dev', sharePercent: 0 },
    ],
    formerSharePercent: 3,
  },
  {
    rank: 2,
    name: 'Owls',
    points: 340,
    members: [
      { displayName: 'Eli', sharePercent: 49 },
      { displayName: 'Gus', sharePercent: 8 },
    ],
    formerSharePercent: 42,
  },
];

test('a four-week team season in three time zones has the expected results', async ({ server }) => {
  const timeline: Timeline = [];
  const ana = await createActor(server, timeline, 'Ana', 'Europe/London');
  const ben = await createActor(server, timeline, 'Ben', 'America/New_York');
  const cleo = await createActor(server, timeline, 'Cleo', 'Australia/Sydney');
  const dev = await createActor(server, timeline, 'Dev', 'Europe/London');
  const eli = await createActor(server, timeline, 'Eli', 'Australia/Sydney');
  const fay = await createActor(server, timeline, 'Fay', 'America/New_York');
  const gus = await createActor(server, timeline, 'Gus', 'America/New_York');
  const group = await ana.call(groupRoutes.createGroup, {
    body: {
      name: 'Three Zones',
      daily: { metric: 'steps', target: 6000 },
      weekly: { metric: 'steps', target: 60_000 },
    },
  });
  async function joinGroup(member: typeof ana) {
    const { body: invite } = await ana.request('POST', `/groups/${group.id}/invite`);
    await member.call(groupRoutes.joinGroup, { body: { code: invite.inviteCode } });
  }
  for (const member of [ben, cleo, dev, eli, fay]) await joinGroup(member);
  const { id: seasonId } = await createSeason(ana, group.id, {
    type: 'championship',
    startDate: START_DATE,
    teams: buildTeams({ Foxes: [ana, ben, cleo, dev], Owls: [eli, fay] }),
  });

  // Ana's day 9 arrives after Ben has left, and within its 48 hours.
  ana.scheduleWalks([1, 8], 7000);
  ana.scheduleWalks([9, 9], 7000, 40);
  ana.scheduleWalks([10, 28], 7000);
  // Ben walks on after leaving.
  ben.scheduleWalks([1, 12], 4000);
  ben.scheduleAction(10, 21, () => ben.request('DELETE', `/groups/${group.id}/members/${ben.id}`));
  // Cleo's last day arrives after the season has ended for everyone.
  cleo.scheduleWalks([1, 27], 12_000);
  cleo.scheduleWalks([28, 28], 12_000, 30);
  // Eli's day 22 arrives after Fay's deletion, and too late for the daily challenge.
  eli.scheduleWalks([1, 14], 8000);
  eli.scheduleAction(15, 7, () => setAbsence(eli, '2026-03-23', '2026-03-27'));
  eli.scheduleWalks([15, 19], 2000);
  eli.scheduleWalks([20, 21], 8000);
  eli.scheduleWalks([22, 22], 8000, 90);
  eli.scheduleWalks([23, 28], 8000);
  fay.scheduleWalks([1, 22], 6000);
  fay.scheduleAction(22, 21, () => fay.request('DELETE', '/me'));
  gus.scheduleWalks([6, 28], 3000);
  gus.scheduleAction(6, 12, () => joinGroup(gus));

  for (const { time, runAction } of timeline.sort((first, second) => +first.time - +second.time)) {
    server.clock.setTime(+time);
    await runAction();
  }

  expect(await getStandings(gus, seasonId)).toMatchObject({
    season: { isFinal: false },
    teams: EXPECTED_TEAMS,
  });
  await server.setTime('2026-04-08T12:00:00Z');
  expect(await getStandings(cleo, seasonId)).toMatchObject({
    season: { isFinal: true },
    teams: EXPECTED_TEAMS,
  });
  expect(await listRanks(ana, seasonId)).toEqual([
    [1, 'Cleo', 28 * 22 + 4 * 30],
    [2, 'Ana', 28 * 17],
    [3, 'Eli', 22 * 18 + 5 * 2 + 8],
    [4, 'Gus', 23 * 3],
    [5, 'Dev', 0],
  ]);
}, 180_000);
