import type { Evidence } from '@wayfellow/core/contracts/evidence';
import type { IsoDate } from '@wayfellow/core/dates';
import { and, between, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { activityEvidence } from '../../db/schema';

export type EvidenceRecord = Omit<typeof activityEvidence.$inferSelect, 'submittedAt'> & {
  submittedAt: number;
};

const isOwnRecord = eq(activityEvidence.userId, sql.placeholder('userId'));

const getRecordsQuery = definePreparedQuery((db) =>
  db
    .select()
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
  const { samples, span, sequence, userId, deviceSource, ...columns } =
    getTableColumns(activityEvidence);
  return db
    .select(columns)
    .from(activityEvidence)
    .where(and(isOwnRecord, eq(activityEvidence.id, sql.placeholder('evidenceId'))))
    .prepare('get_evidence');
});

/** A member's records in order of arrival. Both dates are inclusive. */
export async function listEvidenceRecords(
  db: Executor,
  range: { userId: string; firstDate: IsoDate; lastDate: IsoDate },
): Promise<EvidenceRecord[]> {
  const rows = await getRecordsQuery(db).execute(range);
  return rows.map((row) => ({ ...row, submittedAt: row.submittedAt.getTime() }));
}

export async function findEvidence(
  db: Executor,
  userId: string,
  evidenceId: string,
): Promise<Evidence | undefined> {
  const [row] = await getEvidenceQuery(db).execute({ userId, evidenceId });
  return row && { ...row, submittedAt: row.submittedAt.toISOString() };
}

export function isVerified(record: EvidenceRecord): boolean {
  return record.verdict === 'verified';
}
