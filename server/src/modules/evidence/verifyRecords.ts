import { getWeekEnd, type IsoDate } from '@wayfellow/core/dates';
import { listObsoleteRecords } from '@wayfellow/core/evidence/currentSamples';
import { findRejectReason, SUBMISSION_GRACE_MS } from '@wayfellow/core/evidence/verification';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { activityEvidence, memberships } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { getDayEnd, getDayWindow, type MemberCalendar } from '../../lib/memberCalendar';
import { getCalendar } from '../accounts';
import { findFirstCoveredDate } from './openDays';
import { isVerified, listEvidenceRecords } from './records';

interface EvidenceOwner {
  userId: string;
  calendar: MemberCalendar;
  firstCoveredDate: IsoDate | null;
}

const isPending = eq(activityEvidence.verdict, 'pending');

/** Verifies one day's pending records in order of arrival, and returns their ids. */
async function verifyDay(
  db: Executor,
  { userId, calendar, firstCoveredDate }: EvidenceOwner,
  date: IsoDate,
): Promise<string[]> {
  const records = await listEvidenceRecords(db, { userId, firstDate: date, lastDate: date });
  const pendingRecords = records.filter((record) => record.verdict === 'pending');
  const verifiedRecords = records.filter(isVerified);
  const day = getDayWindow(calendar, date);
  const weekEnd = getDayEnd(calendar, getWeekEnd(date));
  const isCoveredByChallenge = firstCoveredDate !== null && date >= firstCoveredDate;

  for (const record of pendingRecords) {
    const rejectReason = findRejectReason(record, {
      day,
      weekEnd,
      isCoveredByChallenge,
      verifiedRecords,
    });
    const verdict = rejectReason ? 'rejected' : 'verified';
    await db
      .update(activityEvidence)
      .set({ verdict, rejectReason })
      .where(eq(activityEvidence.id, record.id));
    if (!rejectReason) verifiedRecords.push(record);
  }

  const obsoleteIds = listObsoleteRecords(verifiedRecords, day.end + SUBMISSION_GRACE_MS).map(
    ({ id }) => id,
  );
  if (obsoleteIds.length > 0) {
    await db
      .update(activityEvidence)
      .set({ samples: [] })
      .where(inArray(activityEvidence.id, obsoleteIds));
  }
  return pendingRecords.map(({ id }) => id);
}

/** Stores a verdict for each of the locked user's pending records. Returns the dates they cover. */
export async function verifyPendingRecords(
  { db, publish }: Transaction,
  userId: string,
): Promise<IsoDate[]> {
  const pendingDays = await db
    .selectDistinct({ date: activityEvidence.date })
    .from(activityEvidence)
    .where(and(eq(activityEvidence.userId, userId), isPending));
  if (pendingDays.length === 0) return [];

  const owner = {
    userId,
    calendar: await getCalendar(db, userId),
    firstCoveredDate: await findFirstCoveredDate(db, userId),
  };
  for (const { date } of pendingDays) {
    for (const evidenceId of await verifyDay(db, owner, date))
      publish('verdict.ready', { userId, evidenceId });
  }
  return pendingDays.map(({ date }) => date);
}

export async function listUserIdsWithPendingRecords(db: Executor): Promise<string[]> {
  const rows = await db
    .selectDistinct({ userId: activityEvidence.userId })
    .from(activityEvidence)
    .where(isPending);
  return rows.map(({ userId }) => userId);
}

/** Whether a current member of the group awaits a verdict for a date up to `lastDate`. */
export async function hasPendingRecords(
  db: Executor,
  groupId: string,
  lastDate: IsoDate,
): Promise<boolean> {
  const records = await db
    .select({ id: activityEvidence.id })
    .from(activityEvidence)
    .innerJoin(memberships, isActiveMembership({ groupId, userId: activityEvidence.userId }))
    .where(and(isPending, lte(activityEvidence.date, lastDate)))
    .limit(1);
  return records.length > 0;
}
