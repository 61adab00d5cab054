import type { Units } from '@wayfellow/core/contracts/accounts';
import type { IsoDate } from '@wayfellow/core/dates';
import { MAX_WEEKLY_LOSS_GRAMS } from '@wayfellow/core/weight/goal';
import {
  narrowToTenths,
  toDecimalUnits,
  toDisplayValue,
  toStonesAndPounds,
  type GramRange,
} from '@wayfellow/core/weight/grams';
import type { DatedWeight } from '@wayfellow/core/weight/trend';
import { t } from 'i18next';
import { formatDate, formatDecimal, formatInputNumber } from '@/lib/format';

/** A difference between weights, which a member who uses stones reads in pounds. */
export function formatDifference(grams: number, units: Units, fractionDigits = 1): string {
  const decimalUnits = toDecimalUnits(units);
  const value = formatDecimal(toDisplayValue(grams, decimalUnits), fractionDigits);
  return t(`value.${decimalUnits}`, { ns: 'weight', value });
}

/** Always with one decimal. */
export function formatGrams(grams: number, units: Units): string {
  if (units !== 'st') return formatDifference(grams, units);
  const { stones, pounds } = toStonesAndPounds(grams);
  return t('value.st', { ns: 'weight', stones, pounds: formatDecimal(pounds, 1) });
}

/** A difference with its sign, unless it rounds to zero. */
export function formatChange(grams: number, units: Units): string {
  const amount = formatDifference(Math.abs(grams), units);
  if (toDisplayValue(Math.abs(grams), toDecimalUnits(units)) === 0) return amount;
  return t(grams < 0 ? 'value.loss' : 'value.gain', { ns: 'weight', amount });
}

export function formatRange(range: GramRange, units: Units): { min: string; max: string } {
  const { min, max } = narrowToTenths(range, toDecimalUnits(units));
  return { min: formatGrams(min, units), max: formatGrams(max, units) };
}

/** "1 kg" or "2.2 lb". */
export function formatWeeklyLimit(units: Units): string {
  return formatDifference(MAX_WEEKLY_LOSS_GRAMS, units, units === 'kg' ? 0 : 1);
}

/** "Today", or the date, with its year if that is not the current one. */
export function formatEntryDate(date: IsoDate, today: IsoDate): string {
  if (date === today) return t('weighIns.today', { ns: 'weight' });
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'shortWithYear');
}

export function describeConflict(weight: DatedWeight, entry: DatedWeight, units: Units): string {
  return t('conflict.message', {
    ns: 'weight',
    difference: formatDifference(Math.abs(weight.grams - entry.grams), units),
    weight: formatGrams(entry.grams, units),
    date: formatDate(entry.date, 'short'),
  });
}

export function toInputText(grams: number, units: Units): string {
  if (units !== 'st') return formatInputNumber(toDisplayValue(grams, units), 1);
  const { stones, pounds } = toStonesAndPounds(grams);
  return `${stones} st ${formatInputNumber(pounds, 1)}`;
}
