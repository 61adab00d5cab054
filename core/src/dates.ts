/** A calendar date as `YYYY-MM-DD`. String order equals date order. */
export type IsoDate = string;

/** One of a member's days, in epoch milliseconds. `start` is inclusive and `end` exclusive. */
export interface DayWindow {
  date: IsoDate;
  start: number;
  end: number;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toIsoInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** Takes less than half the time of slicing `toISOString`. */
export function toUtcDate(epochMs: number): IsoDate {
  const date = new Date(epochMs);
  if (Number.isNaN(date.getTime())) throw new RangeError(`epochMs ${epochMs} is not a valid time`);
  return `${padNumber(date.getUTCFullYear(), 4)}-${padNumber(date.getUTCMonth() + 1, 2)}-${padNumber(date.getUTCDate(), 2)}`;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The Monday of the week that contains `date`. */
export function getWeekStart(date: IsoDate): IsoDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

/** The Sunday of the week that contains `date`. */
export function getWeekEnd(date: IsoDate): IsoDate {
  return addDays(getWeekStart(date), 6);
}

/** Both bounds are inclusive; the list is empty when `last` is before `first`. */
export function listDates(first: IsoDate, last: IsoDate): IsoDate[] {
  const length = Math.max(0, countDaysBetween(first, last) + 1);
  return Array.from({ length }, (_, index) => addDays(first, index));
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}
