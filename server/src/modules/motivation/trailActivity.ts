import type { IsoDate } from '@wayfellow/core/dates';
import { METRES_PER_STEP } from '@wayfellow/core/evidence/sample';
import {
  getTrailLengthM,
  TRAIL_KEYS,
  type TrailKey,
} from '@wayfellow/core/motivation/trailCatalog';
import { MAX_TRAIL_STEPS_PER_DAY, type DaySteps } from '@wayfellow/core/motivation/trailProgress';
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
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { dayScores, trails } from '../../db/schema';

type TrailRow = typeof trails.$inferSelect;

/** An aggregate over `dayScores`: the steps that move a trail. */
export const trailStepsSql = sql<number>`coalesce(
  sum(least(${dayScores.steps}, ${MAX_TRAIL_STEPS_PER_DAY})), 0)::int`;

/** Matches a group's `dayScores` by the placeholders `groupId`, `firstDate` and `lastDate`. */
export const isInGroupDateRange = and(
  eq(dayScores.groupId, sql.placeholder('groupId')),
  between(dayScores.date, sql.placeholder('firstDate'), sql.placeholder('lastDate')),
);

function countStepsToCover(trailKey: TrailKey): number {
  return Math.ceil(getTrailLengthM(trailKey) / METRES_PER_STEP);
}

/**
 * Selects from the running totals of the rows that `isInRange` matches: the first total that reaches
 * `trailSteps`, else the last. Null without rows.
 */
function selectLastTotal(
  db: Executor,
  field: 'date' | 'steps',
  isInRange: SQL | undefined,
  trailSteps: SQLWrapper,
): SQL {
  const { date } = dayScores;
  const totals = db
    .select({
      date,
      steps: sql`sum(${trailStepsSql}) over (order by ${date})`.as('steps'),
      nextDate: sql`lead(${date}) over (order by ${date})`.as('next_date'),
    })
    .from(dayScores)
    .where(isInRange)
    .groupBy(date)
    .as('running_totals');
  // The limit ends the index scan, so a trail that finished years ago reads no later rows.
  const lastTotal = db
    .select({ value: totals[field] })
    .from(totals)
    .where(or(gte(totals.steps, trailSteps), isNull(totals.nextDate)))
    .orderBy(totals.date)
    .limit(1);
  return sql`${lastTotal}`.inlineParams();
}

/** For a `trails` row: its capped steps on these dates, summed only until they cover the whole trail. */
export function selectTrailSteps(
  db: Executor,
  firstDate: SQLWrapper,
  lastDate: SQLWrapper,
): SQL<number> {
  const isInRange = and(
    eq(dayScores.groupId, trails.groupId),
    gte(dayScores.date, sql`greatest(${firstDate}, ${trails.startDate})`),
    lte(dayScores.date, sql`least(${lastDate}, ${trails.endDate})`),
  );
  const cases = TRAIL_KEYS.map((key) => sql`when ${key} then ${countStepsToCover(key)}`);
  const trailSteps = sql`case ${trails.trailKey} ${sql.join(cases, sql` `)} end`;
  return sql`coalesce(${selectLastTotal(db, 'steps', isInRange, trailSteps)}, 0)`;
}

const getDayStepsQuery = definePreparedQuery((db) => {
  const lastDate = selectLastTotal(db, 'date', isInGroupDateRange, sql.placeholder('trailSteps'));
  return db
    .select({ date: dayScores.date, steps: trailStepsSql })
    .from(dayScores)
    .where(
      and(
        isInGroupDateRange,
        lte(dayScores.date, sql`greatest(${lastDate}, ${sql.placeholder('erasedUpToDate')})`),
      ),
    )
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
    trailSteps: countStepsToCover(trailKey),
  });
  return { ...trail, days };
}

/** For a query with a `groupId` placeholder: the group's first date with a score row. */
export const firstScoredDateSql = sql<IsoDate | null>`(select min(${dayScores.date})::text
  from ${dayScores} where ${eq(dayScores.groupId, sql.placeholder('groupId'))})`;
