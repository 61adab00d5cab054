import type { StepAverage } from '@wayfellow/core/contracts/teams';
import { addDays, type IsoDate } from '@wayfellow/core/dates';
import type { SeasonDates } from '@wayfellow/core/seasons';
import { calculateRecentAverage, RECENT_DAY_COUNT } from '@wayfellow/core/teams/recentAverage';
import type { TeamMemberActivity } from '@wayfellow/core/teams/teamScore';
import {
  and,
  between,
  eq,
  getTableColumns,
  isNotNull,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { aggregateArray, defineJsonQuery, selectObject, type KeyReader } from '../../db/jsonQuery';
import { definePreparedQuery } from '../../db/preparedQuery';
import {
  awayDays,
  dayScores,
  memberships,
  seasons,
  teamMembers,
  teams,
  users,
} from '../../db/schema';

interface TeamMember extends TeamMemberActivity {
  userId: string;
  displayName: string;
  finalContribution: number | null;
}

/** `members` has everyone who has been in the team and still has an account. */
export type TeamActivity = typeof teams.$inferSelect & {
  season: SeasonDates;
  members: TeamMember[];
};

type ScoreRange = Record<'groupId' | 'startDate' | 'endDate', SQLWrapper>;

/** Includes the rows of an earlier membership, which `isCountedScore` would omit. */
function isScoreInRange({ groupId, startDate, endDate }: ScoreRange): SQL | undefined {
  return and(
    eq(dayScores.groupId, groupId),
    eq(dayScores.userId, users.id),
    between(dayScores.date, startDate, endDate),
  );
}

function selectScoresByDate(
  db: Executor,
  column: 'points' | 'steps',
  range: ScoreRange,
): SQL<Record<IsoDate, number>> {
  const scores = db
    .select({ values: sql`json_object_agg(${dayScores.date}, ${dayScores[column]})` })
    .from(dayScores)
    .where(isScoreInRange(range));
  return sql`coalesce(${scores}, '{}')`;
}

/** Empty, and read from no row, for a member who has not rejoined. */
function selectWeeklyCompletionDates(db: Executor): SQL<IsoDate[]> {
  const hasRejoined = sql`jsonb_array_length(${teamMembers.periods}) > 1`;
  const dates = db
    .select({ date: sql`${dayScores.date}::text` })
    .from(dayScores)
    .where(and(hasRejoined, isScoreInRange(seasons), isNotNull(dayScores.weeklyCompletedAt)));
  return sql`array${dates}`;
}

function selectAwayDates(db: Executor, { startDate, endDate }: ScoreRange): SQL<IsoDate[]> {
  const dates = db
    .select({ date: sql`${awayDays.date}::text` })
    .from(awayDays)
    .where(and(eq(awayDays.userId, users.id), between(awayDays.date, startDate, endDate)));
  return sql`array${dates}`;
}

/** The teams of the outer query's season. A final team needs no points, so it has none. */
export function selectTeamActivity(db: Executor): SQL<TeamActivity[]> {
  const member = selectObject({
    userId: users.id,
    displayName: users.displayName,
    periods: teamMembers.periods,
    finalContribution: teamMembers.finalContribution,
    pointsByDate: sql`case when ${teams.finalScore} is null
      then ${selectScoresByDate(db, 'points', seasons)} else '{}' end`,
    weeklyCompletionDates: selectWeeklyCompletionDates(db),
    awayDates: selectAwayDates(db, seasons),
  });
  const members = db
    .select({ members: aggregateArray(member, [users.displayName, users.id]) })
    .from(teamMembers)
    .innerJoin(users, eq(users.id, teamMembers.userId))
    .where(eq(teamMembers.teamId, teams.id));
  const team = selectObject({
    ...getTableColumns(teams),
    season: selectObject({ startDate: seasons.startDate, endDate: seasons.endDate }),
    members,
  });
  const seasonTeams = db
    .select({ teams: aggregateArray(team, [teams.position]) })
    .from(teams)
    .where(eq(teams.seasonId, seasons.id));
  return sql`${seasonTeams}`;
}

export const listTeamActivity = defineJsonQuery(
  'list_team_activity',
  (db, readKey: KeyReader<{ seasonId: string }>) => {
    const seasonTeams = db
      .select({ teams: selectTeamActivity(db) })
      .from(seasons)
      .where(eq(seasons.id, readKey('seasonId', 'uuid')));
    return sql<TeamActivity[]>`coalesce(${seasonTeams}, '[]')`;
  },
);

const getRecentStepsQuery = definePreparedQuery((db) => {
  const range = {
    groupId: sql.placeholder('groupId'),
    startDate: sql.placeholder('startDate'),
    endDate: sql.placeholder('endDate'),
  };
  return db
    .select({
      userId: users.id,
      displayName: users.displayName,
      joinedDate: memberships.joinedDate,
      stepsByDate: selectScoresByDate(db, 'steps', range),
      awayDates: selectAwayDates(db, range),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(isActiveMembership({ groupId: range.groupId }))
    .orderBy(users.displayName, users.id)
    .prepare('list_recent_member_steps');
});

export async function listStepAverages(
  db: Executor,
  groupId: string,
  today: IsoDate,
): Promise<StepAverage[]> {
  const members = await getRecentStepsQuery(db).execute({
    groupId,
    startDate: addDays(today, -RECENT_DAY_COUNT),
    endDate: today,
  });
  return members.map(({ userId, displayName, ...activity }) => ({
    userId,
    displayName,
    averageSteps: calculateRecentAverage(activity, today),
  }));
}
