import { groupBy } from '@wayfellow/core/collections';
import type { IsoDate } from '@wayfellow/core/dates';
import type { ActivityTotals } from '@wayfellow/core/evidence/dayTotals';
import { calculateLateTotals } from '@wayfellow/core/evidence/lateTotals';
import { and, eq, gte, inArray, ne, sql } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { activityEvidence } from '../../db/schema';

const getLateDayRecordsQuery = definePreparedQuery((db) => {
  const { date, rejectReason } = activityEvidence;
  const isOwnRecord = eq(activityEvidence.userId, sql.placeholder('userId'));
  const lateDates = db
    .select({ date })
    .from(activityEvidence)
    .where(
      and(isOwnRecord, gte(date, sql.placeholder('firstDate')), sql`${rejectReason} = 'late'`),
    );
  return db
    .select()
    .from(activityEvidence)
    .where(and(isOwnRecord, inArray(date, lateDates), ne(activityEvidence.verdict, 'pending')))
    .orderBy(activityEvidence.sequence)
    .prepare('list_late_day_records');
});

/** By date, what arrived after its week had closed. */
export async function getLateTotalsByDate(
  db: Executor,
  range: { userId: string; firstDate: IsoDate },
): Promise<Map<IsoDate, ActivityTotals>> {
  const recordsByDate = groupBy(
    await getLateDayRecordsQuery(db).execute(range),
    (record) => record.date,
  );
  return new Map([...recordsByDate].map(([date, records]) => [date, calculateLateTotals(records)]));
}
