import type { GroupOverview, Overview, ViewerStanding } from '@wayfellow/core/contracts/home';
import type { TeamStanding } from '@wayfellow/core/contracts/teams';
import { getWeekEnd, getWeekStart, toIsoInstant, type IsoDate } from '@wayfellow/core/dates';
import { listMostActiveFriends, rankViewer, type OverviewMember } from '@wayfellow/core/overview';
import { findTeamRace, findTeamResult } from '@wayfellow/core/teams/teamScore';
import { and, between, eq, exists, sql } from 'drizzle-orm';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import { aggregateArray, defineBatchedQuery, selectObject } from '../../db/batchedQuery';
import { isActiveMembership } from '../../db/conditions';
import { groups, memberships, seasons, streaks, teams } from '../../db/schema';
import { getGoalStatus } from '../goals';
import { buildChallenges, isMemberStreak, selectMemberScores, type MemberScores } from '../scores';
import { getTeamStandingsBySeasonId } from '../seasons';
import { selectLatestMessage } from './latestMessage';
import { selectMembers } from './members';
import { selectRecentResult } from './recentResult';

type OverviewKey = Record<'viewerId' | 'now' | 'today' | 'weekStart' | 'weekEnd', string>;

interface GroupRow
  extends
    Pick<GroupOverview, 'groupId' | 'latestMessage' | 'recentResult'>,
    Pick<ViewerStanding, 'season' | 'endDate'> {
  joinedDate: IsoDate;
  scores: MemberScores;
  members: OverviewMember[];
  /** In any of the group's seasons. */
  hasTeams: boolean;
}

/** One statement for all of the viewer's groups. Each part is a subquery on the outer `groups` row. */
const listGroupRows = defineBatchedQuery<OverviewKey, GroupRow[]>(
  'list_overviews',
  (db, readKey) => {
    // As subqueries, these two are parsed from the key once instead of for each member and day.
    const viewerId = sql`(select ${readKey('viewerId', 'uuid')})`;
    const today = sql`(select ${readKey('today', 'date')})`;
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
    const groupTeams = db
      .select({ id: teams.id })
      .from(teams)
      .innerJoin(seasons, eq(seasons.id, teams.seasonId))
      .where(eq(seasons.groupId, groups.id));

    const row = selectObject({
      groupId: groups.id,
      joinedDate: memberships.joinedDate,
      season: sql<GroupRow['season']>`case when ${seasons.id} is not null then ${season} end`,
      endDate: lastDate,
      hasTeams: sql<boolean>`${exists(groupTeams)}`,
      scores: selectMemberScores(db, { firstDate: weekStart, lastDate: weekEnd, now }),
      members: selectMembers(db, { viewerId, today, firstDate, lastDate }),
      latestMessage: selectLatestMessage(db, viewerId),
      recentResult: selectRecentResult(db, { viewerId, now }),
    });
    return db
      .select({ value: aggregateArray(row, [memberships.joinedAt, groups.name, groups.id]) })
      .from(memberships)
      .innerJoin(groups, eq(groups.id, memberships.groupId))
      .leftJoin(streaks, isMemberStreak)
      .leftJoin(seasons, isRunningChampionship)
      .where(isActiveMembership({ userId: viewerId }));
  },
);

function toGroupOverview(
  viewer: Viewer,
  row: GroupRow,
  teamsBySeasonId: Map<string, TeamStanding[]>,
): GroupOverview {
  const { groupId, season, endDate, members, latestMessage, recentResult } = row;
  const challenges = buildChallenges(viewer, row, viewer.today, row.scores);
  const teamRace = findTeamRace((season && teamsBySeasonId.get(season.id)) ?? [], viewer.id);
  return {
    groupId,
    challenges,
    standing: { season, endDate, teamRace, ...rankViewer(members, viewer.id) },
    friends: listMostActiveFriends(members, viewer.id, challenges.daily.metric),
    latestMessage,
    recentResult: recentResult && {
      ...recentResult,
      teamResult: findTeamResult(teamsBySeasonId.get(recentResult.seasonId) ?? [], viewer.id),
    },
  };
}

export async function getOverview({ db, clock }: ServerContext, viewer: Viewer): Promise<Overview> {
  const { id: viewerId, today } = viewer;
  const now = toIsoInstant(clock.now());
  const [groupRows, goal] = await Promise.all([
    listGroupRows(db, {
      viewerId,
      now,
      today,
      weekStart: getWeekStart(today),
      weekEnd: getWeekEnd(today),
    }),
    getGoalStatus(db, viewerId, today),
  ]);
  const rows = groupRows ?? [];
  const seasonIds = rows
    .filter((row) => row.hasTeams)
    .flatMap(({ season, recentResult }) => [season?.id, recentResult?.seasonId])
    .filter((id) => id !== undefined);
  const teamsBySeasonId = await getTeamStandingsBySeasonId(db, seasonIds);
  return {
    date: today,
    readAt: now,
    goal,
    groups: rows.map((row) => toGroupOverview(viewer, row, teamsBySeasonId)),
  };
}
