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
import { aggregateArray, selectObject } from '../../db/batchedQuery';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery, isInArrayPlaceholder } from '../../db/preparedQuery';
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

const getTeamsQuery = definePreparedQuery((db) => {
  const member = selectObject({
    userId: users.id,
    displayName: users.displayName,
    periods: teamMembers.periods,
    finalContribution: teamMembers.finalContribution,
    pointsByDate: selectScoresByDate(db, 'points', seasons),
    weeklyCompletionDates: selectWeeklyCompletionDates(db),
    awayDates: selectAwayDates(db, seasons),
  });
  const members = db
    .select({ members: aggregateArray(member, [users.displayName, users.id]) })
    .from(teamMembers)
    .innerJoin(users, eq(users.id, teamMembers.userId))
    .where(eq(teamMembers.teamId, teams.id));
  return db
    .select({
      ...getTableColumns(teams),
      season: { startDate: seasons.startDate, endDate: seasons.endDate },
      members: sql<TeamMember[]>`${members}`,
    })
    .from(teams)
    .innerJoin(seasons, eq(seasons.id, teams.seasonId))
    .where(isInArrayPlaceholder(teams.seasonId, 'seasonIds'))
    .orderBy(teams.position)
    .prepare('list_team_activity');
});

export function listTeamActivity(db: Executor, seasonIds: string[]): Promise<TeamActivity[]> {
  return getTeamsQuery(db).execute({ seasonIds });
}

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
