import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { streaks } from '../../db/schema';

/** For a query that left-joins `streaks`. */
export function selectCurrentStreak(now: SQLWrapper): SQL<number> {
  return sql`case when ${streaks.expiresAt} > ${now} then ${streaks.current} else 0 end`;
}
