import type { Units } from '@wayfellow/core/contracts/accounts';
import { getLocales } from 'expo-localization';

/** Both the US and the UK system measure distance in miles, which go with lb. */
export function getDefaultUnits(): Units {
  const [{ measurementSystem }] = getLocales();
  return measurementSystem === 'us' || measurementSystem === 'uk' ? 'lb' : 'kg';
}
