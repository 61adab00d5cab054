import { randomUUID } from 'node:crypto';
import type { NewTeam } from '@wayfellow/core/contracts/teams';
import { getLaterDate } from '@wayfellow/core/dates';
import {
  assignColors,
  assignMembers,
  canChangeTeams,
  listLineupMembers,
} from '@wayfellow/core/teams/lineup';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { memberships, teamMembers, teams, type SeasonRow } from '../../db/schema';
import { ApiError, createFieldError, createNotFoundError } from '../../lib/apiError';
import { runOwnerTransaction } from '../groups';
import { findSeason } from './records';

interface TeamsRequest {
  groupId: string;
  seasonId: string;
  newTeams: NewTeam[] | null;
}

/** Puts every member of the group into a team. The caller holds the group's lock. */
export async function insertTeams(
  db: Executor,
  { id: seasonId, groupId, type, startDate }: SeasonRow,
  newTeams: readonly NewTeam[],
): Promise<void> {
  if (type !== 'championship') throw createFieldError('teams', `Expected none for type ${type}`);
  const members = await db
    .select({ userId: memberships.userId, joinedDate: memberships.joinedDate })
    .from(memberships)
    .where(isActiveMembership({ groupId }))
    .orderBy(memberships.joinedAt);
  const memberIds = members.map(({ userId }) => userId);
  const unknownId = newTeams.flatMap((team) => team.userIds).find((id) => !memberIds.includes(id));
  if (unknownId) {
    const message = `userId ${unknownId} is not a member of the group`;
    throw createFieldError('teams', message, 'team_member_unknown');
  }

  const assignedTeams = assignMembers(assignColors(newTeams), memberIds);
  for (const [position, team] of assignedTeams.entries()) {
    const teamId = randomUUID();
    await db
      .insert(teams)
      .values({ id: teamId, seasonId, position, name: team.name, color: team.color });
    const rows = listLineupMembers(team, members).map(({ userId, joinedDate }) => ({
      teamId,
      userId,
      periods: [{ firstDate: getLaterDate(joinedDate, startDate), lastDate: null }],
    }));
    if (rows.length > 0) await db.insert(teamMembers).values(rows);
  }
}

export function setTeams(
  context: ServerContext,
  viewer: Viewer,
  { groupId, seasonId, newTeams }: TeamsRequest,
): Promise<void> {
  return runOwnerTransaction(context, { groupId, ownerId: viewer.id }, async ({ db, publish }) => {
    const season = await findSeason(db, seasonId);
    if (!season) throw createNotFoundError();
    if (!canChangeTeams(season, viewer.today)) {
      throw new ApiError(
        409,
        'teams_fixed',
        'teams can change only for a championship, until its first day has ended',
      );
    }
    await db.delete(teams).where(eq(teams.seasonId, seasonId));
    if (newTeams) await insertTeams(db, season, newTeams);
    publish('group.changed', { groupId });
  });
}
