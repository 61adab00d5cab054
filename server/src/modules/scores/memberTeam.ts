import type { TeamLabel } from '@wayfellow/core/contracts/teams';
import { and, eq, gte, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { seasons, teamMembers, teams, users } from '../../db/schema';

/** The team of a `users` row on `date`. The subquery is uncorrelated, so it runs once for all rows. */
export function selectMemberTeam(
  db: Executor,
  groupId: SQLWrapper,
  date: SQLWrapper,
): SQL<TeamLabel | null> {
  const label = sql`jsonb_build_object('name', ${teams.name}, 'color', ${teams.color})`;
  const labelsByUserId = db
    .select({ labels: sql`jsonb_object_agg(${teamMembers.userId}, ${label})` })
    .from(seasons)
    .innerJoin(teams, eq(teams.seasonId, seasons.id))
    .innerJoin(teamMembers, eq(teamMembers.teamId, teams.id))
    .where(
      and(eq(seasons.groupId, groupId), lte(seasons.startDate, date), gte(seasons.endDate, date)),
    );
  return sql`${labelsByUserId} -> ${users.id}::text`;
}
