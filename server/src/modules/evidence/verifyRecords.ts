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
import { isVerified, listEvidenceRecords, type EvidenceRecord } from './records';
import { findFirstCoveredDate } from './syncState';

interface EvidenceOwner {
  userId: string;
  calendar: MemberCalendar;
  firstCoveredDate: IsoDate | null;
}

const isPending = eq(activityEvidence.verdict, 'pending');

export async function getEvidenceOwner(
  db: Executor,
  userId: string,
  now: number,
): Promise<EvidenceOwner> {
  return {
    userId,
    calendar: await getCalendar(db, userId),
    firstCoveredDate: await findFirstCoveredDate(db, userId, now),
  };
}

/** `verifiedRecords` are the owner's other records of that day. */
export function verifyRecord(
  { calendar, firstCoveredDate }: EvidenceOwner,
  record: Pick<EvidenceRecord, 'source' | 'date' | 'samples' | 'span' | 'submittedAt'>,
  verifiedRecords: readonly EvidenceRecord[],
): Pick<EvidenceRecord, 'verdict' | 'rejectReason'> {
  const rejectReason = findRejectReason(record, {
    day: getDayWindow(calendar, record.date),
    weekEnd: getDayEnd(calendar, getWeekEnd(record.date)),
    isCoveredByChallenge: firstCoveredDate !== null && record.date >= firstCoveredDate,
    verifiedRecords,
  });
  return { verdict: rejectReason ? 'rejected' : 'verified', rejectReason };
}

export async function clearObsoleteSamples(
  db: Executor,
  dayEnd: number,
  verifiedRecords: readonly EvidenceRecord[],
): Promise<void> {
  const obsoleteIds = listObsoleteRecords(verifiedRecords, dayEnd + SUBMISSION_GRACE_MS).map(
    ({ id }) => id,
  );
  if (obsoleteIds.length === 0) return;
  await db
    .update(activityEvidence)
    .set({ samples: [] })
    .where(inArray(activityEvidence.id, obsoleteIds));
}

/** Verifies one day's pending records in order of arrival, and returns them with their verdicts. */
async function verifyDay(
  db: Executor,
  owner: EvidenceOwner,
  date: IsoDate,
): Promise<EvidenceRecord[]> {
  const records = await listEvidenceRecords(db, {
    userId: owner.userId,
    firstDate: date,
    lastDate: date,
  });
  const verifiedRecords = records.filter(isVerified);
  const results: EvidenceRecord[] = [];
  for (const record of records.filter(({ verdict }) => verdict === 'pending')) {
    const result = verifyRecord(owner, record, verifiedRecords);
    await db.update(activityEvidence).set(result).where(eq(activityEvidence.id, record.id));
    if (!result.rejectReason) verifiedRecords.push(record);
    results.push({ ...record, ...result });
  }
  await clearObsoleteSamples(db, getDayEnd(owner.calendar, date), verifiedRecords);
  return results;
}

/** Stores a verdict for each of the locked user's pending records, and returns those records. */
export async function verifyPendingRecords(
  { db, now, publish }: Transaction,
  userId: string,
): Promise<EvidenceRecord[]> {
  const pendingDays = await db
    .selectDistinct({ date: activityEvidence.date })
    .from(activityEvidence)
    .where(and(eq(activityEvidence.userId, userId), isPending));
  if (pendingDays.length === 0) return [];

  const owner = await getEvidenceOwner(db, userId, now);
  const records: EvidenceRecord[] = [];
  for (const { date } of pendingDays) records.push(...(await verifyDay(db, owner, date)));
  for (const { id } of records) publish('verdict.ready', { userId, evidenceId: id });
  return records;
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
