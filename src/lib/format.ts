import type { Metric } from '@wayfellow/core/challenges';
import type { DistanceUnits } from '@wayfellow/core/contracts/accounts';
import { MAX_UNREAD_COUNT } from '@wayfellow/core/contracts/feed';
import {
  addDays,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toUtcDate,
  type DayWindow,
  type IsoDate,
} from '@wayfellow/core/dates';
import { getMetresPerDistanceUnit } from '@wayfellow/core/distanceUnits';
import { t } from 'i18next';
import { DateTime } from 'luxon';
import { activeLocale } from '@/locales/activeLocale';
import { getLocalZone, toWallTime } from './timeZone';

// Hermes has no Intl.ListFormat or RelativeTimeFormat, and no dependable compact or unit notation.
// Those formats are patterns in the catalogues.

const TIME_STYLE: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };

const DATE_STYLES = {
  weekdayInitial: { weekday: 'narrow' },
  weekday: { weekday: 'short' },
  month: { month: 'long' },
  short: { day: 'numeric', month: 'short' },
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  withYear: { day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Keyed by tag and options, because creating a format is slow.
const numberFormats: Record<string, Intl.NumberFormat> = {};
const dateFormats: Record<string, Intl.DateTimeFormat> = {};

function formatNumber(value: number, options: Intl.NumberFormatOptions): string {
  const { formatTag } = activeLocale.getState();
  const key = `${formatTag} ${JSON.stringify(options)}`;
  numberFormats[key] ??= new Intl.NumberFormat(formatTag, options);
  return numberFormats[key].format(value);
}

export function formatCount(count: number): string {
  return formatNumber(count, { maximumFractionDigits: 0 });
}

export function formatDecimal(value: number, fractionDigits: number): string {
  return formatNumber(value, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** For a text field: no digit grouping, and at most two decimals. */
export function formatInputNumber(value: number, minimumFractionDigits = 0): string {
  return formatNumber(value, {
    minimumFractionDigits,
    maximumFractionDigits: 2,
    useGrouping: false,
  });
}

export function formatPercent(fraction: number): string {
  return formatNumber(fraction, { style: 'percent' });
}

/** "5th", "5.º" or "5.". */
export function formatOrdinal(position: number): string {
  return t('position', { count: position, ordinal: true, value: formatCount(position) });
}

const INITIAL_I_SOUND_PATTERN = /^h?[ií](?![aeou])/i;

/** "Ana, Ben and Cleo". */
export function formatList([firstItem = '', ...otherItems]: readonly string[]): string {
  return otherItems.reduce((first, second, index) => {
    const endKey = INITIAL_I_SOUND_PATTERN.test(second) ? 'list.endBeforeI' : 'list.end';
    return t(index === otherItems.length - 1 ? endKey : 'list.middle', { first, second });
  }, firstItem);
}

/** `name` is a waypoint's name in `core`. */
export function formatWaypoint(name: string): string {
  return t(name, { ns: 'waypoints', defaultValue: name });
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

/** A total that includes the viewer's steps, and so names pushes too for a member who counts those. */
export function formatGroupSteps(steps: number): string {
  return t('units.groupSteps', { count: steps, value: formatCount(steps) });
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

function formatInUtc(epochMs: number, options: Intl.DateTimeFormatOptions): string {
  const { formatTag } = activeLocale.getState();
  const key = `${formatTag} ${JSON.stringify(options)}`;
  dateFormats[key] ??= new Intl.DateTimeFormat(formatTag, { ...options, timeZone: 'UTC' });
  return dateFormats[key].format(epochMs);
}

export function formatDate(date: IsoDate, style: keyof typeof DATE_STYLES): string {
  return formatInUtc(Date.parse(date), DATE_STYLES[style]);
}

/** The phone's calendar date at an instant. For display only: the server defines scoring days. */
export function toLocalDate(instant: number | string): IsoDate {
  return toUtcDate(toWallTime(instant));
}

export function formatTime(instant: number | string): string {
  return formatInUtc(toWallTime(instant), TIME_STYLE);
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
  return DateTime.fromISO(date, { zone: getLocalZone() }).set({ hour }).toMillis();
}

export function getLocalDay(instant: number): DayWindow {
  const date = toLocalDate(instant);
  return { date, start: getLocalInstant(date, 0), end: getLocalInstant(addDays(date, 1), 0) };
}

export function formatUnreadCount(count: number): string {
  return count < MAX_UNREAD_COUNT ? formatCount(count) : `${formatCount(MAX_UNREAD_COUNT - 1)}+`;
}
