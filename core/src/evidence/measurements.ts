import { sumBy } from '../collections';
import { getDuration, hasOverlap, type Interval } from './sample';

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

function compareByDuration(first: Measurement, second: Measurement): number {
  return (
    getDuration(first) - getDuration(second) ||
    first.start - second.start ||
    first.value - second.value
  );
}

/**
 * Returns sorted segments without overlaps. Taken shortest first, each measurement adds only what it
 * holds beyond what its interval already has, and raises no segment above its own rate. So a summary
 * beside its parts is worth the larger of the two.
 */
export function removeOverlaps(measurements: readonly Measurement[]): Measurement[] {
  const boundaries = [...new Set(measurements.flatMap(({ start, end }) => [start, end]))].sort(
    (first, second) => first - second,
  );
  const indexByBoundary = new Map(boundaries.map((boundary, index) => [boundary, index]));
  const segments = boundaries
    .slice(1)
    .map((end, index) => ({ start: boundaries[index] ?? end, end, value: 0 }));

  for (const measurement of [...measurements].sort(compareByDuration)) {
    const covered = segments.slice(
      indexByBoundary.get(measurement.start),
      indexByBoundary.get(measurement.end),
    );
    const getCapacity = (segment: Measurement): number =>
      Math.max(0, getRate(measurement) * getDuration(segment) - segment.value);
    const excess = measurement.value - sumValues(covered);
    const totalCapacity = sumBy(covered, getCapacity);
    if (excess <= 0 || totalCapacity === 0) continue;
    for (const segment of covered) segment.value += excess * (getCapacity(segment) / totalCapacity);
  }
  return segments.filter(({ value }) => value > 0);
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

/** Splitting a measurement leaves a floating-point error below this. */
export const ROUNDING_TOLERANCE = 1e-6;

/**
 * Carries each remainder forward: the total is kept, no value exceeds its own ceiling, and appending
 * a measurement changes no earlier one, which keeps a sync's difference small.
 */
export function roundKeepingTotal(measurements: readonly Measurement[]): Measurement[] {
  let remainder = 0;
  return measurements.map((measurement) => {
    const ceiling = Math.ceil(measurement.value - ROUNDING_TOLERANCE);
    const value = Math.max(0, Math.min(ceiling, Math.round(measurement.value + remainder)));
    remainder += measurement.value - value;
    return { ...measurement, value };
  });
}

/** The total of the parts that lie inside `bounds`. */
export function sumWithin(measurements: readonly Measurement[], bounds: Interval): number {
  return sumValues(
    clipMeasurements(
      measurements.filter((measurement) => hasOverlap(measurement, bounds)),
      bounds,
    ),
  );
}
