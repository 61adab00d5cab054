import type { IsoDate } from '@wayfellow/core/dates';
import { compactDay, getEarliestOpenDate } from '@wayfellow/core/evidence/compactDay';
import { and, eq, lt, not, notInArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { activityEvidence } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import { listEvidenceRecords } from './records';

/** Bounds one run, so that a backlog does not delay the other scheduled tasks. */
const MAX_DAYS_PER_RUN = 500;

async function compactUserDay(db: Executor, userId: string, date: IsoDate): Promise<void> {
  const records = await listEvidenceRecords(db, { userId, firstDate: date, lastDate: date });
  if (records.some(({ verdict }) => verdict === 'pending')) return;

  const keptRecords = compactDay(records);
  await db.delete(activityEvidence).where(
    and(
      eq(activityEvidence.userId, userId),
      eq(activityEvidence.date, date),
      notInArray(
        activityEvidence.id,
        keptRecords.map(({ id }) => id),
      ),
    ),
  );
  for (const { id, samples, span, steps, distanceM, submittedAt } of keptRecords) {
    await db
      .update(activityEvidence)
      .set({
        samples,
        span,
        steps,
        distanceM,
        submittedAt: new Date(submittedAt),
        isCompacted: true,
      })
      .where(eq(activityEvidence.id, id));
  }
}

/** Reduces the days of closed weeks to what the receipt and the export need. */
export async function compactClosedEvidence(context: ServerContext): Promise<void> {
  const days = await context.db
    .selectDistinct({ userId: activityEvidence.userId, date: activityEvidence.date })
    .from(activityEvidence)
    .where(
      and(
        not(activityEvidence.isCompacted),
        lt(activityEvidence.date, getEarliestOpenDate(context.clock.now())),
      ),
    )
    .limit(MAX_DAYS_PER_RUN);
  for (const { userId, date } of days) {
    await runTransaction(context, { userIds: [userId] }, ({ db }) =>
      compactUserDay(db, userId, date),
    );
  }
}
