import { SECOND_MS, toIsoInstant } from '@wayfellow/core/dates';
import {
  getDuration,
  hasOverlap,
  type HealthRecord,
  type Interval,
} from '@wayfellow/core/evidence/sample';
import type * as HealthConnect from 'react-native-health-connect';
import { createStoredValue } from '@/lib/storedValue';
import type { KeyValueStorage } from '../clientServices';
import { toHealthRecord, type HealthConnectRecord } from './healthConnectRecords';
import type { QueryRange } from './healthStore';

type RecordType = 'Steps' | 'WheelchairPushes' | 'Distance';

interface UnreadableRange extends Interval {
  recordType: RecordType;
}

/** One stored record without a duration fails the whole read with this message. */
const INVALID_RECORD_MESSAGE = 'startTime must be before endTime';
const MAX_UNREADABLE_RANGES = 200;

/**
 * Returns a function that reads every page of one record type. It bisects around a record that
 * cannot be read, and stores that second, because the search counts against the read quota.
 */
export function createRecordReader(
  healthConnect: Pick<typeof HealthConnect, 'readRecords'>,
  storage: KeyValueStorage,
): (recordType: RecordType, range: QueryRange) => Promise<HealthRecord[]> {
  const storedRanges = createStoredValue<UnreadableRange[]>(storage, 'health.unreadableRanges');

  async function readPages(
    recordType: RecordType,
    { start, end }: Interval,
  ): Promise<HealthRecord[]> {
    const timeRangeFilter = {
      operator: 'between',
      startTime: toIsoInstant(start),
      endTime: toIsoInstant(end),
    } as const;
    const records: HealthRecord[] = [];
    let pageToken: string | undefined;
    do {
      const page = await healthConnect.readRecords(recordType, { timeRangeFilter, pageToken });
      records.push(...(page.records as HealthConnectRecord[]).map(toHealthRecord));
      pageToken = page.pageToken;
    } while (pageToken);
    return records;
  }

  async function readAround(
    recordType: RecordType,
    { start, end }: Interval,
    gap: Interval,
  ): Promise<HealthRecord[]> {
    return [
      ...(await readInterval(recordType, { start, end: gap.start })),
      ...(await readInterval(recordType, { start: gap.end, end })),
    ];
  }

  async function readInterval(recordType: RecordType, interval: Interval): Promise<HealthRecord[]> {
    if (getDuration(interval) <= 0) return [];
    const knownRanges = (await storedRanges.read()) ?? [];
    const knownRange = knownRanges.find(
      (range) => range.recordType === recordType && hasOverlap(range, interval),
    );
    if (knownRange) return readAround(recordType, interval, knownRange);

    try {
      return await readPages(recordType, interval);
    } catch (error) {
      if (!String(error).includes(INVALID_RECORD_MESSAGE)) throw error;
      if (getDuration(interval) <= SECOND_MS) {
        await storedRanges.write(
          [...knownRanges, { ...interval, recordType }].slice(-MAX_UNREADABLE_RANGES),
        );
        return [];
      }
      const middle = Math.floor((interval.start + interval.end) / 2);
      return readAround(recordType, interval, { start: middle, end: middle });
    }
  }

  return (recordType, { start, end }) =>
    readInterval(recordType, { start: Date.parse(start), end: Date.parse(end) });
}
