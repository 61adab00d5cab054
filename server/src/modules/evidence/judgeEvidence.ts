import { getWeekEnd, getWeekStart, type IsoDate } from '@wayfellow/core/dates';
import { listObsoleteRecords } from '@wayfellow/core/evidence/currentSamples';
import { findRejectReason, SUBMISSION_GRACE_MS } from '@wayfellow/core/evidence/verification';
import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction, type Executor } from '../../database';
import { getDayEnd, getDayWindow, type MemberCalendar } from '../../lib/memberCalendar';
import { lockMember } from '../accounts/lockMember';
import { rescoreMemberWeek } from '../scores/rescore';
import { findFirstCoveredDate } from './openDays';
import { isVerified, listEvidenceRecords } from './records';
import { activityEvidence } from './tables';

interface JudgedMember {
  userId: string;
  calendar: MemberCalendar;
  firstCoveredDate: IsoDate | null;
}

const isPending = eq(activityEvidence.verdict, 'pending');

/** Judges one day's pending records in order of arrival, and returns their ids. */
async function judgeDay(
  tx: Executor,
  { userId, calendar, firstCoveredDate }: JudgedMember,
  date: IsoDate,
): Promise<string[]> {
  const records = await listEvidenceRecords(tx, { userId, firstDate: date, lastDate: date });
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
    await tx
      .update(activityEvidence)
      .set({ verdict, rejectReason })
      .where(eq(activityEvidence.id, record.id));
    if (!rejectReason) verifiedRecords.push(record);
  }

  const obsoleteIds = listObsoleteRecords(verifiedRecords, day.end + SUBMISSION_GRACE_MS).map(
    ({ id }) => id,
  );
  if (obsoleteIds.length > 0) {
    await tx
      .update(activityEvidence)
      .set({ samples: [] })
      .where(inArray(activityEvidence.id, obsoleteIds));
  }
  return pendingRecords.map(({ id }) => id);
}

/** Verdicts and scores commit together, so a crash leaves the records pending for the sweep. */
export async function judgePendingEvidence(
  { db, clock, events }: ServerContext,
  userId: string,
): Promise<void> {
  const evidenceIds: string[] = [];
  const changedGroupIds: string[] = [];

  await runTransaction(db, async (tx) => {
    const calendar = await lockMember(tx, userId);
    const pendingDays = await tx
      .selectDistinct({ date: activityEvidence.date })
      .from(activityEvidence)
      .where(and(eq(activityEvidence.userId, userId), isPending));
    if (!calendar || pendingDays.length === 0) return;

    const member = { userId, calendar, firstCoveredDate: await findFirstCoveredDate(tx, userId) };
    for (const { date } of pendingDays) evidenceIds.push(...(await judgeDay(tx, member, date)));
    for (const weekStart of new Set(pendingDays.map(({ date }) => getWeekStart(date)))) {
      changedGroupIds.push(
        ...(await rescoreMemberWeek(tx, { userId, date: weekStart, now: clock.now() })),
      );
    }
  });

  for (const evidenceId of evidenceIds) events.publish('verdict.ready', { userId, evidenceId });
  for (const groupId of new Set(changedGroupIds))
    events.publish('leaderboard.changed', { groupId });
}

export async function judgeAllPendingEvidence(context: ServerContext): Promise<void> {
  const members = await context.db
    .selectDistinct({ userId: activityEvidence.userId })
    .from(activityEvidence)
    .where(isPending);
  for (const { userId } of members) {
    try {
      await judgePendingEvidence(context, userId);
    } catch (error) {
      context.log.error({ err: error, userId }, 'Could not judge pending evidence');
    }
  }
}
