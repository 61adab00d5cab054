import { z } from 'zod';
import { MAX_GOAL_STEPS, MIN_GOAL_STEPS } from '../contracts/goals';
import { addDays, type IsoDate } from '../dates';
import { createIssue } from '../errors';
import { parseStepCount } from '../targets';
import { findGoalSteps, type GoalRange } from './goalDays';

/** A goal as a member types it, with any thousands separator. */
export const typedGoalSchema = z
  .string()
  .transform((text) => parseStepCount(text) ?? NaN)
  .refine(
    (steps) => !Number.isNaN(steps),
    createIssue('Expected a whole number of steps', { reason: 'target_steps_format' }),
  )
  .refine(
    (steps) => steps >= MIN_GOAL_STEPS && steps <= MAX_GOAL_STEPS,
    createIssue(`Expected steps from ${MIN_GOAL_STEPS} to ${MAX_GOAL_STEPS}`, {
      reason: 'step_goal_range',
    }),
  );

/**
 * Sets the goal, or removes it when `steps` is null, replacing any pending change. That applies at
 * once if `today` has no goal, and otherwise from tomorrow.
 */
export function scheduleGoal(
  goals: readonly GoalRange[],
  steps: number | null,
  today: IsoDate,
): GoalRange[] {
  const begunGoals = goals.filter((goal) => goal.firstDate <= today);
  const currentGoal = findGoalSteps(goals, today) === null ? undefined : begunGoals.pop();
  if (currentGoal?.steps === steps) return [...begunGoals, { ...currentGoal, lastDate: null }];

  if (currentGoal) begunGoals.push({ ...currentGoal, lastDate: today });
  if (steps === null) return begunGoals;
  const firstDate = currentGoal ? addDays(today, 1) : today;
  return [...begunGoals, { firstDate, lastDate: null, steps }];
}
