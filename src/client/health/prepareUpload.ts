import type { SyncState } from '@wayfellow/core/contracts/evidence';
import { prepareDay, type DayExclusions } from '@wayfellow/core/evidence/prepareDay';
import { toDayWindow } from '@wayfellow/core/evidence/submission';
import type { HealthRead } from '@/services/healthSource';
import type { DayUpload } from './evidenceUploader';

type PreparedUpload = DayUpload & { exclusions: DayExclusions };

/** Only an open day can lose records, and only after a complete read that found steps in the open days. */
export function prepareUpload(
  { now, days, closedDays }: SyncState,
  { records, isComplete }: HealthRead,
): PreparedUpload[] {
  const hasDistance = records.some(({ kind }) => kind === 'distance');
  const prepareDays = (syncDays: SyncState['days']): PreparedUpload[] =>
    syncDays.map((day) => ({
      ...prepareDay(records, toDayWindow(day), Date.parse(now)),
      checksum: day.checksum,
      hasDistance,
      canRetract: false,
    }));

  const openDays = prepareDays(days);
  const canRetract = isComplete && openDays.some(({ drafts }) => drafts.length > 0);
  return [...prepareDays(closedDays), ...openDays.map((day) => ({ ...day, canRetract }))];
}
