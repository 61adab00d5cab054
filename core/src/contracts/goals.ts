import { z } from 'zod';
import { countDaysBetween } from '../dates';
import { createIssue } from '../errors';
import { dateSchema } from './common';
import { defineRoute } from './route';

export const MIN_GOAL_STEPS = 1000;
export const MAX_GOAL_STEPS = 40_000;
export const MAX_AWAY_DAYS = 21;
export const MAX_AWAY_DELAY_DAYS = 365;

const absenceSchema = z.object({ firstDate: dateSchema, lastDate: dateSchema });

const goalDaySchema = z.object({
  date: dateSchema,
  /** Verified steps. */
  steps: z.int(),
  goalSteps: z.int().nullable(),
  isAway: z.boolean(),
});

export const goalStatusSchema = z.object({
  /** The goal last chosen. Until tomorrow it can differ from `today.goalSteps`. */
  steps: z.int().nullable(),
  streak: z.int(),
  bestStreak: z.int(),
  today: goalDaySchema,
  /** Each run of days away from today on, earliest first. */
  absences: z.array(absenceSchema),
});

const stepGoalSchema = goalStatusSchema.extend({
  suggestedSteps: z.int().nullable(),
  /** The days of the last twelve weeks that had a goal, and recent ones with steps, oldest first. */
  days: z.array(goalDaySchema),
});

export type Absence = z.infer<typeof absenceSchema>;
export type GoalDay = z.infer<typeof goalDaySchema>;
export type GoalStatus = z.infer<typeof goalStatusSchema>;
export type StepGoal = z.infer<typeof stepGoalSchema>;

function hasAllowedLength({ firstDate, lastDate }: Absence): boolean {
  return firstDate <= lastDate && countDaysBetween(firstDate, lastDate) < MAX_AWAY_DAYS;
}

/** An omitted date leaves that end open. */
const openRangeSchema = absenceSchema
  .partial()
  .refine(({ firstDate, lastDate }) => !firstDate || !lastDate || firstDate <= lastDate, {
    path: ['lastDate'],
    message: 'Expected firstDate or later',
  });

export const goalRoutes = {
  getStepGoal: defineRoute({
    method: 'GET',
    path: '/me/step-goal',
    access: 'user',
    summary: "Read the viewer's own daily goal, its streak and their days away",
    response: stepGoalSchema,
  }),
  setStepGoal: defineRoute({
    method: 'PUT',
    path: '/me/step-goal',
    access: 'user',
    summary: 'Set a daily goal: at once if today has none, otherwise from tomorrow',
    body: z.object({ steps: z.int().min(MIN_GOAL_STEPS).max(MAX_GOAL_STEPS) }),
    response: stepGoalSchema,
  }),
  removeStepGoal: defineRoute({
    method: 'DELETE',
    path: '/me/step-goal',
    access: 'user',
    summary: 'Remove the daily goal from tomorrow',
    response: stepGoalSchema,
  }),
  setAbsence: defineRoute({
    method: 'PUT',
    path: '/me/away',
    access: 'user',
    summary: 'Mark days as away, in addition to those already marked',
    body: absenceSchema.refine(hasAllowedLength, {
      path: ['lastDate'],
      ...createIssue(`Expected 1 to ${MAX_AWAY_DAYS} days from firstDate to lastDate`, {
        reason: 'away_length',
        maxDays: MAX_AWAY_DAYS,
      }),
    }),
    response: absenceSchema,
  }),
  endAbsence: defineRoute({
    method: 'DELETE',
    path: '/me/away',
    access: 'user',
    summary: 'Unmark the days away from today on, within the dates of the query or body if any',
    query: openRangeSchema,
    body: openRangeSchema.nullish(),
  }),
};
