import { z } from 'zod';
import { BADGE_KEYS } from '../motivation/badges';
import { TRAIL_KEYS } from '../motivation/trailCatalog';
import { dateSchema, idParamsSchema, idSchema } from './common';
import { defineRoute } from './route';

const trailKeySchema = z.enum(TRAIL_KEYS);
const namedMemberSchema = z.object({ userId: idSchema, displayName: z.string() });

const trailSchema = z.object({
  trailKey: trailKeySchema,
  startDate: dateSchema,
  walkedM: z.int(),
  finishedDate: dateSchema.nullable(),
  /** At the recent pace; null once finished, and without a usable pace. */
  arrivalDate: dateSchema.nullable(),
  /** Every current member's capped steps, most first. */
  shares: z.array(namedMemberSchema.extend({ steps: z.int() })),
  /** The steps of everyone who has left the group or erased their data. */
  formerMemberSteps: z.int(),
});

const trailStateSchema = z.object({
  trail: trailSchema.nullable(),
  /** The group's metres a day over its last seven finished days. */
  dailyPaceM: z.int().nullable(),
});

const improvementSchema = namedMemberSchema.extend({
  rank: z.int(),
  baselineSteps: z.int(),
  averageSteps: z.int(),
  gainPercent: z.int(),
});

const mostImprovedSchema = z.object({
  finishedDayCount: z.int(),
  rows: z.array(improvementSchema),
  viewer: z.object({
    earlierDayCount: z.int(),
    baselineSteps: z.int().nullable(),
    averageSteps: z.int().nullable(),
  }),
});

export const awardSchema = z.object({ members: z.array(namedMemberSchema), value: z.int() });

const recapSchema = z.object({
  weekStart: dateSchema,
  hasEarlierWeek: z.boolean(),
  /** True while late steps can still change the week. */
  isProvisional: z.boolean(),
  steps: z.int(),
  previousSteps: z.int(),
  /** Their values are points, active days and a percentage, in this order. */
  awards: z.object({
    winner: awardSchema.nullable(),
    mostConsistent: awardSchema.nullable(),
    mostImproved: awardSchema.nullable(),
  }),
  trails: z.array(z.object({ trailKey: trailKeySchema, fromM: z.int(), toM: z.int() })),
  /** Null for a week that ended before the viewer joined. */
  viewer: z
    .object({
      steps: z.int(),
      previousSteps: z.int(),
      points: z.int(),
      activeDayCount: z.int(),
      /** Monday to Sunday. */
      days: z.array(z.object({ date: dateSchema, steps: z.int() })),
    })
    .nullable(),
});

export const badgeSchema = z.object({
  key: z.enum(BADGE_KEYS),
  value: z.int(),
  target: z.int(),
  isEarned: z.boolean(),
});

const datedValueSchema = z.object({ date: dateSchema, value: z.int() }).nullable();

const personalRecordsSchema = z.object({
  /** In steps. */
  bestDay: datedValueSchema,
  /** In steps; `date` is the Monday. */
  bestWeek: datedValueSchema,
  /** In metres. */
  longestDay: datedValueSchema,
  /** Consecutive days with a completed daily challenge in any group. */
  bestStreak: z.int(),
  totalSteps: z.int(),
  totalDistanceM: z.int(),
});

export type PersonalRecords = z.infer<typeof personalRecordsSchema>;
export type Trail = z.infer<typeof trailSchema>;
export type TrailState = z.infer<typeof trailStateSchema>;
export type Improvement = z.infer<typeof improvementSchema>;
export type MostImproved = z.infer<typeof mostImprovedSchema>;
export type Award = z.infer<typeof awardSchema>;
export type Recap = z.infer<typeof recapSchema>;

export const motivationRoutes = {
  getTrail: defineRoute({
    method: 'GET',
    path: '/groups/:id/trail',
    access: 'groupMember',
    summary: "Read the group's position on its trail",
    params: idParamsSchema,
    response: trailStateSchema,
  }),
  startTrail: defineRoute({
    method: 'PUT',
    path: '/groups/:id/trail',
    access: 'groupOwner',
    summary: 'Start a trail; naming the one that is under way changes nothing',
    params: idParamsSchema,
    body: z.object({ trailKey: trailKeySchema }),
    response: trailStateSchema,
  }),
  getMostImproved: defineRoute({
    method: 'GET',
    path: '/groups/:id/most-improved',
    access: 'groupMember',
    summary: 'List the members who walk more this week than in their own previous four',
    params: idParamsSchema,
    response: mostImprovedSchema,
  }),
  getRecap: defineRoute({
    method: 'GET',
    path: '/groups/:id/recap',
    access: 'groupMember',
    summary: 'Read the recap of the ended week that holds `week`, by default last week',
    params: idParamsSchema,
    query: z.object({ week: dateSchema.optional() }),
    response: z.object({ recap: recapSchema.nullable() }),
  }),
  listBadges: defineRoute({
    method: 'GET',
    path: '/me/badges',
    access: 'user',
    summary: "List the viewer's badges with their progress",
    response: z.object({ badges: z.array(badgeSchema) }),
  }),
  getRecords: defineRoute({
    method: 'GET',
    path: '/me/records',
    access: 'user',
    summary: "Read the viewer's personal records and totals",
    response: personalRecordsSchema,
  }),
};
