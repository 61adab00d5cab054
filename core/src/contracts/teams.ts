import { z } from 'zod';
import type { ErrorReason } from '../errors';
import { MAX_GROUP_MEMBERS } from '../limits';
import { MAX_TEAM_COUNT, MIN_TEAM_COUNT, TEAM_COLORS } from '../teams/lineup';
import { createNameSchema, idParamsSchema, idSchema } from './common';
import { defineRoute } from './route';

const MAX_NAME_LENGTH = 24;

const newTeamSchema = z.object({
  name: createNameSchema('teamName', 1, MAX_NAME_LENGTH),
  /** By default, the first unused colour. */
  color: z.enum(TEAM_COLORS).optional(),
  userIds: z.array(idSchema).max(MAX_GROUP_MEMBERS),
});

function toComparableName({ name }: NewTeam): string {
  return name.normalize('NFKC').toLowerCase();
}

/** A member of the group who is in no team's `userIds` goes to the smallest team. */
export const newTeamsSchema = z
  .array(newTeamSchema)
  .min(MIN_TEAM_COUNT)
  .max(MAX_TEAM_COUNT)
  .superRefine((teams, context) => {
    const assignedIds = teams.flatMap(({ userIds }) => userIds);
    teams.forEach((team, index) => {
      const earlierTeams = teams.slice(0, index);
      const addIssue = (field: keyof NewTeam, message: string, reason?: ErrorReason): void =>
        context.addIssue({ code: 'custom', path: [index, field], message, params: { reason } });
      if (earlierTeams.map(toComparableName).includes(toComparableName(team)))
        addIssue('name', 'Expected a name that no other team has', 'team_name_taken');
      if (team.color && earlierTeams.some(({ color }) => color === team.color))
        addIssue('color', 'Expected a color that no other team has');
      if (team.userIds.some((id) => assignedIds.indexOf(id) !== assignedIds.lastIndexOf(id)))
        addIssue('userIds', 'Expected each user id once, in one team');
    });
  });

export const teamLabelSchema = z.object({
  name: z.string(),
  color: z.enum(TEAM_COLORS).catch('slate'),
});

export const teamScoreSchema = teamLabelSchema.extend({
  rank: z.int(),
  /** The sum of each day's average points, rounded. */
  points: z.int(),
});

export const teamStandingSchema = teamScoreSchema.extend({
  /** The largest share of `points` first. */
  members: z.array(z.object({ userId: idSchema, displayName: z.string(), sharePercent: z.int() })),
  /** The share of those who left the group or deleted their account. */
  formerSharePercent: z.int(),
});

export const teamResultSchema = z.object({
  winnerNames: z.array(z.string()),
  hasOwnTeamWon: z.boolean(),
});

const stepAverageSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  /** Null for a member with no day to average yet. */
  averageSteps: z.int().nullable(),
});

export type NewTeam = z.infer<typeof newTeamSchema>;
export type TeamLabel = z.infer<typeof teamLabelSchema>;
export type TeamScore = z.infer<typeof teamScoreSchema>;
export type TeamStanding = z.infer<typeof teamStandingSchema>;
export type TeamResult = z.infer<typeof teamResultSchema>;
export type StepAverage = z.infer<typeof stepAverageSchema>;

export const teamRoutes = {
  listStepAverages: defineRoute({
    method: 'GET',
    path: '/groups/:id/step-averages',
    access: 'groupOwner',
    summary: "List each member's recent average daily steps, for balancing teams",
    params: idParamsSchema,
    response: z.object({ members: z.array(stepAverageSchema) }),
  }),
  setTeams: defineRoute({
    method: 'PUT',
    path: '/seasons/:id/teams',
    access: 'groupOwner',
    summary: "Replace a championship's teams, or remove them with null, until its first day ends",
    params: idParamsSchema,
    body: z.object({ teams: newTeamsSchema.nullable() }),
  }),
};
