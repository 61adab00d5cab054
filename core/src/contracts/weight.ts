import { z } from 'zod';
import { createIssue } from '../errors';
import { getGoalRange } from '../weight/goal';
import { fromGrams, isInRange, toGrams, WEIGHT_RANGE } from '../weight/grams';
import { dateSchema, idParamsSchema, idSchema } from './common';
import { defineRoute } from './route';

// No issue here holds the rejected value or a limit derived from it.
const MIN_KG = fromGrams(WEIGHT_RANGE.min, 'kg');
const MAX_KG = fromGrams(WEIGHT_RANGE.max, 'kg');

const kgSchema = z
  .number()
  .refine(
    (kg) => kg >= MIN_KG && kg <= MAX_KG,
    createIssue(`Expected a weight from ${MIN_KG} to ${MAX_KG} kg`, { reason: 'weight_range' }),
  )
  .meta({ minimum: MIN_KG, maximum: MAX_KG });

const isRankedSchema = z.boolean();

const goalInputSchema = z
  .object({
    startKg: kgSchema,
    goalKg: kgSchema,
    /** Defaults to true for a new goal, and to the current value for a changed one. */
    isRanked: isRankedSchema.optional(),
  })
  .refine(
    ({ startKg, goalKg }) => isInRange(toGrams(goalKg, 'kg'), getGoalRange(toGrams(startKg, 'kg'))),
    {
      path: ['goalKg'],
      ...createIssue('Expected 0.5 kg to 25% below startKg', { reason: 'goal_range' }),
    },
  );

const goalSchema = z.object({
  startKg: z.number(),
  goalKg: z.number(),
  isRanked: z.boolean(),
  /** The member's date when the goal was first set. */
  joinedDate: dateSchema,
  /** The goal is locked once this date has ended. */
  firstWeighInDate: dateSchema.nullable(),
  forfeitedWeeks: z.array(z.int()),
});

const weighInSchema = z.object({
  date: dateSchema,
  kg: z.number(),
  /** False for an entry made or changed over 48 hours after its week ended. */
  isScored: z.boolean(),
});

const journeySummarySchema = z.object({
  seasonId: idSchema,
  /** Null once the viewer is no longer in the group. */
  group: z.object({ id: idSchema, name: z.string() }).nullable(),
  startDate: dateSchema,
  endDate: dateSchema,
});

const journeySchema = journeySummarySchema.extend({
  today: dateSchema,
  /** Null until the viewer takes part. */
  goal: goalSchema.nullable(),
  /** Oldest first. */
  weighIns: z.array(weighInSchema),
  /** The stored total. While it is null, the total follows from `goal` and `weighIns`. */
  finalPoints: z.int().nullable(),
});

const historyEntrySchema = z.object({
  date: dateSchema,
  kg: z.number(),
  trendKg: z.number(),
  /** Different values that journeys hold for this date. */
  otherKg: z.array(z.number()),
});

const storedEntrySchema = historyEntrySchema.omit({ trendKg: true });

const recentHistorySchema = z.object({
  firstDate: dateSchema,
  /** From `firstDate` on, oldest first. They have no trend, which depends on the earlier entries. */
  weighIns: z.array(storedEntrySchema),
  /** An opaque value that changes with the entries before `firstDate`; null if there are none. */
  earlierChecksum: z.string().nullable(),
});

const savedEntrySchema = z.object({
  date: dateSchema,
  kg: z.number(),
  /** The running journeys that the entry serves. */
  journeys: z.array(z.object({ seasonId: idSchema, isScored: z.boolean() })),
});

export const MAX_IMPORT_BATCH_SIZE = 500;

const dateParamsSchema = z.object({ date: dateSchema });
const weighInParamsSchema = idParamsSchema.extend({ date: dateSchema });

export type GoalInput = z.infer<typeof goalInputSchema>;
export type Goal = z.infer<typeof goalSchema>;
export type WeighIn = z.infer<typeof weighInSchema>;
export type JourneySummary = z.infer<typeof journeySummarySchema>;
export type Journey = z.infer<typeof journeySchema>;
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type StoredEntry = z.infer<typeof storedEntrySchema>;
export type RecentHistory = z.infer<typeof recentHistorySchema>;
export type SavedEntry = z.infer<typeof savedEntrySchema>;

