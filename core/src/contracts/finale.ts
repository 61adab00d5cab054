import { z } from 'zod';
import { idSchema, instantSchema } from './common';
import { awardSchema } from './motivation';
import { teamResultSchema } from './teams';

/** Their values are steps, steps, days, days, a percentage and a percentage, in this order. */
export const SEASON_AWARD_KEYS = [
  'mostSteps',
  'bestDay',
  'longestStreak',
  'mostConsistent',
  'mostImproved',
  'weekendShare',
] as const;

const seasonTotalsSchema = z.object({
  steps: z.int(),
  distanceM: z.int(),
  /** The daily challenges that were completed. */
  completedDayCount: z.int(),
});

/** The totals and awards of the members in an ended championship's standings. */
export const finaleSchema = seasonTotalsSchema.extend({
  awards: z.array(
    awardSchema.extend({
      key: z.enum(SEASON_AWARD_KEYS),
      /** Null once every holder has deleted their account. */
      value: z.int().nullable(),
    }),
  ),
});

/** A championship whose results have just become final. */
export const recentResultSchema = z.object({
  seasonId: idSchema,
  name: z.string().nullable(),
  champions: awardSchema.shape.members,
  memberCount: z.int(),
  /** Null for a viewer who is not in the standings. */
  viewerRank: z.int().nullable(),
  /** Only if it had teams. */
  teamResult: teamResultSchema.optional(),
  /** When Home stops showing it. */
  expiresAt: instantSchema,
});

export type RecentResult = z.infer<typeof recentResultSchema>;
export type SeasonAwardKey = (typeof SEASON_AWARD_KEYS)[number];
export type SeasonTotals = z.infer<typeof seasonTotalsSchema>;
export type Finale = z.infer<typeof finaleSchema>;
