import { expect, test } from 'vitest';
import type { ChallengeRule } from '../challenges';
import { addDays } from '../dates';
import { scoreWeek } from '../points';

const MONDAY = '2026-03-02';
const DEFAULT_RULES: ChallengeRule[] = [];

function buildDays(stepCounts: number[]) {
  return stepCounts.map((steps, index) => {
    const totals = { steps, distanceM: steps / 2 };
    return { date: addDays(MONDAY, index), totals, onTimeTotals: totals };
  });
}

test.each([
  [999, 0],
  [5999, 5],
  [6000, 16],
  [6200, 16],
  [35_000, 30],
])('%i steps earn %i points', (steps, expectedPoints) => {
  expect(scoreWeek(buildDays([steps]), DEFAULT_RULES)[0].points).toBe(expectedPoints);
});

test('the weekly 30 go to the day on which the running total reaches the target', () => {
  const scores = scoreWeek(buildDays([19_000, 19_000, 2000, 19_000]), DEFAULT_RULES);

  expect(scores.map(({ points }) => points)).toEqual([29, 29, 32, 29]);
});

test('late steps earn step points but do not complete the daily challenge', () => {
  const lateDay = { ...buildDays([8000])[0], onTimeTotals: { steps: 0, distanceM: 0 } };

  expect(scoreWeek([lateDay], DEFAULT_RULES)).toMatchObject([{ completesDaily: false, points: 8 }]);
});

test('a changed target applies from its date on', () => {
  const rules: ChallengeRule[] = [
    { period: 'daily', effectiveFrom: '2026-03-03', metric: 'distance_m', target: 5000 },
  ];

  const scores = scoreWeek(buildDays([7000, 7000, 10_000]), rules);

  expect(scores.map(({ completesDaily }) => completesDaily)).toEqual([true, false, true]);
});
