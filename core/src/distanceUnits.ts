import type { Units } from './contracts/accounts';

export const METRES_PER_MILE = 1609.344;

export function getMetresPerDistanceUnit(units: Units): number {
  return units === 'kg' ? 1000 : METRES_PER_MILE;
}
