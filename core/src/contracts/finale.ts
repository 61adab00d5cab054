import { z } from 'zod';
import { awardSchema } from './motivation';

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
  awards: z.array(awardSchema.extend({ key: z.enum(SEASON_AWARD_KEYS) })),
});

export type SeasonAwardKey = (typeof SEASON_AWARD_KEYS)[number];
export type SeasonTotals = z.infer<typeof seasonTotalsSchema>;
export type Finale = z.infer<typeof finaleSchema>;
