import { groupBy } from '@wayfellow/core/collections';
import type { SyncState, SyncStateQuery } from '@wayfellow/core/contracts/evidence';
import {
  addDays,
  DAY_MS,
  getLaterDate,
  getWeekStart,
  listDates,
  toIsoInstant,
  type IsoDate,
} from '@wayfellow/core/dates';
import { getEarliestOpenDate } from '@wayfellow/core/evidence/compactDay';
import { ACTIVITY_HISTORY_MS } from '@wayfellow/core/evidence/sourceActivity';
import { describeStoredDay, listStoredSources } from '@wayfellow/core/evidence/storedCopy';
import { SUBMISSION_GRACE_MS } from '@wayfellow/core/evidence/verification';
import { and, eq, gte, isNull, lt, min, or, sql } from 'drizzle-orm';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { activityEvidence, memberships, stepGoals } from '../../db/schema';
import { getDayWindow, getMemberDate } from '../../lib/memberCalendar';
import { listEvidenceRecords } from './records';
import { findHealthSyncTime } from './syncTimes';

const getFirstCoveredDateQuery = definePreparedQuery((db) => {
  const userId = sql.placeholder('userId');
  const firstGoalDate = db
    .select({ date: min(stepGoals.firstDate) })
    .from(stepGoals)
    .where(
      and(
        eq(stepGoals.userId, userId),
        or(isNull(stepGoals.lastDate), gte(stepGoals.lastDate, sql.placeholder('firstOpenDate'))),
      ),
    );
  return db
    .select({ date: sql<IsoDate | null>`least(${min(memberships.joinedDate)}, ${firstGoalDate})` })
    .from(memberships)
    .where(isActiveMembership({ userId }))
    .prepare('get_first_covered_date');
});

/**
 * The first date that one of the member's groups or their own goal covers; null with neither. A
 * removed goal counts until its last week has closed.
 */
export async function findFirstCoveredDate(
  db: Executor,
  userId: string,
  now: number,
): Promise<IsoDate | null> {
  const firstOpenDate = getEarliestOpenDate(now);
  const [row] = await getFirstCoveredDateQuery(db).execute({ userId, firstOpenDate });
  return row?.date ?? null;
}

const getSourceStepsQuery = definePreparedQuery((db) =>
  db
    .select({
      date: activityEvidence.date,
      deviceSource: activityEvidence.deviceSource,
      steps: sql`sum(${activityEvidence.steps})`.mapWith(Number),
    })
    .from(activityEvidence)
    .where(
      and(
        eq(activityEvidence.userId, sql.placeholder('userId')),
        gte(activityEvidence.date, sql.placeholder('firstDate')),
        lt(activityEvidence.date, sql.placeholder('endDate')),
        eq(activityEvidence.source, 'health_store'),
        // A verified record without samples has been replaced.
        sql`(${activityEvidence.verdict} <> 'verified' or ${activityEvidence.samples} <> '[]')`,
      ),
    )
    .groupBy(activityEvidence.date, activityEvidence.deviceSource)
    .prepare('list_source_steps'),
);

function listDayWindows(
  calendar: Viewer['calendar'],
  firstDate: IsoDate,
  lastDate: IsoDate,
): { date: IsoDate; start: string; end: string }[] {
  return listDates(firstDate, lastDate)
    .map((date) => getDayWindow(calendar, date))
    .filter(({ start, end }) => end > start)
    .map(({ date, start, end }) => ({ date, start: toIsoInstant(start), end: toIsoInstant(end) }));
}

/** How far back a phone that has not synced sends late days. Health Connect reads 30 by default. */
const MAX_CLOSED_DAY_AGE = 28;

export async function getSyncState(
  { db, clock }: ServerContext,
  { id: userId, calendar, today }: Viewer,
  { installationId, knownChecksums }: SyncStateQuery,
): Promise<SyncState> {
  const now = clock.now();
  const [firstCoveredDate, healthSyncedAt = 0] = await Promise.all([
    findFirstCoveredDate(db, userId, now),
    findHealthSyncTime(db, userId),
  ]);
  if (!firstCoveredDate) return { now: toIsoInstant(now), days: [], closedDays: [] };

  const firstOpenDate = getLaterDate(
    firstCoveredDate,
    getWeekStart(getMemberDate(calendar, now - SUBMISSION_GRACE_MS)),
  );
  // A tracker can add to a closed day of the health store after the phone has synced that day.
  const historyStart = Math.min(
    now - ACTIVITY_HISTORY_MS,
    Math.max(healthSyncedAt, now - MAX_CLOSED_DAY_AGE * DAY_MS),
  );
  const firstDate = getLaterDate(firstCoveredDate, getMemberDate(calendar, historyStart));
  const [records, sourceSteps] = await Promise.all([
    listEvidenceRecords(db, { userId, firstDate: firstOpenDate, lastDate: today }),
    getSourceStepsQuery(db).execute({ userId, firstDate, endDate: firstOpenDate }),
  ]);
  const recordsByDate = groupBy(records, (record) => record.date);
  return {
    now: toIsoInstant(now),
    days: listDayWindows(calendar, firstOpenDate, today).map((day) => {
      const sources = listStoredSources(recordsByDate.get(day.date) ?? [], installationId);
      return { ...day, ...describeStoredDay(sources, knownChecksums) };
    }),
    closedDays: listDayWindows(calendar, firstDate, addDays(firstOpenDate, -1)).map((day) => ({
      ...day,
      sources: sourceSteps.filter(({ date }) => date === day.date),
    })),
  };
}
