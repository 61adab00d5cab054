import type { SyncState } from '@wayfellow/core/contracts/evidence';
import { prepareDay, type DayExclusions } from '@wayfellow/core/evidence/prepareDay';
import { toDayWindow } from '@wayfellow/core/evidence/submission';
import type { HealthRead } from '@/services/healthSource';
import type { DayUpload } from './evidenceUploader';

/** Only an open day can lose records, and only after a complete read that found steps in the open days. */
export function prepareUpload(
  { now, days, closedDays }: SyncState,
  { records, isComplete }: HealthRead,
): (DayUpload & { exclusions: DayExclusions })[] {
  const hasDistance = records.some(({ kind }) => kind === 'distance');
  const prepareDays = (syncDays: SyncState['days']) =>
    syncDays.map((day) => ({
      ...prepareDay(records, toDayWindow(day), Date.parse(now)),
      checksum: day.checksum,
      hasDistance,
    }));

  const openDays = prepareDays(days);
  const canRetract = isComplete && openDays.some(({ drafts }) => drafts.length > 0);
  return [
    ...prepareDays(closedDays).map((day) => ({ ...day, canRetract: false })),
    ...openDays.map((day) => ({ ...day, canRetract })),
  ];
}
