import { addDays, countDaysBetween, HOUR_MS, toUtcDate, type IsoDate } from './dates';

export const MIN_SEASON_WEEKS = 4;
export const MAX_SEASON_WEEKS = 12;
export const MAX_START_DELAY_DAYS = 365;

/** From 00:00 UTC on `endDate` to 48 hours after that date has ended in UTC-12. */
const FINALIZATION_DELAY_MS = (3 * 24 + 12) * HOUR_MS;

export type SeasonStatus = 'scheduled' | 'active' | 'ended';

/** Both dates are inclusive. */
export interface SeasonDates {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** A season's weeks are seven-day blocks from `startDate`, numbered from 1. */
export function getWeekNumber(startDate: IsoDate, date: IsoDate): number {
  return toWeekNumber(countDaysBetween(startDate, date));
}

export function toWeekNumber(dayIndex: number): number {
  return Math.floor(dayIndex / 7) + 1;
}

export function getWeekEndDate(startDate: IsoDate, weekNumber: number): IsoDate {
  return addDays(startDate, weekNumber * 7 - 1);
}

export function countSeasonWeeks({ startDate, endDate }: SeasonDates): number {
  return getWeekNumber(startDate, endDate);
}

export function getSeasonStatus({ startDate, endDate }: SeasonDates, today: IsoDate): SeasonStatus {
  if (today < startDate) return 'scheduled';
  return today > endDate ? 'ended' : 'active';
}

/** The instant at which the results stop being provisional. */
export function getFinalizationTime(endDate: IsoDate): number {
  return Date.parse(endDate) + FINALIZATION_DELAY_MS;
}

/** The latest `endDate` whose results are final at `now`. */
export function getLatestFinalEndDate(now: number): IsoDate {
  return toUtcDate(now - FINALIZATION_DELAY_MS);
}

/** The latest `startDate` up to which every season is final. `seasons` are ordered latest start first. */
export function findLastFinalStart(
  seasons: readonly { startDate: IsoDate; isFinal: boolean }[],
): IsoDate | undefined {
  const firstProvisionalStart = seasons.filter(({ isFinal }) => !isFinal).at(-1)?.startDate;
  return seasons.find(
    ({ startDate }) => !firstProvisionalStart || startDate < firstProvisionalStart,
  )?.startDate;
}

export function canChangeLength(
  { type, startDate }: { type: string; startDate: IsoDate },
  today: IsoDate,
): boolean {
  // A Weight Journey's goals are set for its length.
  return type === 'championship' && today <= getWeekEndDate(startDate, 1);
}

export function findOverlappingSeason<Dated extends SeasonDates>(
  seasons: readonly Dated[],
  startDate: IsoDate,
  weeks: number,
): Dated | undefined {
  const endDate = getWeekEndDate(startDate, weeks);
  return seasons.find((season) => season.startDate <= endDate && season.endDate >= startDate);
}

/** The first date from `earliestDate` on which a season of `weeks` overlaps none of `seasons`. */
export function findFreeStartDate(
  seasons: readonly SeasonDates[],
  earliestDate: IsoDate,
  weeks: number,
): IsoDate {
  const overlappingSeason = findOverlappingSeason(seasons, earliestDate, weeks);
  return overlappingSeason
    ? findFreeStartDate(seasons, addDays(overlappingSeason.endDate, 1), weeks)
    : earliestDate;
}
