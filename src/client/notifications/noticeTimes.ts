import { MINUTE_MS } from '@wayfellow/core/dates';
import { getLocalHour } from '@/lib/timeZone';
import type { ScheduledNotice } from '@/services/pushService';

export const QUIET_START_HOUR = 22;
export const QUIET_END_HOUR = 8;

export function isQuietTime(instant: number): boolean {
  const hour = getLocalHour(instant);
  return hour >= QUIET_START_HOUR || hour < QUIET_END_HOUR;
}

/** The system rejects a time that passes while the notice is being scheduled, hence the margin. */
export function isSchedulable({ showAt }: ScheduledNotice, now: number): boolean {
  return showAt > now + MINUTE_MS;
}
