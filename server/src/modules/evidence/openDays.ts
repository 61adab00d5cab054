import type { OpenDay } from '@wayfellow/core/contracts/evidence';
import {
  getLaterDate,
  getWeekStart,
  listDates,
  toIsoInstant,
  type IsoDate,
} from '@wayfellow/core/dates';
import { SUBMISSION_GRACE_MS } from '@wayfellow/core/evidence/verification';
import { min, sql } from 'drizzle-orm';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { memberships } from '../../db/schema';
import { getDayWindow, getMemberDate } from '../../lib/memberCalendar';

const getFirstCoveredDateQuery = definePreparedQuery((db) =>
  db
    .select({ date: min(memberships.joinedDate) })
    .from(memberships)
    .where(isActiveMembership({ userId: sql.placeholder('userId') }))
    .prepare('get_first_covered_date'),
);

/** The first date that one of the member's groups covers; null without a group. */
export async function findFirstCoveredDate(db: Executor, userId: string): Promise<IsoDate | null> {
  const [row] = await getFirstCoveredDateQuery(db).execute({ userId });
  return row?.date ?? null;
}

export async function listOpenDays(
  { db, clock }: ServerContext,
  viewer: Viewer,
): Promise<OpenDay[]> {
  const firstCoveredDate = await findFirstCoveredDate(db, viewer.id);
  if (!firstCoveredDate) return [];
  const firstOpenDate = getWeekStart(
    getMemberDate(viewer.calendar, clock.now() - SUBMISSION_GRACE_MS),
  );
  return listDates(getLaterDate(firstCoveredDate, firstOpenDate), viewer.today)
    .map((date) => getDayWindow(viewer.calendar, date))
    .filter(({ start, end }) => end > start)
    .map(({ date, start, end }) => ({ date, start: toIsoInstant(start), end: toIsoInstant(end) }));
}
