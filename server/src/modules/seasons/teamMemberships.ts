import { groupBy } from '@wayfellow/core/collections';
import { getLaterDate, type IsoDate } from '@wayfellow/core/dates';
import { findSmallestTeam } from '@wayfellow/core/teams/lineup';
import { closePeriods, isCurrentMember } from '@wayfellow/core/teams/teamScore';
import { and, eq, gte, inArray, isNull } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { seasons, teamMembers, teams } from '../../db/schema';

interface MembershipChange {
  groupId: string;
  userId: string;
  /** The member's own date. */
  today: IsoDate;
}

/** Someone who rejoins returns to their team, or leaving would be a way to change sides. */
async function joinTeam(
  db: Executor,
  teamIds: string[],
  { userId, firstDate }: { userId: string; firstDate: IsoDate },
): Promise<void> {
  const members = await db.select().from(teamMembers).where(inArray(teamMembers.teamId, teamIds));
  const formerMember = members.find((member) => member.userId === userId);
  const lineups = teamIds.map((teamId) => ({
    teamId,
    userIds: members
      .filter((member) => member.teamId === teamId && isCurrentMember(member))
      .map((member) => member.userId),
  }));
  const teamId = (formerMember ?? findSmallestTeam(lineups))?.teamId;
  if (!teamId) return;
  const periods = [...(formerMember?.periods ?? []), { firstDate, lastDate: null }];
  await db
    .insert(teamMembers)
    .values({ teamId, userId, periods })
    .onConflictDoUpdate({ target: [teamMembers.teamId, teamMembers.userId], set: { periods } });
}

/** For each running or scheduled season with teams. The caller holds the group's lock. */
export async function addTeamMemberships(
  db: Executor,
  { groupId, userId, today }: MembershipChange,
): Promise<void> {
  const openTeams = await db
    .select({ id: teams.id, startDate: seasons.startDate })
    .from(seasons)
    .innerJoin(teams, eq(teams.seasonId, seasons.id))
    .where(and(eq(seasons.groupId, groupId), gte(seasons.endDate, today)))
    .orderBy(teams.position);
  // A group's championships never overlap, so the start date identifies one.
  for (const [startDate, seasonTeams] of groupBy(openTeams, (team) => team.startDate)) {
    const teamIds = seasonTeams.map(({ id }) => id);
    await joinTeam(db, teamIds, { userId, firstDate: getLaterDate(today, startDate) });
  }
}

/** Keeps the days that the member has played. The caller holds the group's lock. */
export async function endTeamMemberships(
  db: Executor,
  { groupId, userId, today }: MembershipChange,
): Promise<void> {
  const isMember = eq(teamMembers.userId, userId);
  const rows = await db
    .select({ teamId: teams.id, periods: teamMembers.periods, startDate: seasons.startDate })
    .from(teamMembers)
    .innerJoin(teams, eq(teams.id, teamMembers.teamId))
    .innerJoin(seasons, eq(seasons.id, teams.seasonId))
    .where(and(isMember, eq(seasons.groupId, groupId), isNull(seasons.finalizedAt)));
  for (const { teamId, periods, startDate } of rows) {
    const isRow = and(isMember, eq(teamMembers.teamId, teamId));
    if (today < startDate) {
      await db.delete(teamMembers).where(isRow);
    } else {
      await db
        .update(teamMembers)
        .set({ periods: closePeriods(periods, today) })
        .where(isRow);
    }
  }
}
