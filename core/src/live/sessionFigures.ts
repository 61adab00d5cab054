import type { ActivityTotals } from '../evidence/dayTotals';
import { exceedsSpeed } from '../evidence/sample';
import type { DatedTotals, LiveSession } from './session';

const MIN_PACE_DISTANCE_M = 100;

/** The day's totals once this session is verified, with what a sync already saw counted once. */
export function estimateDayTotals(session: LiveSession, verified: DatedTotals): ActivityTotals {
  const baseline = session.dayBaseline;
  if (baseline?.date !== verified.date) return verified;
  return {
    steps: Math.max(verified.steps, Math.round(baseline.steps + session.steps)),
    distanceM: Math.max(verified.distanceM, Math.round(baseline.distanceM + session.distanceM)),
  };
}

/** Null while the distance is too short to give a steady figure. */
export function getPaceMsPerMetre(activeMs: number, distanceM: number): number | null {
  return distanceM < MIN_PACE_DISTANCE_M ? null : activeMs / distanceM;
}

export function getTimeWithoutStepsMs({ status, updatedAt, stepTiming }: LiveSession): number {
  return status === 'running' ? updatedAt - stepTiming.lastReadingAt : 0;
}

export function isAboveWalkingSpeed({ track }: LiveSession): boolean {
  const leg = track?.lastLeg;
  return leg ? exceedsSpeed({ ...leg, steps: 0, distanceM: leg.value }) : false;
}
