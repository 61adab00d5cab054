import { MAX_TRAIL_STEPS_PER_DAY, type DaySteps } from '@wayfellow/core/motivation/trailProgress';
import { sql } from 'drizzle-orm';
import { dayScores } from '../scores/tables';
import { trails } from './tables';

/** An aggregate over `dayScores`: the steps that move a trail. */
export const trailStepsSql = sql<number>`coalesce(
  sum(least(${dayScores.steps}, ${MAX_TRAIL_STEPS_PER_DAY})), 0)::int`;

/** Matches the `dayScores` rows that belong to a `trails` row. */
export const isOnTrailSql = sql`${dayScores.groupId} = ${trails.groupId}
  and ${dayScores.date} between ${trails.startDate} and coalesce(${trails.endDate}, 'infinity')`;

/** For a query with a `groupId` placeholder: the group's first date with a score row. */
export const firstScoredDateSql = sql<string | null>`(select min(${dayScores.date})::text
  from ${dayScores} where ${dayScores.groupId} = ${sql.placeholder('groupId')})`;

/** Selects a `TrailActivity` from `trails`. */
export const trailActivityColumns = {
  trailKey: trails.trailKey,
  startDate: trails.startDate,
  erasedSteps: trails.erasedSteps,
  erasedUpToDate: trails.erasedUpToDate,
  days: sql<DaySteps[]>`(select coalesce(json_agg(totals order by totals.date), '[]') from (
    select ${dayScores.date} as date, ${trailStepsSql} as steps
    from ${dayScores} where ${isOnTrailSql} group by 1) totals)`,
};
