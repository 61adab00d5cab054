import { groupBy } from '@wayfellow/core/collections';
import type { SyncState } from '@wayfellow/core/contracts/evidence';
import {
  addDays,
  DAY_MS,
  getLaterDate,
  getWeekStart,
  listDates,
  toIsoInstant,
  type IsoDate,
} from '@wayfellow/core/dates';
import { ACTIVITY_HISTORY_MS } from '@wayfellow/core/evidence/sourceActivity';
import { calculateChecksum, listStoredSources } from '@wayfellow/core/evidence/storedCopy';
import { SUBMISSION_GRACE_MS } from '@wayfellow/core/evidence/verification';
import { and, eq, gte, lt, min, sql } from 'drizzle-orm';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { activityEvidence, memberships } from '../../db/schema';
import { getDayWindow, getMemberDate } from '../../lib/memberCalendar';
import { listEvidenceRecords } from './records';
import { findHealthSyncTime } from './syncTimes';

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

const getHealthDatesQuery = definePreparedQuery((db) =>
  db
    .selectDistinct({ date: activityEvidence.date })
    .from(activityEvidence)
    .where(
      and(
        eq(activityEvidence.userId, sql.placeholder('userId')),
        gte(activityEvidence.date, sql.placeholder('firstDate')),
        lt(activityEvidence.date, sql.placeholder('endDate')),
        eq(activityEvidence.source, 'health_store'),
      ),
    )
    .prepare('list_health_dates'),
);

/** The dates from `firstDate` to before `endDate` that have no health record. */
async function listEmptyDates(
  db: Executor,
  range: { userId: string; firstDate: IsoDate; endDate: IsoDate },
): Promise<IsoDate[]> {
  const rows = await getHealthDatesQuery(db).execute(range);
  return listDates(range.firstDate, addDays(range.endDate, -1)).filter(
    (date) => !rows.some((row) => row.date === date),
  );
}

/** How far back a phone that has not synced sends late days. Health Connect reads 30 by default. */
const MAX_CLOSED_DAY_AGE = 28;

export async function getSyncState(
  { db, clock }: ServerContext,
  { id: userId, calendar, today }: Viewer,
): Promise<SyncState> {
  const now = clock.now();
  const [firstCoveredDate, healthSyncedAt = 0] = await Promise.all([
    findFirstCoveredDate(db, userId),
    findHealthSyncTime(db, userId),
  ]);
  if (!firstCoveredDate) return { now: toIsoInstant(now), days: [], closedDays: [] };

  const firstOpenDate = getWeekStart(getMemberDate(calendar, now - SUBMISSION_GRACE_MS));
  const firstUnsyncedDate = getMemberDate(
    calendar,
    Math.max(healthSyncedAt, now - MAX_CLOSED_DAY_AGE * DAY_MS),
  );
  const firstDate = getLaterDate(
    firstCoveredDate,
    firstUnsyncedDate < firstOpenDate ? firstUnsyncedDate : firstOpenDate,
  );
  // A tracker can fill a closed day of the health store after the phone has synced that day as empty.
  const firstBackfillDate = getLaterDate(
    firstCoveredDate,
    getMemberDate(calendar, now - ACTIVITY_HISTORY_MS),
  );
  const [records, emptyDates] = await Promise.all([
    listEvidenceRecords(db, { userId, firstDate, lastDate: today }),
    listEmptyDates(db, { userId, firstDate: firstBackfillDate, endDate: firstDate }),
  ]);
  const recordsByDate = groupBy(records, (record) => record.date);

  const days = [...emptyDates, ...listDates(firstDate, today)]
    .map((date) => getDayWindow(calendar, date))
    .filter(({ start, end }) => end > start)
    .map(({ date, start, end }) => ({
      date,
      start: toIsoInstant(start),
      end: toIsoInstant(end),
      checksum: calculateChecksum(listStoredSources(recordsByDate.get(date) ?? [], undefined)),
    }));
  return {
    now: toIsoInstant(now),
    days: days.filter(({ date }) => date >= firstOpenDate),
    closedDays: days.filter(({ date }) => date < firstOpenDate),
  };
}
