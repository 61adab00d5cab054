import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** The format of `Date.toISOString`, in which comparing strings compares instants. */
export function formatInstant(instant: SQLWrapper): SQL<string> {
  return sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
