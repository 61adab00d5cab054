import { sql } from 'drizzle-orm';
import { streaks } from './tables';

/** For a query that left-joins `streaks` and has a `now` placeholder holding a Date. */
export const currentStreakSql = sql<number>`case when ${streaks.expiresAt} > ${sql.placeholder('now')}
  then ${streaks.current} else 0 end`;
