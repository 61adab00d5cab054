import type { Metric } from '@wayfellow/core/challenges';
import type { DistanceUnits } from '@wayfellow/core/contracts/accounts';
import { MAX_UNREAD_COUNT } from '@wayfellow/core/contracts/feed';
import {
  addDays,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type DayWindow,
  type IsoDate,
} from '@wayfellow/core/dates';
import { getMetresPerDistanceUnit } from '@wayfellow/core/distanceUnits';
import { t } from 'i18next';

// An undefined locale is the phone's own.
const countFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const timeFormat: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };

function createDateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
}

const dateFormats = {
  weekdayInitial: createDateFormat({ weekday: 'narrow' }),
  weekday: createDateFormat({ weekday: 'short' }),
  month: createDateFormat({ month: 'long' }),
  short: createDateFormat({ day: 'numeric', month: 'short' }),
  shortWithYear: createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
  medium: createDateFormat({ weekday: 'short', day: 'numeric', month: 'short' }),
  long: createDateFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
  withYear: createDateFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
};

export function formatCount(count: number): string {
  return countFormat.format(count);
}

export function formatDecimal(value: number, fractionDigits: number): string {
  return value.toLocaleString(undefined, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

export function formatDistance(
  metres: number,
  distanceUnits: DistanceUnits,
  fractionDigits = 1,
): string {
  const value = formatDecimal(metres / getMetresPerDistanceUnit(distanceUnits), fractionDigits);
  return t(distanceUnits === 'km' ? 'units.kilometres' : 'units.miles', { value });
}

export function formatSteps(steps: number): string {
  return t('units.steps', { count: steps, value: formatCount(steps) });
}

export function formatPoints(points: number): string {
  return t('units.points', { count: points, value: formatCount(points) });
}

/** A shorter distance is not worth a line of its own. */
export const MIN_DISPLAYED_DISTANCE_M = 10;

/** For every distance that is compared with a target, and for the target itself. */
export const DISTANCE_FRACTION_DIGITS = 2;

export function formatMetricValue(
  value: number,
  metric: Metric,
  distanceUnits: DistanceUnits,
): string {
  return metric === 'steps'
    ? formatSteps(value)
    : formatDistance(value, distanceUnits, DISTANCE_FRACTION_DIGITS);
}

/** The viewer's own steps, which read as pushes for a member who counts those. */
export function formatOwnSteps(steps: number): string {
  return t('ownSteps', { ns: 'challenges', count: steps, value: formatCount(steps) });
}

export function formatOwnValue(
  value: number,
  metric: Metric,
  distanceUnits: DistanceUnits,
): string {
  return metric === 'steps'
    ? formatOwnSteps(value)
    : formatMetricValue(value, metric, distanceUnits);
}

export function formatDate(date: IsoDate, style: keyof typeof dateFormats): string {
  return dateFormats[style].format(new Date(date));
}

/** The phone's calendar date at an instant. For display only: the server defines scoring days. */
export function toLocalDate(instant: number | string): IsoDate {
  const date = new Date(instant);
  return new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 10);
}

export function formatTime(instant: number | string): string {
  return new Date(instant).toLocaleTimeString(undefined, timeFormat);
}

export function formatTimeAgo(instant: number | string, now: number): string {
  const elapsedMs = now - new Date(instant).getTime();
  if (elapsedMs < MINUTE_MS) return t('timeAgo.now');
  if (elapsedMs < HOUR_MS)
    return t('timeAgo.minutes', { count: Math.floor(elapsedMs / MINUTE_MS) });
  if (elapsedMs < DAY_MS) return t('timeAgo.hours', { count: Math.floor(elapsedMs / HOUR_MS) });
  return t('timeAgo.days', { count: Math.floor(elapsedMs / DAY_MS) });
}

/** The instant at which the phone's own clock shows `hour` on `date`. */
export function getLocalInstant(date: IsoDate, hour: number): number {
  const day = new Date(date);
  return new Date(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), hour).getTime();
}

export function getLocalDay(instant: number): DayWindow {
  const date = toLocalDate(instant);
  return { date, start: getLocalInstant(date, 0), end: getLocalInstant(addDays(date, 1), 0) };
}

export function formatUnreadCount(count: number): string {
  return count < MAX_UNREAD_COUNT ? formatCount(count) : `${formatCount(MAX_UNREAD_COUNT - 1)}+`;
}
