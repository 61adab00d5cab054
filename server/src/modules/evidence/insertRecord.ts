import type { EvidenceSubmission } from '@wayfellow/core/contracts/evidence';
import { getSpan } from '@wayfellow/core/evidence/currentSamples';
import { sumSamples } from '@wayfellow/core/evidence/dayTotals';
import { MAX_SOURCES_PER_DAY } from '@wayfellow/core/limits';
import { and, countDistinct, eq } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { activityEvidence } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { ApiError, createIdTakenError } from '../../lib/apiError';
import { findEvidence } from './records';

async function assertSourceLimit(db: Executor, userId: string, date: string): Promise<void> {
  const [sources] = await db
    .select({ count: countDistinct(activityEvidence.deviceSource) })
    .from(activityEvidence)
    .where(
      and(
        eq(activityEvidence.userId, userId),
        eq(activityEvidence.date, date),
        eq(activityEvidence.source, 'health_store'),
      ),
    );
  if (sources && sources.count > MAX_SOURCES_PER_DAY) {
    throw new ApiError(
      422,
      'too_many_sources',
      `The date ${date} can have at most ${MAX_SOURCES_PER_DAY} device sources`,
      { maxSources: MAX_SOURCES_PER_DAY },
    );
  }
}

/** Stores a record as pending. Sending the same id again changes nothing. */
export async function insertRecord(
  { db, now }: Transaction,
  userId: string,
  submission: EvidenceSubmission,
): Promise<void> {
  const { id, source, date } = submission;
  const deviceSource = submission.samples[0]?.deviceSource ?? '';
  const samples = submission.samples.map(({ start, end, steps, distanceM }) => ({
    start: Date.parse(start),
    end: Date.parse(end),
    steps,
    distanceM,
  }));
  const insertion = await db
    .insert(activityEvidence)
    .values({
      id,
      userId,
      source,
      deviceSource,
      date,
      samples,
      ...sumSamples(samples),
      span: getSpan(samples),
      submittedAt: new Date(now),
    })
    .onConflictDoNothing();
  if (insertion.rowCount) await assertSourceLimit(db, userId, date);
  else if (!(await findEvidence(db, userId, id))) throw createIdTakenError(id);
}
