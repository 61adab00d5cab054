import type { IsoDate } from '@wayfellow/core/dates';
import type { MemberWeek } from '@wayfellow/core/motivation/improvement';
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
import { isActiveMembership, isCountedScore } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { aggregateArray, defineJsonQuery, selectObject, type KeyReader } from '../../db/jsonQuery';
import { dayScores, memberships, trails } from '../../db/schema';
import { selectErasedCandidates } from './erasedAwards';
import { selectMemberWeeks } from './memberWeeks';
import { firstScoredDateSql, selectTrailSteps } from './trailActivity';

/** All that a recap is calculated from. */
interface GroupWeek {
  members: MemberWeek[];
  /** Both include former members', so that a past total does not fall when someone leaves. */
  steps: number;
  previousSteps: number;
  /** Of this week and the previous one. */
  viewerDays: DaySteps[];
  firstScoredDate: IsoDate | null;
  erasedCandidates: WeekCandidate[];
  trails: TrailActivity[];
}

function selectGroupSteps(db: Executor, groupId: SQL, weekStart: SQL): SQL<number> {
  const steps = db
    .select({ steps: sql`coalesce(sum(${dayScores.steps}), 0)` })
    .from(dayScores)
    .where(
      and(
        eq(dayScores.groupId, groupId),
        between(dayScores.date, weekStart, sql`${weekStart} + 6`),
      ),
    );
  return sql`${steps}`;
}

/** A trail's `days` are two totals: up to the previous week's end, and of the week itself. */
function selectWeekTrails(db: Executor, groupId: SQL, weekStart: SQL): SQL<TrailActivity[]> {
  const { trailKey, startDate, erasedSteps, erasedUpToDate } = trails;
  const weekEnd = sql<IsoDate>`${weekStart} + 6`;
  const selectTotal = (firstDate: SQLWrapper, lastDate: SQL<IsoDate>): SQL<DaySteps> =>
    selectObject({ date: lastDate, steps: selectTrailSteps(db, firstDate, lastDate) });
  const days = sql<DaySteps[]>`json_build_array(
    ${selectTotal(startDate, sql`${weekStart} - 1`)}, ${selectTotal(weekStart, weekEnd)})`;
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

export const getGroupWeek = defineJsonQuery(
  'get_group_week',
  (
    db,
    readKey: KeyReader<{ groupId: string; viewerId: string; weekStart: IsoDate }>,
  ): SQL<GroupWeek> => {
    const groupId = readKey('groupId', 'uuid');
    const weekStart = readKey('weekStart', 'date');
    const previousStart = sql`${weekStart} - 7`;
    const lastDate = sql`${weekStart} + 6`;
    const { date, steps } = dayScores;
    const viewerDays = db
      .select({ days: aggregateArray(selectObject({ date, steps }), [date]) })
      .from(memberships)
      .innerJoin(dayScores, and(isCountedScore, between(date, previousStart, lastDate)))
      .where(isActiveMembership({ groupId, userId: readKey('viewerId', 'uuid') }));
    return selectObject({
      members: selectMemberWeeks(
        db,
        { groupId, weekStart, lastDate },
        { includesFormerMembers: true },
      ),
      steps: selectGroupSteps(db, groupId, weekStart),
      previousSteps: selectGroupSteps(db, groupId, previousStart),
      viewerDays: sql<DaySteps[]>`${viewerDays}`,
      firstScoredDate: firstScoredDateSql,
      erasedCandidates: selectErasedCandidates(db, groupId, weekStart),
      trails: selectWeekTrails(db, groupId, weekStart),
    });
  },
);
