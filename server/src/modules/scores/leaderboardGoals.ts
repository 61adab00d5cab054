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
import { awayDays, memberships, stepGoals } from '../../db/schema';

/** Matches the goals of a `memberships` row's user that apply on one of the dates. */
function isGoalInRange(firstDate: SQLWrapper, lastDate: SQLWrapper): SQL | undefined {
  return and(
    eq(stepGoals.userId, memberships.userId),
    lte(stepGoals.firstDate, lastDate),
    or(isNull(stepGoals.lastDate), gte(stepGoals.lastDate, firstDate)),
  );
}

/**
 * For a `memberships` row: the days in the range, from `joinedDate` on, that had a goal and were
 * not away. It cannot be read from score rows, because a day without steps has none.
 */
export function countGoalDays(firstDate: SQLWrapper, lastDate: SQLWrapper): SQL<number | null> {
  const firstCountedDate = sql`greatest(${firstDate}, ${memberships.joinedDate})`;
  const firstGoalDate = sql`greatest(${firstCountedDate}, ${stepGoals.firstDate})`;
  const lastGoalDate = sql`least(${lastDate}, ${stepGoals.lastDate})`;
  const awayDayCount = sql`(select count(*)::int from ${awayDays} where ${and(
    eq(awayDays.userId, stepGoals.userId),
    between(awayDays.date, firstGoalDate, lastGoalDate),
  )})`;
  return sql`(select sum(greatest(0, ${lastGoalDate} - ${firstGoalDate} + 1) - ${awayDayCount})
    from ${stepGoals} where ${isGoalInRange(firstCountedDate, lastDate)})`;
}
