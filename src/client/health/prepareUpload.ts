import type { SyncState } from '@wayfellow/core/contracts/evidence';
import type { DayWindow } from '@wayfellow/core/dates';
import { sumSamples } from '@wayfellow/core/evidence/dayTotals';
import { prepareDay, type DayExclusions } from '@wayfellow/core/evidence/prepareDay';
import { calculateChecksum } from '@wayfellow/core/evidence/storedCopy';
import { toDayWindow } from '@wayfellow/core/evidence/submission';
import type { HealthRead } from '@/services/healthSource';
import type { DayUpload } from './evidenceUploader';

type PreparedUpload = DayUpload & { exclusions: DayExclusions };

export function prepareLocalDay(
  records: HealthRead['records'],
  day: DayWindow,
  now: number,
): Pick<PreparedUpload, 'date' | 'drafts' | 'exclusions' | 'localChecksum'> {
  const prepared = prepareDay(records, day, now);
  return { ...prepared, localChecksum: calculateChecksum(prepared.drafts) };
}

function hasAddedSteps(
  drafts: DayUpload['drafts'],
  { sources }: SyncState['closedDays'][number],
): boolean {
  return drafts.some(({ deviceSource, samples }) => {
    const stored = sources.find((source) => source.deviceSource === deviceSource);
    return sumSamples(samples).steps > (stored?.steps ?? 0);
  });
}

/** Only an open day can lose records, and only after a complete read that found steps in the open days. */
export function prepareUpload(
  { now, days, closedDays }: SyncState,
  { records, isComplete }: HealthRead,
): PreparedUpload[] {
  const hasDistance = records.some(({ kind }) => kind === 'distance');
  const openUploads = days.map((day) => ({
    ...prepareLocalDay(records, toDayWindow(day), Date.parse(now)),
    checksum: day.checksum,
    storedSources: day.storedSources,
    hasDistance,
  }));
  const lateUploads = closedDays.flatMap((day) => {
    const prepared = prepareDay(records, toDayWindow(day), Date.parse(now));
    if (!hasAddedSteps(prepared.drafts, day)) return [];
    return {
      ...prepared,
      localChecksum: calculateChecksum(prepared.drafts),
      checksum: null,
      storedSources: day.sources.length === 0 ? [] : undefined,
      hasDistance,
      canRetract: false,
    };
  });
  const canRetract = isComplete && openUploads.some(({ drafts }) => drafts.length > 0);
  return [...lateUploads, ...openUploads.map((day) => ({ ...day, canRetract }))];
}
