import { mergeMeasurements } from '@wayfellow/core/evidence/measurements';
import {
  getDuration,
  hasOverlap,
  type HealthRecord,
  type Interval,
} from '@wayfellow/core/evidence/sample';
import { healthRecordsState, pushRecordsState } from '../phone/devHealthSource';
import { bringAppToForeground } from './phoneControl';

/** Deletes the record that was added last, with those that touch it, and starts a sync. */
export function deleteLastWalk(): Interval | undefined {
  const records = healthRecordsState.get();
  const lastRecord = records.at(-1);
  if (!lastRecord) return undefined;
  const isPartOfWalk = (record: HealthRecord): boolean =>
    getDuration(record) === getDuration(lastRecord);
  const walk =
    mergeMeasurements(records.filter(isPartOfWalk)).find((interval) =>
      hasOverlap(interval, lastRecord),
    ) ?? lastRecord;
  healthRecordsState.set(
    records.filter((record) => !isPartOfWalk(record) || !hasOverlap(record, walk)),
  );
  bringAppToForeground();
  return walk;
}

export function clearHealthStore(): void {
  healthRecordsState.set([]);
  pushRecordsState.set([]);
  bringAppToForeground();
}
