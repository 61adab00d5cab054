import { DAY_MS, toIsoInstant } from '@wayfellow/core/dates';
import type { Interval } from '@wayfellow/core/evidence/sample';
import { createStoredValue, type StoredValue } from '@/lib/storedValue';
import type { KeyValueStorage } from '../clientServices';
import type { HealthRead } from '../healthSource';

export interface QueryRange {
  start: string;
  end: string;
}

/** Whether the prompt was shown: neither system distinguishes denied from never requested. */
export function createPromptFlag(storage: KeyValueStorage): StoredValue<boolean> {
  return createStoredValue(storage, 'health.hasPrompted');
}

/** Both stores match on a record's start, so the query begins a day before `interval`. */
export async function readOverlappingRecords(
  interval: Interval,
  queryRecords: (range: QueryRange) => Promise<HealthRead>,
): Promise<HealthRead> {
  const { records, ...status } = await queryRecords({
    start: toIsoInstant(interval.start - DAY_MS),
    end: toIsoInstant(interval.end),
  });
  if (records.some(({ start, end, value }) => !Number.isFinite(start + end + value))) {
    throw new Error('The health store returned a record with an invalid start, end or value');
  }
  return {
    ...status,
    records: records.filter(({ start, end }) => end >= interval.start && start < interval.end),
  };
}
