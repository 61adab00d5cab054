import { z } from 'zod';
import { MAX_SEASON_WEEKS, MIN_SEASON_WEEKS } from '../seasons';
import { createTextSchema, dateSchema, idParamsSchema, idSchema, instantSchema } from './common';
import { finaleSchema } from './finale';
import { defineRoute } from './route';
import { newTeamsSchema, teamLabelSchema, teamStandingSchema } from './teams';

const seasonTypeSchema = z.enum(['championship', 'weight_journey']);

const MAX_NAME_LENGTH = 40;
const MAX_PRIZE_LENGTH = 80;

/** An empty text is the same as none. */
export const seasonTextSchema = z.object({
  name: createTextSchema('seasonName', 0, MAX_NAME_LENGTH).optional(),
  prize: createTextSchema('prize', 0, MAX_PRIZE_LENGTH).optional(),
});

const newSeasonSchema = seasonTextSchema.extend({
  id: idSchema.optional(),
  type: seasonTypeSchema,
  startDate: dateSchema,
  weeks: z.int().min(MIN_SEASON_WEEKS).max(MAX_SEASON_WEEKS),
  /** For a championship only. */
  teams: newTeamsSchema.optional(),
});

const seasonSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  type: seasonTypeSchema,
  name: z.string().nullable(),
  prize: z.string().nullable(),
  startDate: dateSchema,
  /** The season's last day. */
  endDate: dateSchema,
  weeks: z.int(),
  /** On the viewer's date. */
  status: z.enum(['scheduled', 'active', 'ended']).catch('ended'),
  /** True once the results are stored. */
  isFinal: z.boolean(),
  createdAt: instantSchema,
});

const standingSchema = z.object({
  rank: z.int(),
  /** For a member who erased their data, a random id that belongs to nobody. */
  userId: idSchema,
  /** Empty for a member who erased their data. */
  displayName: z.string(),
  points: z.int(),
  /** Only in a championship. Absent or 0 for a deleted account, and in results that release 1.0.0 stored. */
  steps: z.int().optional(),
  /** In a championship with teams. */
  team: teamLabelSchema.nullish(),
});

const standingsSchema = z.object({
  season: seasonSchema,
  rows: z.array(standingSchema),
  /** Only for a championship that has ended, and not for results that release 1.0.0 stored. */
  finale: finaleSchema.optional(),
  /** For a championship; empty if it has no teams. */
  teams: z.array(teamStandingSchema).optional(),
});

export type SeasonType = z.infer<typeof seasonTypeSchema>;
export type NewSeason = z.infer<typeof newSeasonSchema>;
export type Season = z.infer<typeof seasonSchema>;
export type Standing = z.infer<typeof standingSchema>;
export type Standings = z.infer<typeof standingsSchema>;

export const seasonRoutes = {
  listSeasons: defineRoute({
    method: 'GET',
    path: '/groups/:id/seasons',
    access: 'groupMember',
    summary: "List a group's seasons, or those that start after `startsAfter`, latest start first",
    params: idParamsSchema,
    query: z.object({ startsAfter: dateSchema.optional() }),
    response: z.object({ seasons: z.array(seasonSchema) }),
  }),
  createSeason: defineRoute({
    method: 'POST',
    path: '/groups/:id/seasons',
    access: 'groupOwner',
    summary: 'Schedule a season',
    params: idParamsSchema,
    body: newSeasonSchema,
    response: seasonSchema,
  }),
  updateSeason: defineRoute({
    method: 'PATCH',
    path: '/seasons/:id',
    access: 'groupOwner',
    summary: "Change a championship's length, until its first week has ended",
    params: idParamsSchema,
    body: newSeasonSchema.pick({ weeks: true }),
  }),
  cancelSeason: defineRoute({
    method: 'DELETE',
    path: '/seasons/:id',
    access: 'groupOwner',
    summary: 'Cancel a season that has begun for nobody',
    params: idParamsSchema,
  }),
  getStandings: defineRoute({
    method: 'GET',
    path: '/seasons/:id/standings',
    access: 'groupMember',
    summary: "Read a season's points and ranks",
    params: idParamsSchema,
    response: standingsSchema,
  }),
};
