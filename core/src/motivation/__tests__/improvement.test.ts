import { expect, test } from 'vitest';
import { calculateBaseline, calculateWeekAverage, rankImprovements } from '../improvement';
import { buildMemberWeek, buildSteadyWalker } from './buildMemberWeek';

test('a rise from 3,000 to 4,500 outranks a larger rise in steps from a higher baseline', () => {
  const members = [buildSteadyWalker('Ben', 15_000, 18_000), buildSteadyWalker('Ana', 3000, 4500)];

  expect(rankImprovements(members, 7)).toMatchObject([
    { rank: 1, displayName: 'Ana', baselineSteps: 3000, averageSteps: 4500, gainPercent: 50 },
    { rank: 2, displayName: 'Ben', gainPercent: 20 },
  ]);
});

test.each([
  ['unchanged', 8000],
  ['lower', 5000],
  ['higher by less than half a percent', 8030],
])('an average that is %s is not listed', (_description, dailySteps) => {
  expect(rankImprovements([buildSteadyWalker('Ana', 8000, dailySteps)], 7)).toEqual([]);
});

test('equal gains share a rank', () => {
  const members = [buildSteadyWalker('Ana', 3000, 4500), buildSteadyWalker('Ben', 6000, 9000)];

  expect(rankImprovements(members, 7).map((row) => row.rank)).toEqual([1, 1]);
});

test.each([
  [6, null],
  [7, 5000],
])('%i earlier days with steps give the baseline %s', (earlierDayCount, expected) => {
  const member = buildMemberWeek('Ana', { earlierDayCount, earlierSteps: earlierDayCount * 5000 });

  expect(calculateBaseline(member)).toBe(expected);
});

test('the baseline is at least 2,000 steps', () => {
  expect(calculateBaseline(buildSteadyWalker('Ana', 100, 3000))).toBe(2000);
});

test('a finished day without steps lowers the week average', () => {
  expect(calculateWeekAverage(buildMemberWeek('Ana', { dailySteps: [9000] }), 3)).toBe(3000);
});

test('nobody is listed before a day of the week has finished', () => {
  const member = buildMemberWeek('Ana', { earlierDayCount: 7, earlierSteps: 21_000 });

  expect(rankImprovements([member], 0)).toEqual([]);
});
