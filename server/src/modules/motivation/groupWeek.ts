import { addDays, getWeekEnd, type IsoDate } from '@wayfellow/core/dates';
import type { WeekCandidate } from '@wayfellow/core/motivation/recap';
import type { DaySteps, TrailActivity } from '@wayfellow/core/motivation/trailProgress';
import {
  and,
  between,
  eq,
  gte,
  isNull,
  lte,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { aggregateArray, selectObject } from '../../db/batchedQuery';
import { isActiveMembership, isCountedScore } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { dayScores, memberships, trails } from '../../db/schema';
import { createNotFoundError } from '../../lib/apiError';
import { selectErasedCandidates } from './erasedAwards';
import { firstScoredDateSql, selectTrailSteps } from './trailActivity';

/** What a recap needs besides the members' weeks. */
interface GroupWeek {
  /** Both include former members', so that a past total does not fall when someone leaves. */
  steps: number;
  previousSteps: number;
  /** Of this week and the previous one. */
  viewerDays: DaySteps[];
  firstScoredDate: IsoDate | null;
  erasedCandidates: WeekCandidate[];
  trails: TrailActivity[];
}

const groupId = sql.placeholder('groupId');
const previousStart = sql.placeholder('previousStart');
const previousEnd = sql.placeholder('previousEnd');
const weekStart = sql.placeholder('weekStart');
const weekEnd = sql.placeholder('weekEnd');

function selectGroupSteps(db: Executor, firstDate: SQLWrapper, lastDate: SQLWrapper): SQL<number> {
  const steps = db
    .select({ steps: sql`coalesce(sum(${dayScores.steps}), 0)::int` })
    .from(dayScores)
    .where(and(eq(dayScores.groupId, groupId), between(dayScores.date, firstDate, lastDate)));
  return sql`${steps}`;
}

/** A trail's `days` are two totals: up to the previous week's end, and of the week itself. */
function selectWeekTrails(db: Executor): SQL<TrailActivity[]> {
  const { trailKey, startDate, erasedSteps, erasedUpToDate } = trails;
  const selectTotal = (firstDate: SQLWrapper, lastDate: SQLWrapper): SQL<DaySteps> =>
    selectObject({
      date: sql<IsoDate>`${lastDate}::date`,
      steps: selectTrailSteps(db, firstDate, lastDate),
    });
  const days = sql<DaySteps[]>`json_build_array(
    ${selectTotal(startDate, previousEnd)}, ${selectTotal(weekStart, weekEnd)})`;
  const trail = selectObject({ trailKey, startDate, erasedSteps, erasedUpToDate, days });
  const weekTrails = db
    .select({ trails: aggregateArray(trail, [startDate]) })
    .from(trails)
    .where(
      and(
        eq(trails.groupId, groupId),
        lte(startDate, weekEnd),
        or(isNull(trails.endDate), gte(trails.endDate, weekStart)),
      ),
    );
  return sql`${weekTrails}`;
}

const getGroupWeekQuery = definePreparedQuery((db) => {
  const { date, steps } = dayScores;
  const viewerDays = db
    .select({ days: aggregateArray(selectObject({ date, steps }), [date]) })
    .from(dayScores)
    .where(and(isCountedScore, between(date, previousStart, weekEnd)));
  return db
    .select({
      steps: selectGroupSteps(db, weekStart, weekEnd),
      previousSteps: selectGroupSteps(db, previousStart, previousEnd),
      viewerDays: sql<DaySteps[]>`${viewerDays}`,
      firstScoredDate: firstScoredDateSql,
      erasedCandidates: selectErasedCandidates(db, groupId, weekStart),
      trails: selectWeekTrails(db),
    })
    .from(memberships)
    .where(isActiveMembership({ groupId, userId: sql.placeholder('viewerId') }))
    .prepare('get_group_week');
});

export async function getGroupWeek(
  db: Executor,
  request: { groupId: string; viewerId: string; weekStart: IsoDate },
): Promise<GroupWeek> {
  const [groupWeek] = await getGroupWeekQuery(db).execute({
    ...request,
    weekEnd: getWeekEnd(request.weekStart),
    previousStart: addDays(request.weekStart, -7),
    previousEnd: addDays(request.weekStart, -1),
  });
  if (!groupWeek) throw createNotFoundError();
  return groupWeek;
}
