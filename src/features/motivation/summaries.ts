import type { DistanceUnits } from '@wayfellow/core/contracts/accounts';
import { getWeekEnd, type IsoDate } from '@wayfellow/core/dates';
import { getMetresPerDistanceUnit } from '@wayfellow/core/distanceUnits';
import { calculateChangePercent } from '@wayfellow/core/motivation/improvement';
import {
  getTrailEndpoints,
  getTrailLengthM,
  type TrailKey,
} from '@wayfellow/core/motivation/trailCatalog';
import { findNextWaypoint } from '@wayfellow/core/motivation/trailProgress';
import { t } from 'i18next';
import {
  formatCount,
  formatDate,
  formatDecimal,
  formatDistance,
  formatWaypoint,
} from '@/lib/format';

/** At least 0.1, so that a waypoint that is still ahead never reads as 0.0 away. */
function formatRemainingDistance(metres: number, distanceUnits: DistanceUnits): string {
  return formatDistance(
    Math.max(metres, getMetresPerDistanceUnit(distanceUnits) / 10),
    distanceUnits,
  );
}

export function describeTrailPosition(
  trailKey: TrailKey,
  walkedM: number,
  distanceUnits: DistanceUnits,
): string {
  const next = findNextWaypoint(trailKey, walkedM);
  if (!next)
    return t('motivation:trail.arrived', {
      waypoint: formatWaypoint(getTrailEndpoints(trailKey).end),
    });
  const distance = formatRemainingDistance(next.distanceM - walkedM, distanceUnits);
  return t('motivation:trail.toWaypoint', { distance, waypoint: formatWaypoint(next.name) });
}

const MAX_METRES_WITH_DECIMAL = 100_000;

/** With one decimal where `metres` is not a whole number of kilometres. */
export function formatTargetDistance(metres: number, distanceUnits: DistanceUnits): string {
  return formatDistance(metres, distanceUnits, metres % 1000 === 0 ? 0 : 1);
}

/** Rounds `metres` down, so that it does not reach the target early. */
export function formatDistanceProgress(
  metres: number,
  targetM: number,
  distanceUnits: DistanceUnits,
): string {
  const total = formatTargetDistance(targetM, distanceUnits);
  if (metres >= targetM) return t('motivation:wholeDistance', { total });
  const fractionDigits = metres < MAX_METRES_WITH_DECIMAL ? 1 : 0;
  const scale = 10 ** fractionDigits;
  const value = Math.floor((metres * scale) / getMetresPerDistanceUnit(distanceUnits)) / scale;
  return t('motivation:fraction', { value: formatDecimal(value, fractionDigits), total });
}

export function describeTrailProgress(
  trailKey: TrailKey,
  walkedM: number,
  distanceUnits: DistanceUnits,
): string {
  return formatDistanceProgress(walkedM, getTrailLengthM(trailKey), distanceUnits);
}

export function formatWeek(weekStart: IsoDate): string {
  const last = formatDate(getWeekEnd(weekStart), 'short');
  return t('motivation:recap.dates', { first: formatDate(weekStart, 'short'), last });
}

export function describeWeekChange(week: { steps: number; previousSteps: number }): string {
  if (week.steps === 0) return t('motivation:recap.rest');
  const percent = calculateChangePercent(week.steps, week.previousSteps);
  if (percent === null) return t('motivation:recap.noComparison');
  if (percent === 0) return t('motivation:recap.same');
  const value = formatCount(Math.abs(percent));
  return t(percent > 0 ? 'motivation:recap.more' : 'motivation:recap.fewer', { value });
}
