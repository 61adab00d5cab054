import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { DateTime } from 'luxon';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createGroup } from '../../../../../test/support/testGroups';
import {
  createSeason,
  getStandings,
  listRanks,
  saveWeighIn,
  setGoal,
} from '../../../../../test/support/testSeasons';
import type { TestServer } from '../../../../../test/support/testServer';
import { createUser } from '../../../../../test/support/testUsers';
import { submitWalk } from '../../../../../test/support/testWalks';

// Monday 9 March to Sunday 31 May. Clocks change in New York the day before it starts, in London
// on the Sunday of week 3, and in Sydney on the Sunday of week 4.
const START_DATE = '2026-03-09';
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

type Timeline = { time: DateTime; runAction(): Promise<unknown> }[];

/** A member whose actions are added to `timeline` at times in their own zone. */
async function createActor(server: TestServer, timeline: Timeline, name: string, zone: string) {
  const user = await createUser(server, name, { timeZone: zone });

  /** `dayAndTime` is like "Sun 23:50". */
  function getTime(week: number, dayAndTime: string) {
    const [weekday, time] = dayAndTime.split(' ');
    const offset = { weeks: week - 1, days: WEEKDAYS.indexOf(weekday!) };
    return DateTime.fromISO(`${START_DATE}T${time}`, { zone }).plus(offset);
  }

  function scheduleAction(time: DateTime, runAction: () => Promise<unknown>) {
    timeline.push({ time, runAction });
  }

  return {
    user,
    getTime,
    scheduleAction,
    scheduleWalk(week: number, endsAt: string, steps: number, syncDelayHours = 0) {
      const end = getTime(week, endsAt);
      const minutes = Math.ceil(steps / 125);
      const walk = { steps, minutes, start: +end.minus({ minutes }), date: end.toISODate()! };
      scheduleAction(end.plus({ hours: syncDelayHours }), () => submitWalk(user, walk));
    },
    scheduleWeighIn(
      seasonId: string,
      week: number,
      takenAt: string,
      kg: number,
      syncDelayHours = 0,
    ) {
      const time = getTime(week, takenAt);
      scheduleAction(time.plus({ hours: syncDelayHours }), () =>
        saveWeighIn(user, seasonId, kg, time.toISODate()!),
      );
    },
  };
}

test(
  'twelve weeks in three zones end in the standings that the rules give',
  { timeout: 240_000 },
  async ({ server }) => {
    const timeline: Timeline = [];
    const lena = await createActor(server, timeline, 'Lena', 'Europe/London');
    const noah = await createActor(server, timeline, 'Noah', 'America/New_York');
    const sam = await createActor(server, timeline, 'Sam', 'Australia/Sydney');
    const joiner = await createActor(server, timeline, 'Jo', 'Australia/Sydney');
    const leaver = await createActor(server, timeline, 'Lee', 'Europe/London');
    const group = await createGroup(lena.user, [noah.user, sam.user, leaver.user]);
    const dates = { startDate: START_DATE, weeks: 12 };
    const championship = await createSeason(lena.user, group.id, {
      type: 'championship',
      ...dates,
    });
    const { id: journeyId } = await createSeason(lena.user, group.id, {
      type: 'weight_journey',
      ...dates,
    });
    await setGoal(lena.user, journeyId, { startKg: 70, goalKg: 64.5 });
    await setGoal(noah.user, journeyId, { startKg: 100, goalKg: 80 });
    await setGoal(sam.user, journeyId, { startKg: 90, goalKg: 85 });
    await setGoal(leaver.user, journeyId, { startKg: 75, goalKg: 74 });

    for (let week = 1; week <= 12; week += 1) {
      // Week 5's Saturday misses the daily deadline; week 9's Sunday misses the weekly one too.
      lena.scheduleWalk(week, 'Sat 23:50', 21_000, week === 5 ? 49 : 0);
      lena.scheduleWalk(week, 'Sun 23:50', 21_000, week === 9 ? 49 : 0);
      lena.scheduleWeighIn(journeyId, week, 'Mon 00:05', 70 - week / 2);

      // The last Sunday is synced after the season has ended everywhere, and is still on time.
      noah.scheduleWalk(week, 'Mon 01:45', 12_000);
      noah.scheduleWalk(week, 'Sun 23:50', 28_000, week === 12 ? 48 : 0);
      const noahKg = week === 12 ? 87.999 : 100 - week;
      if (week !== 4) noah.scheduleWeighIn(journeyId, week, 'Sun 23:55', noahKg);

      sam.scheduleWalk(week, 'Mon 00:50', 6000);
      sam.scheduleWalk(week, 'Sun 23:55', 5999);
      sam.scheduleWeighIn(journeyId, week, 'Sun 23:58', 90 - week / 5, week === 6 ? 49 : 0);

      const weeklyWalker = week < 7 ? leaver : joiner;
      weeklyWalker.scheduleWalk(week, 'Wed 08:00', 7000, 6);
      weeklyWalker.scheduleWeighIn(journeyId, week, 'Wed 20:00', 74);
    }
    noah.scheduleWalk(3, 'Thu 12:00', 16_000);
    for (const day of ['Mon', 'Tue', 'Wed']) noah.scheduleWeighIn(journeyId, 2, `${day} 07:00`, 98);
    // These two are just outside the season.
    noah.scheduleWalk(0, 'Sun 23:50', 9000);
    sam.scheduleWalk(13, 'Mon 00:50', 6000);
    leaver.scheduleAction(leaver.getTime(7, 'Mon 09:00'), () =>
      leaver.user.call(groupRoutes.removeMember, {
        params: { id: group.id, userId: leaver.user.id },
      }),
    );
    joiner.scheduleAction(joiner.getTime(7, 'Wed 12:00'), async () => {
      const { inviteCode } = await lena.user.call(groupRoutes.regenerateInvite, { params: group });
      await joiner.user.call(groupRoutes.joinGroup, { body: { code: inviteCode! } });
      await setGoal(joiner.user, journeyId, { startKg: 77, goalKg: 70 });
    });

    for (const { time, runAction } of timeline.sort(
      (first, second) => +first.time - +second.time,
    )) {
      server.clock.setTime(time.toMillis());
      await runAction();
    }
    await server.setTime('2026-06-03T12:00:00Z');

    for (const seasonId of [championship.id, journeyId]) {
      expect((await getStandings(sam.user, seasonId)).season.isFinal).toBe(true);
    }
    expect(await listRanks(sam.user, championship.id)).toEqual([
      // 12 × (30 + 30 + weekly 30), less 10 in week 5 and 30 + weekly 30 in week 9.
      [1, 'Lena', 1010],
      // 12 × (22 + 30 + weekly 30), plus 26 in week 3.
      [1, 'Noah', 1010],
      // 12 × (16 + 5).
      [3, 'Sam', 252],
      // 6 × 17, with the morning before joining.
      [4, 'Jo', 102],
    ]);
    expect(await listRanks(sam.user, journeyId)).toEqual([
      // 12 weigh-ins, 11 weeks of progress (week 12 starts at the goal), and the goal.
      [1, 'Lena', 12 * 5 + 11 * 10 + 50],
      // 13 of 14 weigh-ins; no progress in the empty week 4, or in week 12 (1.001 kg).
      [2, 'Noah', 13 * 5 + 10 * 10],
      // Week 6's only weigh-in arrived too late.
      [2, 'Sam', 11 * 5 + 11 * 10],
      // 3 kg in the week of joining is too fast, then no change.
      [4, 'Jo', 6 * 5],
    ]);
  },
);
