import { sumBy } from '../collections';
import { addDays, countDaysBetween, getLaterDate, type IsoDate } from '../dates';
import { convertStepsToMetres } from '../evidence/sample';
import { getTrailLengthM, listWaypoints, type TrailKey, type Waypoint } from './trailCatalog';
export const MAX_TRAIL_STEPS_PER_DAY = 30_000;
export const PACE_DAY_COUNT = 7;

export interface DaySteps {
  date: IsoDate;
  steps: number;
}

export interface TrailActivity {
  trailKey: TrailKey;
  startDate: IsoDate;
  /** The total, from `startDate` to `erasedUpToDate`, of members who erased their data. */
  erasedSteps: number;
  erasedUpToDate: IsoDate;
  /** The group's capped steps per date, oldest first. */
  days: readonly DaySteps[];
}

interface TrailPosition {
  /** Up to and including `finishedDate`. */
  totalSteps: number;
  walkedM: number;
  finishedDate: IsoDate | null;
}

export function calculateTrailPosition(activity: TrailActivity): TrailPosition {
  const lengthM = getTrailLengthM(activity.trailKey);
  const { erasedSteps, erasedUpToDate } = activity;
  // Only the sum is known up to `erasedUpToDate`, so those dates are merged into one.
  const keptSteps = sumBy(activity.days, (day) => (day.date <= erasedUpToDate ? day.steps : 0));
  const days = [
    { date: erasedUpToDate, steps: erasedSteps + keptSteps },
    ...activity.days.filter((day) => day.date > erasedUpToDate),
  ];
  let totalSteps = 0;
  for (const { date, steps } of days) {
    totalSteps += steps;
    if (convertStepsToMetres(totalSteps) >= lengthM) {
      return { totalSteps, walkedM: lengthM, finishedDate: date };
    }
  }
  return { totalSteps, walkedM: convertStepsToMetres(totalSteps), finishedDate: null };
}

/** Undefined at the end of the trail. */
export function findNextWaypoint(trailKey: TrailKey, walkedM: number): Waypoint | undefined {
  return listWaypoints(trailKey).find((waypoint) => waypoint.distanceM > walkedM);
}

/** The waypoints beyond `fromM`, up to and including `toM`. */
export function listPassedWaypoints(trailKey: TrailKey, fromM: number, toM: number): Waypoint[] {
  return listWaypoints(trailKey).filter(({ distanceM }) => distanceM > fromM && distanceM <= toM);
}

/**
 * Metres a day. `recentSteps` covers the PACE_DAY_COUNT dates before `today`; dates before the
 * group's `firstDate` with steps do not dilute it. Null without steps on a finished day.
 */
export function calculateDailyPaceM(
  recentSteps: number,
  firstDate: IsoDate | null,
  today: IsoDate,
): number | null {
  if (firstDate === null || recentSteps === 0) return null;
  const dayCount = Math.min(PACE_DAY_COUNT, countDaysBetween(firstDate, today));
  return convertStepsToMetres(recentSteps / dayCount) || null;
}

const MAX_ESTIMATE_DAYS = 5 * 365;

/** Null without a pace, or when the result is too far off to be useful. */
export function estimateDayCount(distanceM: number, dailyPaceM: number | null): number | null {
  if (dailyPaceM === null) return null;
  const dayCount = Math.ceil(distanceM / dailyPaceM);
  return dayCount <= MAX_ESTIMATE_DAYS ? dayCount : null;
}

export function estimateArrivalDate(
  remainingM: number,
  dailyPaceM: number | null,
  today: IsoDate,
): IsoDate | null {
  const dayCount = estimateDayCount(remainingM, dailyPaceM);
  return dayCount ? addDays(today, dayCount) : null;
}

/** A date counts for one trail only, so the next trail starts after the day that finished the last. */
export function getNextTrailStartDate(
  previous: { startDate: IsoDate; finishedDate: IsoDate | null } | null,
  today: IsoDate,
): IsoDate {
  if (!previous) return today;
  const { startDate, finishedDate } = previous;
  return getLaterDate(today, finishedDate ? addDays(finishedDate, 1) : startDate);
}
