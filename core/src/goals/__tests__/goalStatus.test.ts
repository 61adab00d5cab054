import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scheduleGoal } from '../goalChanges';
import { calculateGoalStatus, calculateStepGoal, rollOverStepGoal } from '../goalStatus';
import { buildGoalHistory, getDate } from './buildGoalHistory';

test.each([
  ['a met day extends the streak at once', [3000, 3500, 3000], [], 3],
  ['an unmet today does not end the streak', [3000, 3500, 100], [], 2],
  ['an unmet yesterday ends the streak', [3000, 2999, 100], [], 0],
  ['the streak continues across a day away', [3000, 0, 3000], [1], 2],
  ['a met day away does not extend the streak', [3000, 9000, 9000], [1, 2], 1],
])('%s', (_name, dailySteps, awayDayIndexes, expected) => {
  const history = buildGoalHistory(3000, dailySteps, awayDayIndexes);

  expect(calculateGoalStatus(history, getDate(2)).streak).toBe(expected);
});

test('the best streak outlasts the current one', () => {
  const history = buildGoalHistory(3000, [3000, 3000, 0, 3000]);

  expect(calculateGoalStatus(history, getDate(3))).toMatchObject({ streak: 1, bestStreak: 2 });
});

test('each day is compared with the goal that it had', () => {
  const history = buildGoalHistory(3000, [3000, 3000, 8000]);
  const goals = scheduleGoal(history.goals, 8000, getDate(1));

  expect(calculateGoalStatus({ ...history, goals }, getDate(2)).streak).toBe(3);
});

test('a day without a goal ends the streak', () => {
  const history = buildGoalHistory(3000, [3000, 3000, 3000]);
  const goals = scheduleGoal(scheduleGoal(history.goals, null, getDate(0)), 3000, getDate(2));

  expect(calculateGoalStatus({ ...history, goals }, getDate(2)).streak).toBe(1);
});

test('the days before a first goal are listed if they have steps', () => {
  const history = buildGoalHistory(null, [3500, 0, 900]);
  const goals = scheduleGoal([], 3000, getDate(2));

  expect(calculateStepGoal({ ...history, goals }, getDate(2)).days).toMatchObject([
    { steps: 3500, goalSteps: null },
    { steps: 900, goalSteps: 3000 },
  ]);
});

test('a rolled-over goal equals the one calculated on the later date', () => {
  const scenario = fc.record({
    dailySteps: fc.array(fc.constantFrom(0, 4000, 4000), { minLength: 4, maxLength: 4 }),
    nextGoal: fc.constantFrom(null, 3000, 5000),
    awayDayIndexes: fc.constantFrom([], [1], [2, 3, 4], [4, 5], [6], [3, 5, 6]),
    laterDayIndex: fc.integer({ min: 3, max: 8 }),
  });
  fc.assert(
    fc.property(scenario, ({ dailySteps, nextGoal, awayDayIndexes, laterDayIndex }) => {
      const history = buildGoalHistory(3000, dailySteps, [...awayDayIndexes]);
      history.goals = scheduleGoal(history.goals, nextGoal, getDate(3));
      const laterDate = getDate(laterDayIndex);

      expect(rollOverStepGoal(calculateStepGoal(history, getDate(3)), laterDate)).toEqual(
        calculateStepGoal(history, laterDate),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
