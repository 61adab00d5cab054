import type { Evidence } from '@wayfellow/core/contracts/evidence';
import type { IsoDate } from '@wayfellow/core/dates';
import type { Sample } from '@wayfellow/core/evidence/sample';
import { and, between, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { definePreparedQuery, isInArrayPlaceholder } from '../../db/preparedQuery';
import { activityEvidence } from '../../db/schema';

export type EvidenceRecord = Omit<typeof activityEvidence.$inferSelect, 'submittedAt'> & {
  submittedAt: number;
};

const isOwnRecord = eq(activityEvidence.userId, sql.placeholder('userId'));

/** A rejected record above this stored size is read as its span and totals alone. */
const MAX_REJECTED_SAMPLE_BYTES = 2000;

const { samples, verdict } = activityEvidence;

const getRecordsQuery = definePreparedQuery((db) =>
  db
    .select({
      ...getTableColumns(activityEvidence),
      // Rejected records are not replaced, so their samples could add up to a day's whole quota.
      samples: sql<
        Sample[]
      >`case when ${verdict} = 'rejected' and pg_column_size(${samples}) > ${MAX_REJECTED_SAMPLE_BYTES} then '[]' else ${samples} end`,
    })
    .from(activityEvidence)
    .where(
      and(
        isOwnRecord,
        between(activityEvidence.date, sql.placeholder('firstDate'), sql.placeholder('lastDate')),
      ),
    )
    .orderBy(activityEvidence.sequence)
    .prepare('list_evidence_records'),
);

const getEvidenceQuery = definePreparedQuery((db) => {
  const { id, source, date, steps, distanceM, submittedAt, rejectReason } = activityEvidence;
  return db
    .select({ id, source, date, steps, distanceM, submittedAt, verdict, rejectReason })
    .from(activityEvidence)
    .where(and(isOwnRecord, isInArrayPlaceholder(id, 'evidenceIds')))
    .orderBy(activityEvidence.sequence)
    .prepare('list_evidence');
});

/** A member's records in order of arrival. Both dates are inclusive. */
export async function listEvidenceRecords(
  db: Executor,
  range: { userId: string; firstDate: IsoDate; lastDate: IsoDate },
): Promise<EvidenceRecord[]> {
  const rows = await getRecordsQuery(db).execute(range);
  return rows.map((row) => ({ ...row, submittedAt: row.submittedAt.getTime() }));
}

export async function listEvidence(
  db: Executor,
  userId: string,
  evidenceIds: string[],
): Promise<Evidence[]> {
  const rows = await getEvidenceQuery(db).execute({ userId, evidenceIds });
  return rows.map((row) => ({ ...row, submittedAt: row.submittedAt.toISOString() }));
}

export async function findEvidence(
  db: Executor,
  userId: string,
  evidenceId: string,
): Promise<Evidence | undefined> {
  return (await listEvidence(db, userId, [evidenceId]))[0];
}

export function isVerified(record: EvidenceRecord): boolean {
  return record.verdict === 'verified';
}