/** Every route here reads or writes the viewer's own rows only. */
export const weightRoutes = {
  listJourneys: defineRoute({
    method: 'GET',
    path: '/me/journeys',
    access: 'ownData',
    summary: "List the viewer's Weight Journeys, latest start first",
    response: z.object({ journeys: z.array(journeySummarySchema) }),
  }),
  getJourney: defineRoute({
    method: 'GET',
    path: '/seasons/:id/journey',
    access: 'ownData',
    summary: "Read the viewer's goal and weigh-ins",
    params: idParamsSchema,
    response: journeySchema,
  }),
  setGoal: defineRoute({
    method: 'PUT',
    path: '/seasons/:id/goal',
    access: 'groupMember',
    summary: 'Take part in a Weight Journey, or change the goal',
    params: idParamsSchema,
    body: goalInputSchema,
    response: goalSchema,
  }),
  setRanking: defineRoute({
    method: 'PATCH',
    path: '/seasons/:id/goal',
    access: 'groupMember',
    summary: 'Appear in the standings, or take part unranked',
    params: idParamsSchema,
    body: z.object({ isRanked: isRankedSchema }),
    response: goalSchema,
  }),
  leaveJourney: defineRoute({
    method: 'DELETE',
    path: '/seasons/:id/goal',
    access: 'ownData',
    summary: "Erase the viewer's goal, weigh-ins, points and stored exports",
    params: idParamsSchema,
    query: z.object({ keepWeighIns: z.stringbool().optional() }),
  }),
  listWeighIns: defineRoute({
    method: 'GET',
    path: '/seasons/:id/weigh-ins',
    access: 'ownData',
    summary: "List the viewer's weigh-ins; anyone else's list is empty",
    params: idParamsSchema,
    query: z.object({ userId: idSchema.optional() }),
    response: z.object({ weighIns: z.array(weighInSchema) }),
  }),
  saveWeighIn: defineRoute({
    method: 'PUT',
    path: '/seasons/:id/weigh-ins/:date',
    access: 'user',
    summary: "Add or correct a day's weigh-in",
    params: weighInParamsSchema,
    body: z.object({ kg: kgSchema }),
    response: weighInSchema,
  }),
  deleteWeighIn: defineRoute({
    method: 'DELETE',
    path: '/seasons/:id/weigh-ins/:date',
    access: 'ownData',
    summary: "Delete a day's weigh-in",
    params: weighInParamsSchema,
  }),
  getHistory: defineRoute({
    method: 'GET',
    path: '/me/weigh-ins',
    access: 'ownData',
    summary: "List all the viewer's weigh-ins with their trend, oldest first",
    response: z.object({ weighIns: z.array(historyEntrySchema) }),
  }),
  getRecentHistory: defineRoute({
    method: 'GET',
    path: '/me/recent-weigh-ins',
    access: 'ownData',
    summary: "List the viewer's weigh-ins of twelve weeks, with a checksum of the earlier ones",
    response: recentHistorySchema,
  }),
  importHistory: defineRoute({
    method: 'POST',
    path: '/me/weigh-ins',
    access: 'user',
    summary: 'Add unscored weigh-ins for the days that have none',
    body: z.object({
      weighIns: z
        .array(z.object({ date: dateSchema, kg: kgSchema }))
        .min(1)
        .max(MAX_IMPORT_BATCH_SIZE),
    }),
  }),
  eraseHistory: defineRoute({
    method: 'DELETE',
    path: '/me/weigh-ins',
    access: 'ownData',
    summary: "Erase all the viewer's weigh-ins and stored exports",
  }),
  saveHistoryEntry: defineRoute({
    method: 'PUT',
    path: '/me/weigh-ins/:date',
    access: 'user',
    summary: "Add or correct a day's weigh-in, with or without a journey",
    params: dateParamsSchema,
    body: z.object({ kg: kgSchema }),
    response: savedEntrySchema,
  }),
  deleteHistoryEntry: defineRoute({
    method: 'DELETE',
    path: '/me/weigh-ins/:date',
    access: 'ownData',
    summary: "Delete a day's weigh-in from the history and from every journey",
    params: dateParamsSchema,
  }),
};
