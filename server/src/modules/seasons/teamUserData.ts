import { addToDayTotals, closePeriods } from '@wayfellow/core/teams/teamScore';
import { and, eq, isNull } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import { teamMembers, teams } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { getMemberDate } from '../../lib/memberCalendar';
import { getCalendar } from '../accounts';
import { listTeamActivity, type TeamActivity } from './teamActivity';

export async function exportTeamMemberships(
  { db }: ServerContext,
  userId: string,
): Promise<ExportSections> {
  const { periods, finalContribution } = teamMembers;
  const rows = await db
    .select({ seasonId: teams.seasonId, teamName: teams.name, periods, finalContribution })
    .from(teamMembers)
    .innerJoin(teams, eq(teams.id, teamMembers.teamId))
    .where(eq(teamMembers.userId, userId))
    .orderBy(teams.seasonId);
  return { teamMemberships: rows };
}

/** Moves the user's days into the anonymous totals of their teams, so that no score changes. */
export async function anonymizeTeamMemberships(
  { db, now }: Transaction,
  userId: string,
): Promise<void> {
  const provisionalTeams = await db
    .select({ seasonId: teams.seasonId })
    .from(teamMembers)
    .innerJoin(teams, eq(teams.id, teamMembers.teamId))
    .where(and(eq(teamMembers.userId, userId), isNull(teams.finalScore)));
  const seasonTeams: TeamActivity[] = [];
  for (const team of provisionalTeams) seasonTeams.push(...(await listTeamActivity(db, team)));
  for (const { id, season, members, erasedTotals } of seasonTeams) {
    const member = members.find((candidate) => candidate.userId === userId);
    if (!member) continue;
    const periods = closePeriods(member.periods, getMemberDate(await getCalendar(db, userId), now));
    await db
      .update(teams)
      .set({ erasedTotals: addToDayTotals(erasedTotals, [{ ...member, periods }], season) })
      .where(eq(teams.id, id));
  }
  await db.delete(teamMembers).where(eq(teamMembers.userId, userId));
}
