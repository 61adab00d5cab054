import type { IsoDate } from '@wayfellow/core/dates';
import { METRES_PER_STEP } from '@wayfellow/core/evidence/sample';
import { getTrailLengthM } from '@wayfellow/core/motivation/trailCatalog';
import { MAX_TRAIL_STEPS_PER_DAY, type DaySteps } from '@wayfellow/core/motivation/trailProgress';
import { and, between, eq, gte, sql } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { dayScores, type trails } from '../../db/schema';

type TrailRow = typeof trails.$inferSelect;

/** An aggregate over `dayScores`: the steps that move a trail. */
export const trailStepsSql = sql<number>`coalesce(
  sum(least(${dayScores.steps}, ${MAX_TRAIL_STEPS_PER_DAY})), 0)::int`;

/** Matches a group's `dayScores` by the placeholders `groupId`, `firstDate` and `lastDate`. */
export const isInGroupDateRange = and(
  eq(dayScores.groupId, sql.placeholder('groupId')),
  between(dayScores.date, sql.placeholder('firstDate'), sql.placeholder('lastDate')),
);

const getDayStepsQuery = definePreparedQuery((db) => {
  const runningTotals = db
    .select({
      date: dayScores.date,
      steps: sql<number>`sum(${trailStepsSql}) over (order by ${dayScores.date})`.as('steps'),
    })
    .from(dayScores)
    .where(isInGroupDateRange)
    .groupBy(dayScores.date)
    .as('running_totals');
  // The limit ends the index scan, so a trail that finished years ago reads no later rows.
  const finishDate = db
    .select({ date: sql`greatest(${runningTotals.date}, ${sql.placeholder('erasedUpToDate')})` })
    .from(runningTotals)
    .where(gte(runningTotals.steps, sql.placeholder('trailSteps')))
    .orderBy(runningTotals.date)
    .limit(1);
  return db
    .select({ date: dayScores.date, steps: trailStepsSql })
    .from(dayScores)
    .where(and(isInGroupDateRange, sql`${dayScores.date} <= coalesce(${finishDate}, 'infinity')`))
    .groupBy(dayScores.date)
    .orderBy(dayScores.date)
    .prepare('list_trail_days');
});

/** Adds the group's capped steps on each date until the trail is covered, former members' included. */
export async function addTrailDays(
  db: Executor,
  trail: TrailRow,
): Promise<TrailRow & { days: DaySteps[] }> {
  const { groupId, trailKey, startDate, endDate, erasedUpToDate } = trail;
  const days = await getDayStepsQuery(db).execute({
    groupId,
    firstDate: startDate,
    lastDate: endDate ?? 'infinity',
    erasedUpToDate,
    trailSteps: Math.ceil(getTrailLengthM(trailKey) / METRES_PER_STEP),
  });
  return { ...trail, days };
}

/** For a query with a `groupId` placeholder: the group's first date with a score row. */
export const firstScoredDateSql = sql<IsoDate | null>`(select min(${dayScores.date})::text
  from ${dayScores} where ${eq(dayScores.groupId, sql.placeholder('groupId'))})`;
