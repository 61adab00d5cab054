import type { DistanceUnits } from '@wayfellow/core/contracts/accounts';
import type { Challenge } from '@wayfellow/core/contracts/scores';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wayfellow/core/dates';
import { getMetresPerDistanceUnit } from '@wayfellow/core/distanceUnits';
import { t } from 'i18next';
import { DISTANCE_FRACTION_DIGITS } from './format';

/** In steps or metres, as the challenge's metric says. */
interface RoundedProgress {
  value: number;
  target: number;
  remaining: number;
}

/** Rounds to the precision shown, without letting an unreached target look reached. */
export function roundProgress(
  { metric, target, verifiedValue }: Pick<Challenge, 'metric' | 'target' | 'verifiedValue'>,
  distanceUnits: DistanceUnits,
): RoundedProgress {
  const increment =
    metric === 'steps'
      ? 1
      : getMetresPerDistanceUnit(distanceUnits) / 10 ** DISTANCE_FRACTION_DIGITS;
  const targetIncrements = Math.round(target / increment);
  const maxIncrements = verifiedValue < target ? targetIncrements - 1 : Infinity;
  const valueIncrements = Math.min(Math.round(verifiedValue / increment), maxIncrements);
  return {
    value: valueIncrements * increment,
    target: targetIncrements * increment,
    remaining: Math.max(0, targetIncrements - valueIncrements) * increment,
  };
}

/** Rounded down, so that an unreached target is never 100%. */
export function formatProgressPercent(value: number, target: number): string {
  return t('percent', { ns: 'challenges', percent: Math.floor((100 * value) / target) });
}

/** Days include the current one, as people count them; hours are rounded down. */
export function getTimeLeft(
  endsAt: string,
  now: number,
): { unit: 'minutes' | 'hours' | 'days'; count: number } {
  const remainingMs = Math.max(0, Date.parse(endsAt) - now);
  if (remainingMs > DAY_MS) return { unit: 'days', count: Math.ceil(remainingMs / DAY_MS) };
  if (remainingMs >= HOUR_MS) return { unit: 'hours', count: Math.floor(remainingMs / HOUR_MS) };
  return { unit: 'minutes', count: Math.ceil(remainingMs / MINUTE_MS) };
}
