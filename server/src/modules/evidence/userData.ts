import { toIsoInstant } from '@wayfellow/core/dates';
import { calculateVerifiedTotals } from '@wayfellow/core/evidence/currentSamples';
import { and, eq, sql } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { readInPages } from '../../db/readInPages';
import { activityEvidence, syncTimes } from '../../db/schema';

type EvidenceRow = typeof activityEvidence.$inferSelect;

// A record can have 1,500 samples.
const PAGE_SIZE = 25;

/** By date, and within a date in order of arrival. */
function readRecords(db: Executor, userId: string): AsyncIterable<EvidenceRow> {
  const { date, sequence } = activityEvidence;
  return readInPages<EvidenceRow>((lastRow) =>
    db
      .select()
      .from(activityEvidence)
      .where(
        and(
          eq(activityEvidence.userId, userId),
          lastRow && sql`(${date}, ${sequence}) > (${lastRow.date}, ${lastRow.sequence})`,
        ),
      )
      .orderBy(date, sequence)
      .limit(PAGE_SIZE),
  );
}

async function* formatRecords(rows: AsyncIterable<EvidenceRow>): AsyncGenerator<object> {
  for await (const { sequence, span, isCompacted, samples, ...columns } of rows) {
    yield {
      ...columns,
      samples: samples.map((sample) => ({
        ...sample,
        start: toIsoInstant(sample.start),
        end: toIsoInstant(sample.end),
      })),
    };
  }
}

async function listDailyActivity(db: Executor, userId: string): Promise<object[]> {
  const isVerifiedRecord = and(
    eq(activityEvidence.userId, userId),
    eq(activityEvidence.verdict, 'verified'),
  );
  const days = await db
    .selectDistinct({ date: activityEvidence.date })
    .from(activityEvidence)
    .where(isVerifiedRecord)
    .orderBy(activityEvidence.date);

  const dailyActivity = [];
  for (const { date } of days) {
    const rows = await db
      .select()
      .from(activityEvidence)
      .where(and(isVerifiedRecord, eq(activityEvidence.date, date)))
      .orderBy(activityEvidence.sequence);
    dailyActivity.push({ date, ...calculateVerifiedTotals(rows) });
  }
  return dailyActivity;
}

export async function exportEvidence(
  { db }: ServerContext,
  userId: string,
): Promise<ExportSections> {
  return {
    evidence: formatRecords(readRecords(db, userId)),
    dailyActivity: await listDailyActivity(db, userId),
    syncTimes: await db.select().from(syncTimes).where(eq(syncTimes.userId, userId)),
  };
}

export async function eraseEvidence(db: Executor, userId: string): Promise<void> {
  await db.delete(syncTimes).where(eq(syncTimes.userId, userId));
  await db.delete(activityEvidence).where(eq(activityEvidence.userId, userId));
}
