import { sumBy } from '../collections';
import type { LocationFix } from './readings';

export type Position = Pick<LocationFix, 'at' | 'latitude' | 'longitude'> & { accuracyM: number };

const METRES_PER_DEGREE = 111_195;

/** Wraps at the antimeridian. */
function getLongitudeDifference(from: Position, to: Position): number {
  return ((to.longitude - from.longitude + 540) % 360) - 180;
}

/** A flat projection, which is exact enough at the length of a leg. */
export function measureDistanceM(from: Position, to: Position): number {
  const eastDegrees = getLongitudeDifference(from, to) * Math.cos((from.latitude * Math.PI) / 180);
  return Math.hypot(eastDegrees, to.latitude - from.latitude) * METRES_PER_DEGREE;
}

/** Longitudes are averaged as differences from the nearby `reference`, which handles the antimeridian. */
export function averagePositions(positions: readonly Position[], reference: Position): Position {
  function getMean(getValue: (position: Position) => number): number {
    return sumBy(positions, getValue) / positions.length;
  }
  return {
    at: Math.round(getMean((position) => position.at)),
    latitude: getMean((position) => position.latitude),
    longitude:
      reference.longitude + getMean((position) => getLongitudeDifference(reference, position)),
    accuracyM: getMean((position) => position.accuracyM),
  };
}
