import { expect, test } from 'vitest';
import { scheduleGoal, typedGoalSchema } from '../goalChanges';
import { findGoalSteps, type GoalRange } from '../goalDays';
import { getDate } from './buildGoalHistory';

const FIRST_GOAL = scheduleGoal([], 3000, getDate(1));

function listDailyGoals(goals: GoalRange[]) {
  return [0, 1, 2, 3].map((index) => findGoalSteps(goals, getDate(index)));
}

test('the first goal applies at once', () => {
  expect(listDailyGoals(FIRST_GOAL)).toEqual([null, 3000, 3000, 3000]);
});

test.each([
  ['a change applies from tomorrow', [5000], 5000],
  ['a removal applies from tomorrow', [null], null],
  ['a second change replaces the pending one', [5000, 6000], 6000],
  ["removing and setting again does not change today's goal", [null, 1000], 1000],
])('%s', (_name, changes, expected) => {
  let goals = FIRST_GOAL;
  for (const steps of changes) goals = scheduleGoal(goals, steps, getDate(2));

  expect(listDailyGoals(goals)).toEqual([null, 3000, 3000, expected]);
});

test('changing back cancels the pending change', () => {
  const changedGoals = scheduleGoal(FIRST_GOAL, 5000, getDate(2));

  expect(scheduleGoal(changedGoals, 3000, getDate(2))).toEqual(FIRST_GOAL);
});

test.each(['7500', '7,500', '7.500', '7 500', '7\u202f500', " 7'500 "])('%j is 7500', (text) => {
  expect(typedGoalSchema.parse(text)).toBe(7500);
});

test.each([
  ['', 'target_steps_format'],
  ['7.5', 'target_steps_format'],
  ['999', 'step_goal_range'],
  ['40,001', 'step_goal_range'],
])('%j is rejected with %s', (text, reason) => {
  expect(typedGoalSchema.safeParse(text).error?.issues).toMatchObject([{ params: { reason } }]);
});
