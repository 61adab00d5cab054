import { groupBy } from '@wayfellow/core/collections';
import { toIsoInstant } from '@wayfellow/core/dates';
import { calculateVerifiedTotals } from '@wayfellow/core/evidence/currentSamples';
import { eq } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { activityEvidence } from '../../db/schema';

export async function exportEvidence(
  { db }: ServerContext,
  userId: string,
): Promise<ExportSections> {
  const rows = await db
    .select()
    .from(activityEvidence)
    .where(eq(activityEvidence.userId, userId))
    .orderBy(activityEvidence.sequence);
  const evidence = rows.map(({ sequence, span, samples, ...columns }) => ({
    ...columns,
    samples: samples.map((sample) => ({
      ...sample,
      start: toIsoInstant(sample.start),
      end: toIsoInstant(sample.end),
    })),
  }));
  const verifiedRowsByDate = groupBy(
    rows.filter((row) => row.verdict === 'verified'),
    (row) => row.date,
  );
  const dailyActivity = [...verifiedRowsByDate]
    .map(([date, dayRows]) => ({ date, ...calculateVerifiedTotals(dayRows) }))
    .sort((first, second) => first.date.localeCompare(second.date));
  return { evidence, dailyActivity };
}

export async function eraseEvidence(db: Executor, userId: string): Promise<void> {
  await db.delete(activityEvidence).where(eq(activityEvidence.userId, userId));
}
