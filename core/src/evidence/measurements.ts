import { groupBy, sumBy } from '../collections';
import type { Interval } from './sample';

/** A quantity, steps or metres, spread evenly over an interval of positive length. */
export interface Measurement extends Interval {
  value: number;
}

function getRate({ start, end, value }: Measurement): number {
  return value / (end - start);
}

export function sumValues(measurements: readonly Measurement[]): number {
  return sumBy(measurements, (measurement) => measurement.value);
}

/** The parts that lie inside `bounds`, with their values in proportion to time. */
export function clipMeasurements(
  measurements: readonly Measurement[],
  bounds: Interval,
): Measurement[] {
  return measurements.flatMap((measurement) => {
    const start = Math.max(measurement.start, bounds.start);
    const end = Math.min(measurement.end, bounds.end);
    const fraction = (end - start) / (measurement.end - measurement.start);
    return end > start ? [{ start, end, value: measurement.value * fraction }] : [];
  });
}

/** Returns sorted segments without overlaps. Time covered twice counts once, at the higher rate. */
export function removeOverlaps(measurements: readonly Measurement[]): Measurement[] {
  const boundaries = [...new Set(measurements.flatMap(({ start, end }) => [start, end]))].sort(
    (first, second) => first - second,
  );
  const measurementsByStart = groupBy(measurements, (measurement) => measurement.start);
  const segments: Measurement[] = [];
  let active: Measurement[] = [];

  for (const [index, start] of boundaries.entries()) {
    const end = boundaries[index + 1];
    active = active
      .filter((measurement) => measurement.end > start)
      .concat(measurementsByStart.get(start) ?? []);
    if (end === undefined || active.length === 0) continue;
    const fastest = active.reduce((best, other) => (getRate(other) > getRate(best) ? other : best));
    segments.push(...clipMeasurements([fastest], { start, end }));
  }
  return segments;
}

/** Joins overlapping and touching measurements into one each. */
export function mergeMeasurements(measurements: readonly Measurement[]): Measurement[] {
  const merged: Measurement[] = [];
  for (const segment of removeOverlaps(measurements)) {
    const previous = merged.at(-1);
    if (previous?.end === segment.start) {
      previous.end = segment.end;
      previous.value += segment.value;
    } else {
      merged.push(segment);
    }
  }
  return merged;
}

/** Rounds by largest remainder: the total is kept, and no value moves by 1 or more. */
export function roundKeepingTotal(measurements: readonly Measurement[]): Measurement[] {
  const floorTotal = sumBy(measurements, ({ value }) => Math.floor(value));
  const roundedUpCount = Math.round(sumValues(measurements)) - floorTotal;
  const byRemainder = [...measurements].sort(
    (first, second) => (second.value % 1) - (first.value % 1),
  );
  const roundedUp = new Set(byRemainder.slice(0, roundedUpCount));
  return measurements.map((measurement) => ({
    ...measurement,
    value: Math.floor(measurement.value) + (roundedUp.has(measurement) ? 1 : 0),
  }));
}
