import type { Units } from '../contracts/accounts';

/** Both limits are inclusive, in whole grams. */
export interface GramRange {
  min: number;
  max: number;
}

export const WEIGHT_RANGE: GramRange = { min: 30_000, max: 300_000 };

const GRAMS_PER_UNIT: Record<Units, number> = { kg: 1000, lb: 453.59237 };

export function toGrams(value: number, units: Units): number {
  return Math.round(value * GRAMS_PER_UNIT[units]);
}

export function fromGrams(grams: number, units: Units): number {
  return grams / GRAMS_PER_UNIT[units];
}

export function isInRange(grams: number, range: GramRange): boolean {
  return grams >= range.min && grams <= range.max;
}

function roundToFractionDigits(grams: number, units: Units, fractionDigits: number): number {
  return toGrams(Number(fromGrams(grams, units).toFixed(fractionDigits)), units);
}

/** 1, or 2 for a weight that can only have been typed with two decimals in `units`. */
export function countFractionDigits(grams: number, units: Units): number {
  return [1, 2].find((digits) => roundToFractionDigits(grams, units, digits) === grams) ?? 1;
}

/** Narrows `range` to whole tenths of `units`, so that both limits are valid as displayed. */
export function narrowToTenths({ min, max }: GramRange, units: Units): GramRange {
  // A typed value is rounded to whole grams, so it may lie up to half a gram outside the range.
  return {
    min: toGrams(Math.ceil(fromGrams(min - 0.5, units) * 10) / 10, units),
    max: toGrams(Math.floor(fromGrams(max + 0.5, units) * 10) / 10, units),
  };
}

const WEIGHT_PATTERN = /^(\d+)(?:[.,](\d{0,2}))?\s*(?:(kgs?|kilos?)|(lbs?|pounds?))?$/i;

/** Reads `81,4`, `81.4 kg` or `180 lb` as grams; a typed unit overrides `defaultUnits`. */
export function parseGrams(text: string, defaultUnits: Units): number | undefined {
  const match = WEIGHT_PATTERN.exec(text.trim());
  if (!match) return undefined;
  const [, integerPart, fractionPart = '', kgSuffix, lbSuffix] = match;
  const value = Number(`${integerPart}.${fractionPart}`);
  if (kgSuffix) return toGrams(value, 'kg');
  return toGrams(value, lbSuffix ? 'lb' : defaultUnits);
}
