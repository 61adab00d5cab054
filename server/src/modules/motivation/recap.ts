import { sumBy } from '@wayfellow/core/collections';
import type { Recap } from '@wayfellow/core/contracts/motivation';
import { addDays, getWeekEnd, getWeekStart, listDates, type IsoDate } from '@wayfellow/core/dates';
import { calculateConsistency } from '@wayfellow/core/motivation/awards';
import { sumWeekSteps, type MemberWeek } from '@wayfellow/core/motivation/improvement';
import {
  calculateWeekScores,
  findWeekAwards,
  getLatestRecapWeek,
  isRecapProvisional,
  listTrailMovements,
} from '@wayfellow/core/motivation/recap';
import { and, eq, gte, isNull, lte, or, sql } from 'drizzle-orm';
import type { Viewer, ViewerMembership } from '../../access/access';
import type { ServerContext } from '../../context';
import { isActiveMembership, isCountedScore } from '../../db/conditions';
import { definePreparedQuery } from '../../db/preparedQuery';
import { dayScores, groups, memberships, trails } from '../../db/schema';
import { listErasedCandidates } from './erasedAwards';
import { listMemberWeeks } from './memberWeeks';
import { addTrailDays, firstScoredDateSql, isInGroupDateRange } from './trailActivity';

/** `steps` includes former members', so that a past total does not fall when someone leaves. */
interface GroupDay {
  date: IsoDate;
  steps: number;
  viewerSteps: number;
}

const getGroupDaysQuery = definePreparedQuery((db) =>
  db
    .select({
      date: dayScores.date,
      steps: sql<number>`sum(${dayScores.steps})::int`,
      viewerSteps: sql<number>`coalesce(sum(${dayScores.steps}) filter (where ${isCountedScore}), 0)::int`,
    })
    .from(dayScores)
    .innerJoin(
      memberships,
      isActiveMembership({
        groupId: sql.placeholder('groupId'),
        userId: sql.placeholder('viewerId'),
      }),
    )
    .where(isInGroupDateRange)
    .groupBy(dayScores.date)
    .prepare('list_recap_days'),
);

/** One row for each trail of the week, or one row with a null `trail`. */
const getWeekTrailsQuery = definePreparedQuery((db) =>
  db
    .select({ trail: trails, firstScoredDate: firstScoredDateSql })
    .from(groups)
    .leftJoin(
      trails,
      and(
        eq(trails.groupId, groups.id),
        lte(trails.startDate, sql.placeholder('lastDate')),
        or(isNull(trails.endDate), gte(trails.endDate, sql.placeholder('weekStart'))),
      ),
    )
    .where(eq(groups.id, sql.placeholder('groupId')))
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
    activeDayCount: calculateConsistency(member.dailySteps).activeDayCount,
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
  const [groupDays, members, erasedCandidates, trailRows] = await Promise.all([
    getGroupDaysQuery(db).execute({
      ...week,
      firstDate: addDays(weekStart, -7),
      viewerId: viewer.id,
    }),
    listMemberWeeks(db, { ...week, includesFormerMembers: true }),
    listErasedCandidates(db, week),
    getWeekTrailsQuery(db).execute(week),
  ]);
  const firstScoredDate = trailRows[0]?.firstScoredDate;
  if (!firstScoredDate || firstScoredDate > week.lastDate) return null;
  const weekTrails = await Promise.all(
    trailRows.flatMap(({ trail }) => (trail ? [addTrailDays(db, trail)] : [])),
  );

  const viewerWeek = members.find((member) => member.userId === viewer.id);
  const wasMember = viewerWeek !== undefined && joinedDate <= week.lastDate;
  return {
    weekStart,
    hasEarlierWeek: firstScoredDate < weekStart,
    isProvisional: isRecapProvisional(weekStart, clock.now()),
    steps: sumBy(groupDays, (day) => (day.date >= weekStart ? day.steps : 0)),
    previousSteps: sumBy(groupDays, (day) => (day.date < weekStart ? day.steps : 0)),
    awards: findWeekAwards([...members.map(calculateWeekScores), ...erasedCandidates]),
    trails: listTrailMovements(weekTrails, weekStart),
    viewer: wasMember ? summarizeViewerWeek(viewerWeek, groupDays, weekStart) : null,
  };
}
