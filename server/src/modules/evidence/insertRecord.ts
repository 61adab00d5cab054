import type { EvidenceSubmission } from '@wayfellow/core/contracts/evidence';
import { ALL_DEVICE_SOURCES } from '@wayfellow/core/evidence/currentSamples';
import { sumSamples } from '@wayfellow/core/evidence/dayTotals';
import { getSpan, type Interval } from '@wayfellow/core/evidence/sample';
import { activityEvidence } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { createIdTakenError } from '../../lib/apiError';
import { findEvidence } from './records';
import { createSourceLimitError, listExcessRecords } from './sourceLimit';

function parseInterval({ start, end }: { start: string; end: string }): Interval {
  return { start: Date.parse(start), end: Date.parse(end) };
}

/** Stores a record as pending. Sending the same id again changes nothing. */
export async function insertRecord(
  { db, now }: Transaction,
  userId: string,
  submission: EvidenceSubmission,
): Promise<void> {
  const { id, source, date, span, clockOffsetMs } = submission;
  const deviceSource =
    submission.samples[0]?.deviceSource ?? submission.deviceSource ?? ALL_DEVICE_SOURCES;
  const samples = submission.samples.map((sample) => ({
    steps: sample.steps,
    distanceM: sample.distanceM,
    ...parseInterval(sample),
  }));
  if (source === 'health_store') {
    const [excessRecord] = await listExcessRecords(db, userId, [{ date, deviceSource }]);
    if (excessRecord) throw createSourceLimitError(date);
  }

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
      span: getSpan(span ? [parseInterval(span), ...samples] : samples),
      clockOffsetMs,
      submittedAt: new Date(now),
    })
    .onConflictDoNothing();
  if (!insertion.rowCount && !(await findEvidence(db, userId, id))) throw createIdTakenError(id);
}
