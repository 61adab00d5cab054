import { sumBy } from '@wayfellow/core/collections';
import type { Recap } from '@wayfellow/core/contracts/motivation';
import { addDays, getWeekEnd, getWeekStart, listDates, type IsoDate } from '@wayfellow/core/dates';
import { sumWeekSteps, type MemberWeek } from '@wayfellow/core/motivation/improvement';
import {
  countActiveDays,
  findWeekAwards,
  getLatestRecapWeek,
  isRecapProvisional,
  listTrailMovements,
} from '@wayfellow/core/motivation/recap';
import { and, between, eq, gte, isNull, lte, or, sql } from 'drizzle-orm';
import type { Viewer, ViewerMembership } from '../../access';
import type { ServerContext } from '../../context';
import { definePreparedQuery } from '../../database';
import { groups } from '../groups/tables';
import { dayScores } from '../scores/tables';
import { listMemberWeeks } from './memberWeeks';
import { firstScoredDateSql, trailActivityColumns } from './scoreSql';
import { trails } from './tables';

/** `steps` includes former members', so that a past total does not fall when someone leaves. */
interface GroupDay {
  date: IsoDate;
  steps: number;
  viewerSteps: number;
}

const getGroupDaysQuery = definePreparedQuery((db) => {
  const isViewerRow = and(
    eq(dayScores.userId, sql.placeholder('viewerId')),
    gte(dayScores.date, sql.placeholder('joinedDate')),
  );
  const days = db
    .select({
      date: dayScores.date,
      steps: sql`sum(${dayScores.steps})`.as('steps'),
      viewerSteps: sql`coalesce(sum(${dayScores.steps}) filter (where ${isViewerRow}), 0)`.as(
        'viewerSteps',
      ),
    })
    .from(dayScores)
    .where(
      and(
        eq(dayScores.groupId, groups.id),
        between(dayScores.date, sql.placeholder('previousWeekStart'), sql.placeholder('lastDate')),
      ),
    )
    .groupBy(dayScores.date);
  return db
    .select({
      firstScoredDate: firstScoredDateSql,
      days: sql<GroupDay[]>`(select coalesce(json_agg(totals), '[]') from ${days} totals)`,
    })
    .from(groups)
    .where(eq(groups.id, sql.placeholder('groupId')))
    .prepare('get_recap_days');
});

const getWeekTrailsQuery = definePreparedQuery((db) =>
  db
    .select(trailActivityColumns)
    .from(trails)
    .where(
      and(
        eq(trails.groupId, sql.placeholder('groupId')),
        lte(trails.startDate, sql.placeholder('lastDate')),
        or(isNull(trails.endDate), gte(trails.endDate, sql.placeholder('weekStart'))),
      ),
    )
    .orderBy(trails.startDate)
    .prepare('list_week_trails'),
);

function summarizeViewerWeek(
  member: MemberWeek,
  groupDays: readonly GroupDay[],
  weekStart: IsoDate,
): Recap['viewer'] {
  return {
    steps: sumWeekSteps(member),
    previousSteps: sumBy(groupDays, (day) => (day.date < weekStart ? day.viewerSteps : 0)),
    points: member.points,
    activeDayCount: countActiveDays(member),
    days: listDates(weekStart, getWeekEnd(weekStart)).map((date) => ({
      date,
      steps: groupDays.find((day) => day.date === date)?.viewerSteps ?? 0,
    })),
  };
}

/** Null for a week that has not ended for the viewer, or that ended before the group's first steps. */
export async function getRecap(
  { db, clock }: ServerContext,
  viewer: Viewer,
  { groupId, joinedDate }: ViewerMembership,
  dateInWeek: IsoDate | undefined,
): Promise<Recap | null> {
  const latestWeekStart = getLatestRecapWeek(viewer.today);
  const weekStart = getWeekStart(dateInWeek ?? latestWeekStart);
  if (weekStart > latestWeekStart) return null;

  const week = { groupId, weekStart, lastDate: getWeekEnd(weekStart) };
  const previousWeekStart = addDays(weekStart, -7);
  const [[group], members, weekTrails] = await Promise.all([
    getGroupDaysQuery(db).execute({ ...week, previousWeekStart, viewerId: viewer.id, joinedDate }),
    listMemberWeeks(db, week),
    getWeekTrailsQuery(db).execute(week),
  ]);
  if (!group?.firstScoredDate || group.firstScoredDate > week.lastDate) return null;

  const viewerWeek = members.find((member) => member.userId === viewer.id);
  const wasMember = viewerWeek !== undefined && joinedDate <= week.lastDate;
  return {
    weekStart,
    hasEarlierWeek: group.firstScoredDate < weekStart,
    isProvisional: isRecapProvisional(weekStart, clock.now()),
    steps: sumBy(group.days, (day) => (day.date >= weekStart ? day.steps : 0)),
    previousSteps: sumBy(group.days, (day) => (day.date < weekStart ? day.steps : 0)),
    awards: findWeekAwards(members),
    trails: listTrailMovements(weekTrails, weekStart),
    viewer: wasMember ? summarizeViewerWeek(viewerWeek, group.days, weekStart) : null,
  };
}
