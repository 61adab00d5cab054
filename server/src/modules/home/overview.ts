import type { RecentResult } from '@wayfellow/core/contracts/finale';
import type { GroupOverview, Overview, ViewerStanding } from '@wayfellow/core/contracts/home';
import { getWeekEnd, getWeekStart, toIsoInstant, type IsoDate } from '@wayfellow/core/dates';
import type { GoalHistory } from '@wayfellow/core/goals/goalDays';
import { calculateGoalStatus } from '@wayfellow/core/goals/goalStatus';
import { listMostActiveFriends, rankViewer, type OverviewMember } from '@wayfellow/core/overview';
import { findTeamRace, findTeamResult } from '@wayfellow/core/teams/teamScore';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { aggregateArray, defineJsonQuery, selectObject, type KeyReader } from '../../db/jsonQuery';
import { groups, memberships, seasons, streaks } from '../../db/schema';
import { selectGoalHistory } from '../goals';
import { buildChallenges, isMemberStreak, selectMemberScores, type MemberScores } from '../scores';
import { selectTeamActivity, toTeamStandings, type TeamActivity } from '../seasons';
import { selectLatestMessage } from './latestMessage';
import { selectMembers } from './members';
import { selectRecentResult } from './recentResult';

export type OverviewKey = Record<'viewerId' | 'now' | 'today' | 'weekStart' | 'weekEnd', string>;

interface GroupRow
  extends
    Pick<GroupOverview, 'groupId' | 'latestMessage'>,
    Pick<ViewerStanding, 'season' | 'endDate'> {
  joinedDate: IsoDate;
  scores: MemberScores;
  members: OverviewMember[];
  teams: TeamActivity[];
  recentResult: (RecentResult & { teams: TeamActivity[] }) | null;
}

interface OverviewRow {
  goalHistory: GoalHistory;
  groups: GroupRow[];
}

export function createOverviewKey({ clock }: ServerContext, { id, today }: Viewer): OverviewKey {
  return {
    viewerId: id,
    now: toIsoInstant(clock.now()),
    today,
    weekStart: getWeekStart(today),
    weekEnd: getWeekEnd(today),
  };
}

/** Each part of a group is a subquery on the outer `groups` row. */
export function selectOverview(db: Executor, readKey: KeyReader<OverviewKey>): SQL<OverviewRow> {
  const viewerId = readKey('viewerId', 'uuid');
  const today = readKey('today', 'date');
  const now = readKey('now', 'timestamptz');
  const weekStart = readKey('weekStart', 'date');
  const weekEnd = readKey('weekEnd', 'date');
  // A group's championships never overlap, so the join adds no rows.
  const isRunningChampionship = and(
    eq(seasons.groupId, groups.id),
    eq(seasons.type, 'championship'),
    between(today, seasons.startDate, seasons.endDate),
  );
  const season = selectObject({ id: seasons.id, name: seasons.name });
  const firstDate = sql`coalesce(${seasons.startDate}, ${weekStart})`;
  const lastDate = sql<IsoDate>`coalesce(${seasons.endDate}, ${weekEnd})`;

  const row = selectObject({
    groupId: groups.id,
    joinedDate: memberships.joinedDate,
    season: sql<GroupRow['season']>`case when ${seasons.id} is not null then ${season} end`,
    endDate: lastDate,
    scores: selectMemberScores(db, { firstDate: weekStart, lastDate: weekEnd, now }),
    members: selectMembers(db, { viewerId, today, firstDate, lastDate }),
    teams: selectTeamActivity(db),
    latestMessage: selectLatestMessage(db, viewerId),
    recentResult: selectRecentResult(db, { viewerId, now }),
  });
  const groupRows = db
    .select({ rows: aggregateArray<GroupRow>(row, [memberships.joinedAt, groups.name, groups.id]) })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .leftJoin(streaks, isMemberStreak)
    .leftJoin(seasons, isRunningChampionship)
    .where(isActiveMembership({ userId: viewerId }));
  return selectObject({
    goalHistory: selectGoalHistory(db, { userId: viewerId, firstDate: today }),
    groups: sql<GroupRow[]>`${groupRows}`,
  });
}

function toGroupOverview(viewer: Viewer, row: GroupRow): GroupOverview {
  const { groupId, season, endDate, members, latestMessage, recentResult } = row;
  const challenges = buildChallenges(viewer, row, viewer.today, row.scores);
  const teamRace = findTeamRace(toTeamStandings(row.teams), viewer.id);
  return {
    groupId,
    challenges,
    standing: { season, endDate, teamRace, ...rankViewer(members, viewer.id) },
    friends: listMostActiveFriends(members, viewer.id, challenges.daily.metric),
    latestMessage,
    recentResult: recentResult && {
      ...recentResult,
      teamResult: findTeamResult(toTeamStandings(recentResult.teams), viewer.id),
    },
  };
}

export function toOverview(
  viewer: Viewer,
  { today, now }: OverviewKey,
  row: OverviewRow,
): Overview {
  return {
    date: today,
    readAt: now,
    goal: calculateGoalStatus(row.goalHistory, today),
    groups: row.groups.map((groupRow) => toGroupOverview(viewer, groupRow)),
  };
}

const readOverview = defineJsonQuery('get_overview', selectOverview);

export async function getOverview(context: ServerContext, viewer: Viewer): Promise<Overview> {
  const key = createOverviewKey(context, viewer);
  return toOverview(viewer, key, await readOverview(context.db, key));
}
