import type { Units } from '@wayfellow/core/contracts/accounts';
import { MAX_WEEKLY_LOSS_GRAMS } from '@wayfellow/core/weight/goal';
import {
  countFractionDigits,
  fromGrams,
  narrowToTenths,
  type GramRange,
} from '@wayfellow/core/weight/grams';
import { t } from 'i18next';
import { formatDecimal } from '@/lib/format';

/** By default a weight is shown as it was typed; pass `fractionDigits` for a derived one. */
export function formatGrams(
  grams: number,
  units: Units,
  fractionDigits: number = countFractionDigits(grams, units),
): string {
  const value = formatDecimal(fromGrams(grams, units), fractionDigits);
  return t(`value.${units}`, { ns: 'weight', value });
}

export function formatRange(range: GramRange, units: Units): { min: string; max: string } {
  const { min, max } = narrowToTenths(range, units);
  return { min: formatGrams(min, units), max: formatGrams(max, units) };
}

/** "1 kg" or "2.2 lb". */
export function formatWeeklyLimit(units: Units): string {
  return formatGrams(MAX_WEEKLY_LOSS_GRAMS, units, units === 'kg' ? 0 : 1);
}

export function toInputText(grams: number, units: Units): string {
  return fromGrams(grams, units).toFixed(countFractionDigits(grams, units));
}
