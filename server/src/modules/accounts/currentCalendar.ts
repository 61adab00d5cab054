import { sql } from 'drizzle-orm';
import { users } from '../../db/schema';
import type { MemberCalendar } from '../../lib/memberCalendar';

/** A member's date is one of three around the UTC date, and each date has at most one change. */
const CHANGE_COUNT = 3;

const lastChanges = sql`jsonb_path_query_array(${users.calendar}, ${`$.changes[last - ${CHANGE_COUNT - 1} to last]`})`;

/** A `users` row's calendar without its earlier zone changes. It gives only the member's current date. */
export const currentCalendarSql = sql<MemberCalendar>`case
  when jsonb_array_length(${users.calendar} -> 'changes') <= ${CHANGE_COUNT} then ${users.calendar}
  else jsonb_set(${users.calendar}, '{changes}', ${lastChanges}) end`.inlineParams();
