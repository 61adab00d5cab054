import { motivationRoutes } from '@wayfellow/core/contracts/motivation';
import { listDates } from '@wayfellow/core/dates';
import type { BadgeKey } from '@wayfellow/core/motivation/badges';
import { expect } from 'vitest';
import { createGroup } from '../../../../../test/support/testGroups';
import type { TestUser } from '../../../../../test/support/testUsers';
import { submitWalk } from '../../../../../test/support/testWalks';
import { test } from './friendsTest';

async function getBadgeValue(user: TestUser, key: BadgeKey) {
  const { badges } = await user.call(motivationRoutes.listBadges);
  return badges.find((badge) => badge.key === key)?.value;
}

test('a walk counts once for a member of two groups', async ({ friends: { ana } }) => {
  await createGroup(ana, [], 'Second Group');

  await submitWalk(ana, { steps: 8000, distanceM: 5600 });

  expect(await getBadgeValue(ana, 'distance_marathon')).toBe(5600);
  expect(await getBadgeValue(ana, 'streak_3')).toBe(1);
});

test('two live sessions on one date count as one live day', async ({ friends: { ana } }) => {
  await submitWalk(ana, { steps: 500, source: 'live_session', start: '2026-03-04T08:00:00Z' });
  await submitWalk(ana, { steps: 500, source: 'live_session' });

  expect(await getBadgeValue(ana, 'live_10')).toBe(1);
});

test('eleven live days reach the highest target', async ({ server, friends: { ana } }) => {
  for (const date of listDates('2026-03-05', '2026-03-15')) {
    await server.setTime(`${date}T20:00:00Z`);
    await submitWalk(ana, { steps: 500, source: 'live_session' });
  }

  expect(await getBadgeValue(ana, 'live_10')).toBe(10);
});

test('a rejected live session does not count', async ({ friends: { ana } }) => {
  await submitWalk(ana, { steps: 3000, minutes: 5, source: 'live_session' });

  expect(await getBadgeValue(ana, 'live_1')).toBe(0);
});

test.for([
  { type: 'championship', date: '2026-03-31', steps: 8000, expected: 0 },
  { type: 'championship', date: '2026-04-04', steps: 8000, expected: 1 },
  { type: 'championship', date: '2026-04-04', steps: 500, expected: 0 },
  { type: 'weight_journey', date: '2026-04-04', steps: 8000, expected: 0 },
])(
  'a $type that ends on 31 March, with $steps steps, counts $expected on $date',
  async ({ type, date, steps, expected }, { server, friends: { ana, params, addHistory } }) => {
    const season = { type, startDate: '2026-03-04', weeks: 4 };
    expect((await ana.request('POST', `/groups/${params.id}/seasons`, season)).body.type).toBe(
      type,
    );
    await addHistory(ana, '2026-03-04', [steps]);

    await server.setTime(`${date}T08:00:00Z`);

    expect(await getBadgeValue(ana, 'season_3')).toBe(expected);
  },
);
