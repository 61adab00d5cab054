import { groupBy } from '../collections';
import { SECOND_MS, type DayWindow, type IsoDate } from '../dates';
import { fitToDay } from './classifyRecords';
import { formatDeviceSource, RECORD_PARTS } from './deviceSource';
import { sumValues } from './measurements';
import { prepareSource } from './prepareSource';
import type { HealthRecord } from './sample';
import type { EvidenceDraft } from './submission';

export interface DayExclusions {
  /** Steps typed in by hand. */
  manualSteps: number;
  /** Distance that failed the speed or stride check, from the source that lost the most. */
  distanceM: number;
}

interface PreparedDay {
  date: IsoDate;
  drafts: EvidenceDraft[];
  exclusions: DayExclusions;
}

/** Turns a phone's raw health records into the evidence for one day, as of `now`. */
export function prepareDay(
  records: readonly HealthRecord[],
  day: DayWindow,
  now: number,
): PreparedDay {
  const { date } = day;
  // A record without a duration lasts one second, which can reach into the day.
  const dayRecords = records.filter(
    ({ start, end, value }) =>
      value > 0 && end >= start && start < day.end && end + SECOND_MS > day.start,
  );
  const manualStepRecords = dayRecords.filter((record) => record.manual && record.kind === 'steps');
  const measuredRecords = dayRecords.filter((record) => !record.manual);

  const drafts: EvidenceDraft[] = [];
  let excludedDistanceM = 0;
  for (const [sourceName, sourceRecords] of groupBy(measuredRecords, (record) => record.source)) {
    const prepared = prepareSource(sourceRecords, day, now);
    excludedDistanceM = Math.max(excludedDistanceM, prepared.excludedDistanceM);
    for (const part of RECORD_PARTS) {
      const samples = prepared.samplesByPart[part];
      const deviceSource = formatDeviceSource(sourceName, part);
      if (samples.length > 0) drafts.push({ source: 'health_store', deviceSource, date, samples });
    }
  }

  const manualSteps = Math.round(sumValues(fitToDay(manualStepRecords, day, now)));
  return { date, drafts, exclusions: { manualSteps, distanceM: excludedDistanceM } };
}
