import type { Units } from '../contracts/accounts';

/** Both limits are inclusive, in whole grams. */
export interface GramRange {
  min: number;
  max: number;
}

/** Units in which a weight is one number. */
type DecimalUnits = Exclude<Units, 'st'>;

export const WEIGHT_RANGE: GramRange = { min: 30_000, max: 300_000 };

const GRAMS_PER_UNIT: Record<DecimalUnits, number> = { kg: 1000, lb: 453.59237 };
const POUNDS_PER_STONE = 14;

/** Stones are calculated in pounds. */
export function toDecimalUnits(units: Units): DecimalUnits {
  return units === 'st' ? 'lb' : units;
}

export function toGrams(value: number, units: DecimalUnits): number {
  return Math.round(value * GRAMS_PER_UNIT[units]);
}

export function fromGrams(grams: number, units: DecimalUnits): number {
  return grams / GRAMS_PER_UNIT[units];
}

/** The value in `units` with one decimal, which is the precision of every screen. */
export function toDisplayValue(grams: number, units: DecimalUnits): number {
  return Math.round(fromGrams(grams * 10, units)) / 10;
}

/** `pounds` has one decimal and is below 14. */
export function toStonesAndPounds(grams: number): { stones: number; pounds: number } {
  const poundTenths = Math.round(fromGrams(grams * 10, 'lb'));
  const tenthsPerStone = POUNDS_PER_STONE * 10;
  return {
    stones: Math.floor(poundTenths / tenthsPerStone),
    pounds: (poundTenths % tenthsPerStone) / 10,
  };
}

export function isInRange(grams: number, range: GramRange): boolean {
  return grams >= range.min && grams <= range.max;
}

/** The lowest goal, 30 kg, is displayed as 66.1 lb, which is 18 g out of range when typed. */
export function roundUpToMinimum(grams: number): number {
  const displayedMinimum = toGrams(toDisplayValue(WEIGHT_RANGE.min, 'lb'), 'lb');
  return grams === displayedMinimum ? WEIGHT_RANGE.min : grams;
}

/** Narrows `range` to whole tenths of `units`, so that both limits are valid as displayed. */
export function narrowToTenths({ min, max }: GramRange, units: DecimalUnits): GramRange {
  // A typed value is rounded to whole grams, so it may lie up to half a gram outside the range.
  return {
    min: toGrams(Math.ceil(fromGrams(min - 0.5, units) * 10) / 10, units),
    max: toGrams(Math.floor(fromGrams(max + 0.5, units) * 10) / 10, units),
  };
}

const DECIMAL_PATTERN = /^(\d+(?:[.,]\d{0,2})?)\s*(?:(kgs?|kilos?)|(lbs?|pounds?))?$/i;
const STONES_PATTERN =
  /^(\d+)(?:\s*(st|stones?)\s*|\s+|$)(?:(\d+(?:[.,]\d{0,2})?)\s*(?:lbs?|pounds?)?)?$/i;

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function parseStones(text: string, defaultUnits: Units): number | undefined {
  const match = STONES_PATTERN.exec(text);
  if (!match) return undefined;
  const [, stones, stoneSuffix, poundText = '0'] = match;
  const pounds = parseDecimal(poundText);
  if ((!stoneSuffix && defaultUnits !== 'st') || pounds >= POUNDS_PER_STONE) return undefined;
  return toGrams(Number(stones) * POUNDS_PER_STONE + pounds, 'lb');
}

function parseKilogramsOrPounds(text: string, defaultUnits: Units): number | undefined {
  const match = DECIMAL_PATTERN.exec(text);
  if (!match) return undefined;
  const [, valueText = '', kgSuffix, lbSuffix] = match;
  const value = parseDecimal(valueText);
  if (kgSuffix) return toGrams(value, 'kg');
  if (lbSuffix) return toGrams(value, 'lb');
  // In stones, `12.7` is ambiguous: 12 st 7 lb or 12 st 9.8 lb.
  return defaultUnits === 'st' ? undefined : toGrams(value, defaultUnits);
}

/** Reads `81,4`, `81.4 kg`, `180 lb` or `12 st 7` as grams; a typed unit overrides `defaultUnits`. */
export function parseGrams(text: string, defaultUnits: Units): number | undefined {
  const trimmedText = text.trim();
  return (
    parseStones(trimmedText, defaultUnits) ?? parseKilogramsOrPounds(trimmedText, defaultUnits)
  );
}
