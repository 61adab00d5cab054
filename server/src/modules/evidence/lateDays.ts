import { groupBy } from '@wayfellow/core/collections';
import type { IsoDate } from '@wayfellow/core/dates';
import type { ActivityTotals } from '@wayfellow/core/evidence/dayTotals';
import { calculateLateTotals } from '@wayfellow/core/evidence/lateTotals';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { activityEvidence } from '../../db/schema';

const getLateRecordsQuery = definePreparedQuery((db) => {
  const { source, deviceSource, date, span, steps, distanceM } = activityEvidence;
  return db
    .select({ source, deviceSource, date, span, steps, distanceM })
    .from(activityEvidence)
    .where(
      and(
        eq(activityEvidence.userId, sql.placeholder('userId')),
        gte(date, sql.placeholder('firstDate')),
        sql`${activityEvidence.rejectReason} = 'late'`,
      ),
    )
    .orderBy(activityEvidence.sequence)
    .prepare('list_late_records');
});

/** By date, what arrived after its week had closed. */
export async function getLateTotalsByDate(
  db: Executor,
  range: { userId: string; firstDate: IsoDate },
): Promise<Map<IsoDate, ActivityTotals>> {
  const recordsByDate = groupBy(
    await getLateRecordsQuery(db).execute(range),
    (record) => record.date,
  );
  return new Map([...recordsByDate].map(([date, records]) => [date, calculateLateTotals(records)]));
}
