import { MINUTE_MS, type IsoDate } from '@wayfellow/core/dates';
import type { ScheduledNotice } from '@/services/pushService';

export const QUIET_START_HOUR = 22;
export const QUIET_END_HOUR = 8;

/** The instant at which the phone's own clock shows `hour` on `date`. */
export function getLocalInstant(date: IsoDate, hour: number): number {
  const day = new Date(date);
  return new Date(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), hour).getTime();
}

export function isQuietTime(instant: number): boolean {
  const hour = new Date(instant).getHours();
  return hour >= QUIET_START_HOUR || hour < QUIET_END_HOUR;
}

/** The system refuses a time that passes while the notice is being scheduled, hence the margin. */
export function isSchedulable({ showAt }: ScheduledNotice, now: number): boolean {
  return showAt > now + MINUTE_MS;
}
