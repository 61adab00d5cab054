import type { Evidence, HealthSyncInput } from '@wayfellow/core/contracts/evidence';
import type { IsoDate } from '@wayfellow/core/dates';
import { sumSamples } from '@wayfellow/core/evidence/dayTotals';
import { getSpan } from '@wayfellow/core/evidence/sample';
import { activityEvidence } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { createIdTakenError } from '../../lib/apiError';
import { getDayEnd } from '../../lib/memberCalendar';
import { isVerified, listEvidence, listEvidenceRecords } from './records';
import { listExcessRecords } from './sourceLimit';
import { clearObsoleteSamples, getEvidenceOwner, verifyRecord } from './verifyRecords';

interface InsertionResult {
  evidence: Evidence[];
  /** The date of a record that was not stored because of `MAX_SOURCES_PER_DAY`. */
  overfullDate: IsoDate | undefined;
}

/** Stores health records together with their verdicts. Sending the same id again changes nothing. */
export async function insertSyncedRecords(
  { db, now }: Transaction,
  userId: string,
  { installationId, records }: HealthSyncInput,
): Promise<InsertionResult> {
  if (records.length === 0) return { evidence: [], overfullDate: undefined };
  const owner = await getEvidenceOwner(db, userId, now);
  const excessRecords = await listExcessRecords(db, userId, records);

  const rows = records
    .filter((record) => !excessRecords.includes(record))
    .map((input) => {
      const record = {
        ...input,
        source: 'health_store' as const,
        span: getSpan([input.span, ...input.samples]),
        submittedAt: now,
      };
      return {
        ...record,
        ...sumSamples(record.samples),
        ...verifyRecord(owner, record, []),
        userId,
        installationId,
        submittedAt: new Date(now),
      };
    });
  if (rows.length > 0) await db.insert(activityEvidence).values(rows).onConflictDoNothing();

  const evidence = await listEvidence(
    db,
    userId,
    rows.map(({ id }) => id),
  );
  const missingRow = rows.find((row) => !evidence.some(({ id }) => id === row.id.toLowerCase()));
  if (missingRow) throw createIdTakenError(missingRow.id);

  for (const date of new Set(rows.map((row) => row.date))) {
    const dayRecords = await listEvidenceRecords(db, { userId, firstDate: date, lastDate: date });
    await clearObsoleteSamples(db, getDayEnd(owner.calendar, date), dayRecords.filter(isVerified));
  }
  return { evidence, overfullDate: excessRecords[0]?.date };
}
