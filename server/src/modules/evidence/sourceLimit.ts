import type { IsoDate } from '@wayfellow/core/dates';
import { MAX_SOURCES_PER_DAY } from '@wayfellow/core/limits';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { definePreparedQuery, isInArrayPlaceholder } from '../../db/preparedQuery';
import { activityEvidence } from '../../db/schema';
import { ApiError } from '../../lib/apiError';

export function createSourceLimitError(date: IsoDate): ApiError {
  return new ApiError(
    422,
    'too_many_sources',
    `The date ${date} can have at most ${MAX_SOURCES_PER_DAY} device sources`,
    { maxSources: MAX_SOURCES_PER_DAY },
  );
}

const getSourcesQuery = definePreparedQuery((db) =>
  db
    .selectDistinct({ date: activityEvidence.date, deviceSource: activityEvidence.deviceSource })
    .from(activityEvidence)
    .where(
      and(
        eq(activityEvidence.userId, sql.placeholder('userId')),
        isInArrayPlaceholder(activityEvidence.date, 'dates'),
        eq(activityEvidence.source, 'health_store'),
      ),
    )
    .prepare('list_day_sources'),
);

/** The health records that would take one of the locked user's days over `MAX_SOURCES_PER_DAY`. */
export async function listExcessRecords<NewRecord extends { date: IsoDate; deviceSource: string }>(
  db: Executor,
  userId: string,
  records: readonly NewRecord[],
): Promise<NewRecord[]> {
  const dates = records.map(({ date }) => date);
  const sources = await getSourcesQuery(db).execute({ userId, dates });
  const excessRecords: NewRecord[] = [];
  for (const record of records) {
    const daySources = sources.filter(({ date }) => date === record.date);
    if (daySources.some(({ deviceSource }) => deviceSource === record.deviceSource)) continue;
    if (daySources.length < MAX_SOURCES_PER_DAY) sources.push(record);
    else excessRecords.push(record);
  }
  return excessRecords;
}
