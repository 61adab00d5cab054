import type { User } from '@wayfellow/core/contracts/accounts';
import { getLocales } from 'expo-localization';

export function getDefaultUnits(): Pick<User, 'units' | 'distanceUnits'> {
  const [{ measurementSystem }] = getLocales();
  if (measurementSystem === 'us') return { units: 'lb', distanceUnits: 'mi' };
  if (measurementSystem === 'uk') return { units: 'st', distanceUnits: 'mi' };
  return { units: 'kg', distanceUnits: 'km' };
}
