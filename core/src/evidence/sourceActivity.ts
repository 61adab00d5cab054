import { groupBy } from '../collections';
import { DAY_MS, type DayWindow } from '../dates';
import { calculateDayTotals } from './dayTotals';
import { parseDeviceSource } from './deviceSource';
import { prepareDay } from './prepareDay';
import { isMeasuredStepRecord, type HealthRecord } from './sample';
import { isBurstSource } from './storedCopy';
import type { EvidenceDraft } from './submission';

/** How far back a sync reads, at least, to tell which sources are active. */
export const ACTIVITY_HISTORY_MS = 14 * DAY_MS;

const INACTIVITY_THRESHOLD_MS = 3 * DAY_MS;
/** A source with fewer days is used now and then, like a workout app, and is not missed. */
const MIN_REGULAR_DAY_COUNT = 4;

/** What one read of the health store says about the sources that write steps to it. */
export interface SourceActivity {
  /** With each walk counted once. */
  todaySteps: number;
  /** Most recently active first. */
  sources: { name: string; todaySteps: number; lastStepAt: number; isInactive: boolean }[];
  /** No source has written a step for three days. */
  isEmpty: boolean;
}

export function summarizeSourceActivity(
  records: readonly HealthRecord[],
  today: DayWindow,
  now: number,
): SourceActivity {
  const stepRecords = records.filter(isMeasuredStepRecord);
  const drafts = prepareDay(stepRecords, today, now).drafts.filter(
    ({ deviceSource }) => !isBurstSource(deviceSource),
  );
  const countSteps = (selectedDrafts: EvidenceDraft[]): number =>
    calculateDayTotals(selectedDrafts.map(({ samples }) => samples)).steps;

  const sources = [...groupBy(stepRecords, (record) => record.source)].map(
    ([name, sourceRecords]) => {
      const lastStepAt = Math.min(
        now,
        sourceRecords.reduce((latest, { end }) => Math.max(latest, end), 0),
      );
      const dayCount = new Set(
        sourceRecords.map(({ start }) => Math.floor((start - today.start) / DAY_MS)),
      ).size;
      return {
        name,
        todaySteps: countSteps(
          drafts.filter(({ deviceSource }) => parseDeviceSource(deviceSource).sourceName === name),
        ),
        lastStepAt,
        isInactive: dayCount >= MIN_REGULAR_DAY_COUNT && now - lastStepAt > INACTIVITY_THRESHOLD_MS,
      };
    },
  );
  return {
    todaySteps: countSteps(drafts),
    sources: sources.sort((first, second) => second.lastStepAt - first.lastStepAt),
    isEmpty: sources.every(({ lastStepAt }) => now - lastStepAt > INACTIVITY_THRESHOLD_MS),
  };
}
