import { z } from 'zod';
import { dateSchema, idSchema } from './common';

/** A highlight about one member has that member as its message's author. */
export const highlightSchema = z.object({
  type: z
    .enum([
      'joined',
      'streak',
      'best_day',
      'all_completed',
      'new_leader',
      'waypoint',
      'recap',
      'season_start',
      'season_result',
      'other',
    ])
    .catch('other'),
  /** The days of a `streak`, the steps that a `best_day` passed, or the steps of a `recap`. */
  count: z.int().optional(),
  /** The day of a `best_day` or an `all_completed`. */
  date: dateSchema.optional(),
  /** The name of a waypoint, or of a championship that has one. */
  name: z.string().optional(),
  seasonId: idSchema.optional(),
  /** The winning teams of a `season_result`, if it had teams. */
  teamNames: z.array(z.string()).optional(),
});

export type Highlight = z.infer<typeof highlightSchema>;
