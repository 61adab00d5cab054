import type { TeamStanding } from '@wayfellow/core/contracts/teams';
import { rankTeams, scoreTeam, type ScoredTeam } from '@wayfellow/core/teams/teamScore';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { teamMembers, teams } from '../../db/schema';
import { listTeamActivity, type TeamActivity } from './teamActivity';

function toScoredTeam(team: TeamActivity): ScoredTeam {
  if (team.finalScore === null) return { ...team, ...scoreTeam(team, team.season) };
  const members = team.members.flatMap(({ finalContribution: contribution, ...member }) =>
    contribution === null ? [] : { ...member, contribution },
  );
  return { ...team, score: team.finalScore, members };
}

/** Ranks one season's teams. A final season has its stored results. */
export function toTeamStandings(seasonTeams: readonly TeamActivity[]): TeamStanding[] {
  return rankTeams(seasonTeams.map(toScoredTeam));
}

export async function listTeamStandings(db: Executor, seasonId: string): Promise<TeamStanding[]> {
  return toTeamStandings(await listTeamActivity(db, { seasonId }));
}

/** The caller holds the group's lock. */
export async function saveFinalTeamResults(db: Executor, seasonId: string): Promise<void> {
  for (const team of await listTeamActivity(db, { seasonId })) {
    const { score, members } = toScoredTeam(team);
    await db
      .update(teams)
      .set({ finalScore: score, erasedTotals: {} })
      .where(eq(teams.id, team.id));
    for (const { userId, contribution } of members) {
      await db
        .update(teamMembers)
        .set({ finalContribution: contribution })
        .where(and(eq(teamMembers.teamId, team.id), eq(teamMembers.userId, userId)));
    }
  }
}
