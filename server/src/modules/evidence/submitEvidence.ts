import type { EvidenceSubmission } from '@wayfellow/core/contracts/evidence';
import { getSpan } from '@wayfellow/core/evidence/currentSamples';
import { sumSamples } from '@wayfellow/core/evidence/dayTotals';
import { MAX_SOURCES_PER_DAY } from '@wayfellow/core/limits';
import { getLatestFinalEndDate } from '@wayfellow/core/seasons';
import { and, countDistinct, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction, type Executor } from '../../database';
import { ApiError, createUnauthorizedError } from '../../lib/apiError';
import { lockMember } from '../accounts/lockMember';
import { finalizeDueSeasons } from '../seasons/finalize';
import { findEvidence } from './records';
import { activityEvidence } from './tables';

export const JUDGE_EVIDENCE_JOB = 'judge_evidence';

async function assertSourceLimit(tx: Executor, userId: string, date: string): Promise<void> {
  const [sources] = await tx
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
      `A day can take steps from at most ${MAX_SOURCES_PER_DAY} devices and apps.`,
    );
  }
}

/** Stores a record as pending. Sending the same id again changes nothing. */
export async function submitEvidence(
  context: ServerContext,
  userId: string,
  submission: EvidenceSubmission,
): Promise<void> {
  const { db, clock, jobs } = context;
  const { id, source, date } = submission;
  if (date <= getLatestFinalEndDate(clock.now())) await finalizeDueSeasons(context, userId);

  const deviceSource = submission.samples[0]?.deviceSource ?? '';
  const samples = submission.samples.map(({ start, end, steps, distanceM }) => ({
    start: Date.parse(start),
    end: Date.parse(end),
    steps,
    distanceM,
  }));

  await runTransaction(db, async (tx) => {
    if (!(await lockMember(tx, userId))) throw createUnauthorizedError();
    const insertion = await tx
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
        submittedAt: new Date(clock.now()),
      })
      .onConflictDoNothing();
    if (insertion.rowCount) {
      await assertSourceLimit(tx, userId, date);
    } else if (!(await findEvidence(tx, userId, id))) {
      throw new ApiError(409, 'id_taken', 'That id is already in use.');
    }
  });
  await jobs.add(JUDGE_EVIDENCE_JOB, userId);
}
