import { sumBy } from '../collections';
import { SECOND_MS } from '../dates';
import type { Measurement } from '../evidence/measurements';
import type { LocationFix } from './readings';

type Position = Pick<LocationFix, 'at' | 'latitude' | 'longitude'> & { accuracyM: number };

/**
 * Turns fixes into legs: straight lines between averaged positions, each long enough to stand out
 * from the noise. Adding up the distances between raw fixes would count the noise as walking.
 */
export interface GpsTrack {
  lastFix: Position;
  hasDroppedFix: boolean;
  /** The fixes that the next position is averaged from. */
  window: Position[];
  /** Where the next leg starts. */
  anchor: Position | null;
  /** Null while the member stands still. `value` is in metres. */
  lastLeg: Measurement | null;
}

interface TrackUpdate {
  track: GpsTrack | null;
  legs: Measurement[];
}

const METRES_PER_DEGREE = 111_195;
const MAX_ACCURACY_M = 30;
const MIN_WINDOW_MS = 10 * SECOND_MS;
const MIN_WINDOW_FIXES = 5;
const MIN_LEG_M = 20;
/** The first leg after a standstill must be longer, because a resting position drifts. */
const STANDSTILL_LEG_FACTOR = 1.75;
const STANDSTILL_AFTER_MS = 45 * SECOND_MS;
const MAX_FIX_GAP_MS = 15 * SECOND_MS;
const JUMP_TOLERANCE_M = 40;
const BRISK_METRES_PER_SECOND = 2.5;
const MAX_SPEED_GAIN_METRES_PER_SECOND = 15;

/** Wraps at the antimeridian. */
function getLongitudeDifference(from: Position, to: Position): number {
  return ((to.longitude - from.longitude + 540) % 360) - 180;
}

/** A flat projection, which is exact enough at the length of a leg. */
function measureDistanceM(from: Position, to: Position): number {
  const eastDegrees = getLongitudeDifference(from, to) * Math.cos((from.latitude * Math.PI) / 180);
  return Math.hypot(eastDegrees, to.latitude - from.latitude) * METRES_PER_DEGREE;
}

function createLeg(from: Position, to: Position): Measurement {
  return { start: from.at, end: to.at, value: measureDistanceM(from, to) };
}

function averageWindow({ window, lastFix }: GpsTrack): Position {
  function getMean(getValue: (fix: Position) => number): number {
    return sumBy(window, getValue) / window.length;
  }
  return {
    at: Math.round(getMean((fix) => fix.at)),
    latitude: getMean((fix) => fix.latitude),
    longitude: lastFix.longitude + getMean((fix) => getLongitudeDifference(lastFix, fix)),
    accuracyM: getMean((fix) => fix.accuracyM),
  };
}

/** Speeding up is believed only between consecutive fixes, never across a gap or a dropped fix. */
function isReachable({ lastFix, lastLeg, hasDroppedFix }: GpsTrack, fix: Position): boolean {
  const gapMs = fix.at - lastFix.at;
  const recentSpeed = lastLeg ? (lastLeg.value * SECOND_MS) / (lastLeg.end - lastLeg.start) : 0;
  const maxSpeed =
    hasDroppedFix || gapMs > MAX_FIX_GAP_MS
      ? Math.max(recentSpeed, BRISK_METRES_PER_SECOND)
      : recentSpeed + MAX_SPEED_GAIN_METRES_PER_SECOND;
  return measureDistanceM(lastFix, fix) <= JUMP_TOLERANCE_M + (maxSpeed * gapMs) / SECOND_MS;
}

function closeWindow(track: GpsTrack): TrackUpdate {
  const position = averageWindow(track);
  const { anchor, lastLeg } = track;
  if (!anchor) return { track: { ...track, window: [], anchor: position }, legs: [] };

  const leg = createLeg(anchor, position);
  const noiseM = Math.max(MIN_LEG_M, anchor.accuracyM + position.accuracyM);
  if (leg.value >= noiseM * (lastLeg ? 1 : STANDSTILL_LEG_FACTOR)) {
    return { track: { ...track, window: [], anchor: position, lastLeg: leg }, legs: [leg] };
  }

  const standstillLimit = position.at - STANDSTILL_AFTER_MS;
  if (anchor.at >= standstillLimit) return { track: { ...track, window: [] }, legs: [] };
  // Advancing the anchor's time keeps the next leg from being spread over the whole rest.
  const restingAnchor = { ...anchor, at: standstillLimit };
  return { track: { ...track, window: [], anchor: restingAnchor, lastLeg: null }, legs: [] };
}

function startTrack(fix: Position): GpsTrack {
  return { lastFix: fix, hasDroppedFix: false, window: [fix], anchor: null, lastLeg: null };
}

/** The part leg since the anchor, which counts only if the member was moving. */
export function endTrack(track: GpsTrack | null): Measurement[] {
  return track?.anchor && track.lastLeg ? [createLeg(track.anchor, track.lastFix)] : [];
}

export function addFix(track: GpsTrack | null, locationFix: LocationFix): TrackUpdate {
  const { at, latitude, longitude, accuracyM, isMocked } = locationFix;
  if (isMocked || accuracyM === null || accuracyM > MAX_ACCURACY_M) return { track, legs: [] };
  const fix = { at, latitude, longitude, accuracyM };
  if (!track) return { track: startTrack(fix), legs: [] };
  if (at <= track.lastFix.at) return { track, legs: [] };

  if (!isReachable(track, fix)) {
    // When a jump lasts, either side may be the true one, so measuring restarts beyond it.
    return at - track.lastFix.at > MAX_FIX_GAP_MS
      ? { track: startTrack(fix), legs: endTrack(track) }
      : { track: { ...track, hasDroppedFix: true }, legs: [] };
  }

  const window = [...track.window, fix];
  const extendedTrack = { ...track, lastFix: fix, hasDroppedFix: false, window };
  const windowMs = at - (track.window[0]?.at ?? at);
  return window.length >= MIN_WINDOW_FIXES && windowMs >= MIN_WINDOW_MS
    ? closeWindow(extendedTrack)
    : { track: extendedTrack, legs: [] };
}
