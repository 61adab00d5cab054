import { expect, test } from 'vitest';
import type { GroupTargets } from '../contracts/groups';
import { DAY_MS } from '../dates';
import { rollOverChallenges, rollOverTargets } from '../rollOver';

const SATURDAY = {
  date: '2026-03-07',
  steps: 7100,
  daily: { metric: 'steps', target: 6000, verifiedValue: 7100, status: 'completed' },
  weekly: { metric: 'steps', target: 40_000, verifiedValue: 31_000, status: 'open' },
  streak: { current: 4, best: 9, lastCompletedDate: '2026-03-07' },
};

function rollOver(date: string, targets?: GroupTargets) {
  return rollOverChallenges(
    SATURDAY,
    { date, start: Date.parse(date), end: Date.parse(date) + DAY_MS },
    targets && rollOverTargets(targets, date),
  );
}

test('the next day starts empty, and keeps the week and the streak', () => {
  expect(rollOver('2026-03-08')).toMatchObject({
    steps: 0,
    daily: { target: 6000, verifiedValue: 0, status: 'open', endsAt: '2026-03-09T00:00:00.000Z' },
    weekly: SATURDAY.weekly,
    streak: SATURDAY.streak,
  });
});

test('a new week starts empty', () => {
  expect(rollOver('2026-03-10').weekly).toMatchObject({
    verifiedValue: 0,
    startsAt: '2026-03-09T00:00:00.000Z',
    endsAt: '2026-03-16T00:00:00.000Z',
  });
});

test('a day without a completion ends the streak', () => {
  expect(rollOver('2026-03-09').streak).toMatchObject({ current: 0, best: 9 });
});

test.each([
  ['2026-03-08', 6000],
  ['2026-03-09', 9000],
])('a scheduled target on %s is %i', (date, target) => {
  const schedule = {
    current: { metric: 'steps', target: 6000 },
    upcoming: { metric: 'steps', target: 9000 },
    upcomingFrom: '2026-03-09',
  };

  expect(rollOver(date, { daily: schedule, weekly: schedule }).daily.target).toBe(target);
});
