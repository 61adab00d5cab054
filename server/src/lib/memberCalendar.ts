import { addDays, toUtcDate, type DayWindow, type IsoDate } from '@wayfellow/core/dates';
import { LRUCache } from 'lru-cache';
import { DateTime, IANAZone } from 'luxon';

/** The member moved to `timeZone` during `date`, which therefore ends at `dayEnd`. */
interface ZoneChange {
  date: IsoDate;
  dayEnd: number;
  timeZone: string;
}

/** Defines days that tile time: each day starts exactly where the previous one ends. */
export interface MemberCalendar {
  firstTimeZone: string;
  /** Oldest first, at most one per date. */
  changes: ZoneChange[];
}

// Zone arithmetic is slow, and its result for a given zone and date never changes.
const midnightCache = new LRUCache<string, number>({ max: 20_000 });

function getClosingMidnight(date: IsoDate, zone: string): number {
  const cacheKey = `${zone} ${date}`;
  const cachedMidnight = midnightCache.get(cacheKey);
  if (cachedMidnight !== undefined) return cachedMidnight;
  // Starting from noon resolves a repeated midnight to its first occurrence.
  const midnight = DateTime.fromISO(`${date}T12:00`, { zone }).set({ hour: 24 }).toMillis();
  midnightCache.set(cacheKey, midnight);
  return midnight;
}

export function isKnownTimeZone(timeZone: string): boolean {
  return IANAZone.isValidZone(timeZone);
}

export function createCalendar(timeZone: string): MemberCalendar {
  return { firstTimeZone: timeZone, changes: [] };
}

export function getCurrentTimeZone(calendar: MemberCalendar): string {
  return calendar.changes.at(-1)?.timeZone ?? calendar.firstTimeZone;
}

export function getDayEnd(calendar: MemberCalendar, date: IsoDate): number {
  const change = calendar.changes.findLast((candidate) => candidate.date <= date);
  if (!change) return getClosingMidnight(date, calendar.firstTimeZone);
  if (change.date === date) return change.dayEnd;
  // Crossing the date line can skip a date, whose window is then empty.
  return Math.max(change.dayEnd, getClosingMidnight(date, change.timeZone));
}

export function getDayWindow(calendar: MemberCalendar, date: IsoDate): DayWindow {
  return { date, start: getDayEnd(calendar, addDays(date, -1)), end: getDayEnd(calendar, date) };
}

/** The member's date at `epochMs`. */
export function getMemberDate(calendar: MemberCalendar, epochMs: number): IsoDate {
  let date = addDays(toUtcDate(epochMs), -1);
  while (getDayEnd(calendar, date) <= epochMs) date = addDays(date, 1);
  return date;
}

/** Moves only the end of the current day: to its midnight in `timeZone`, or to `now` if later. */
export function changeTimeZone(
  calendar: MemberCalendar,
  timeZone: string,
  now: number,
): MemberCalendar {
  if (timeZone === getCurrentTimeZone(calendar)) return calendar;
  const date = getMemberDate(calendar, now);
  const dayEnd = Math.max(now, getClosingMidnight(date, timeZone));
  const earlierChanges = calendar.changes.filter((change) => change.date < date);
  return { ...calendar, changes: [...earlierChanges, { date, dayEnd, timeZone }] };
}
