import { expect, test } from 'vitest';
import { calculateStepGoal } from '../goalStatus';
import { buildGoalHistory, getDate } from './buildGoalHistory';

/** On the day after the last of `dailySteps`. */
function getSuggestion(goalSteps: number | null, dailySteps: number[], awayDayIndexes?: number[]) {
  const history = buildGoalHistory(goalSteps, dailySteps, awayDayIndexes);
  return calculateStepGoal(history, getDate(dailySteps.length)).suggestedSteps;
}

function repeatSteps(steps: number, dayCount: number): number[] {
  return Array(dayCount).fill(steps);
}

test('the first suggestion is a round figure that six of nine days met', () => {
  expect(getSuggestion(null, [2100, 5200, 3240, 2900, 3900, 1500, 4400, 3600, 6100])).toBe(3200);
});

test('six days with steps give no suggestion', () => {
  expect(getSuggestion(null, [...repeatSteps(4000, 6), 0, 0])).toBeNull();
});

test('days away do not lower the suggestion', () => {
  const dailySteps = [...repeatSteps(500, 5), ...repeatSteps(4000, 7)];

  expect(getSuggestion(null, dailySteps, [0, 1, 2, 3, 4])).toBe(4000);
});

test.each([
  [300, 1000],
  [55_000, 40_000],
])('%i steps a day give the suggestion %i', (steps, expected) => {
  expect(getSuggestion(null, repeatSteps(steps, 7))).toBe(expected);
});

test.each([
  [3000, 12, 3300],
  [3000, 11, null],
  [3000, 7, null],
  [3000, 6, 2700],
  [20_000, 14, 21_000],
  [1000, 0, null],
])('a goal of %i met on %i of 14 days gives %s', (goalSteps, metDayCount, expected) => {
  const dailySteps = [...repeatSteps(goalSteps, metDayCount), ...repeatSteps(0, 14 - metDayCount)];

  expect(getSuggestion(goalSteps, dailySteps)).toBe(expected);
});

test('a goal is not reviewed before its fourteenth day has ended', () => {
  expect(getSuggestion(3000, repeatSteps(5000, 13))).toBeNull();
});
