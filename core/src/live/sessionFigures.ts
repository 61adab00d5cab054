import type { ActivityTotals } from '../evidence/dayTotals';
import { convertStepsToMetres, exceedsSpeed, hasImplausibleStride } from '../evidence/sample';
import type { DatedTotals, LiveSession } from './session';

const MIN_PACE_DISTANCE_M = 100;

/** The day's totals once this session is verified, with what a sync already saw counted once. */
export function estimateDayTotals(session: LiveSession, verified: DatedTotals): ActivityTotals {
  const baseline = session.dayBaseline;
  if (baseline?.date !== verified.date) return verified;
  // Without a usable track, as on a treadmill, the server will estimate the distance from the steps.
  const estimatedM = hasImplausibleStride(session) ? convertStepsToMetres(session.steps) : 0;
  const distanceM = Math.max(session.distanceM, estimatedM);
  return {
    steps: Math.max(verified.steps, Math.round(baseline.steps + session.steps)),
    distanceM: Math.max(verified.distanceM, Math.round(baseline.distanceM + distanceM)),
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
