import type { DistanceUnits } from './contracts/accounts';

export const METRES_PER_MILE = 1609.344;

export function getMetresPerDistanceUnit(distanceUnits: DistanceUnits): number {
  return distanceUnits === 'km' ? 1000 : METRES_PER_MILE;
}
