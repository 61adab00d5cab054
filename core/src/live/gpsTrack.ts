import { SECOND_MS } from '../dates';
import type { Measurement } from '../evidence/measurements';
import { getDuration } from '../evidence/sample';
import { averagePositions, measureDistanceM, type Position } from './positions';
import type { LocationFix } from './readings';

/**
 * Turns fixes into legs: straight lines between averaged positions, each long enough to stand out
 * from the noise. Adding up the distances between raw fixes would count the noise as walking.
 */
export interface GpsTrack {
  lastFix: Position;
  hasDroppedFix: boolean;
  /** The pedometer is counting, so a short first leg is not drift. */
  hasRecentSteps: boolean;
  /** The fixes that the next position is averaged from. */
  window: Position[];
  /** The fixes of the last `MIN_WINDOW_MS`, whose moving average locates a turn. */
  recentFixes: Position[];
  /** The moving average that has been farthest from `previousAnchor`. */
  apex: Position | null;
  /** Where the next leg starts. */
  anchor: Position | null;
  /** Where `lastLeg` started, or `anchor` after a turn. */
  previousAnchor: Position | null;
  /** Null while the member stands still. `value` is in metres. */
  lastLeg: Measurement | null;
}

interface TrackUpdate<Track = GpsTrack | null> {
  track: Track;
  legs: Measurement[];
}

const MAX_ACCURACY_M = 30;
const MIN_WINDOW_MS = 10 * SECOND_MS;
const MIN_WINDOW_FIXES = 5;
const MIN_LEG_M = 20;
/** The first leg after a standstill must be longer, because a resting position drifts. */
const STANDSTILL_LEG_FACTOR = 1.75;
const STANDSTILL_AFTER_MS = 45 * SECOND_MS;
/** A member has turned back after retracing this share of the shortest leg. */
const TURN_LEG_FACTOR = 0.6;
const MAX_FIX_GAP_MS = 15 * SECOND_MS;
const JUMP_TOLERANCE_M = 40;
const BRISK_METRES_PER_SECOND = 2.5;
const MAX_SPEED_GAIN_METRES_PER_SECOND = 15;

function createLeg(from: Position, to: Position): Measurement {
  return { start: from.at, end: to.at, value: measureDistanceM(from, to) };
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

function getMinLegM({ lastLeg, hasRecentSteps }: GpsTrack, from: Position, to: Position): number {
  const noiseM = Math.max(MIN_LEG_M, from.accuracyM + to.accuracyM);
  return noiseM * (lastLeg || hasRecentSteps ? 1 : STANDSTILL_LEG_FACTOR);
}

/** Ends a leg where the member turned back. A straight leg would cut most of a lap on a short path. */
function detectTurn(track: GpsTrack): TrackUpdate<GpsTrack> {
  const { anchor, previousAnchor: origin, apex } = track;
  if (!anchor || !origin || track.recentFixes.length < MIN_WINDOW_FIXES) return { track, legs: [] };
  const position = averagePositions(track.recentFixes, track.lastFix);
  const distanceM = measureDistanceM(origin, position);
  if (!apex || distanceM >= measureDistanceM(origin, apex)) {
    return { track: { ...track, apex: position }, legs: [] };
  }

  const outward = createLeg(origin, apex);
  const minLegM = getMinLegM(track, origin, apex);
  const isMoving = track.hasRecentSteps || outward.value >= minLegM;
  if (!isMoving || outward.value - distanceM < minLegM * TURN_LEG_FACTOR) {
    return { track, legs: [] };
  }
  // A moving average falls short of a turn by a quarter of its window, on the way out and back.
  const shortfallM = (outward.value / getDuration(outward)) * (MIN_WINDOW_MS / 2);
  const turn = { ...apex, at: Math.max(apex.at, anchor.at + MIN_WINDOW_MS / 2) };
  const leg = { ...createLeg(anchor, turn), value: measureDistanceM(anchor, turn) + shortfallM };
  return {
    track: {
      ...track,
      window: [],
      anchor: turn,
      previousAnchor: turn,
      apex: position,
      lastLeg: leg,
    },
    legs: [leg],
  };
}

function closeWindow(track: GpsTrack): TrackUpdate {
  const { anchor, apex } = track;
  const position = averagePositions(track.window, track.lastFix);
  const advancedTrack = {
    ...track,
    window: [],
    anchor: position,
    previousAnchor: anchor ?? position,
  };
  if (!anchor) return { track: advancedTrack, legs: [] };

  const leg = createLeg(anchor, position);
  // A leg that may have passed a turn stays open for `detectTurn`, up to twice the usual length.
  const isPastApex =
    apex !== null && apex.at < position.at && track.recentFixes.length >= MIN_WINDOW_FIXES;
  if (leg.value >= getMinLegM(track, anchor, position) * (isPastApex ? 2 : 1)) {
    return { track: { ...advancedTrack, apex: null, lastLeg: leg }, legs: [leg] };
  }

  const standstillLimit = position.at - STANDSTILL_AFTER_MS;
  if (anchor.at >= standstillLimit) return { track: { ...track, window: [] }, legs: [] };
  // Advancing the anchor's time keeps the next leg from being spread over the whole rest.
  const restingAnchor = { ...anchor, at: standstillLimit };
  return { track: { ...track, window: [], anchor: restingAnchor, lastLeg: null }, legs: [] };
}

function startTrack(fix: Position): GpsTrack {
  return {
    lastFix: fix,
    hasDroppedFix: false,
    hasRecentSteps: false,
    window: [fix],
    recentFixes: [fix],
    apex: null,
    anchor: null,
    previousAnchor: null,
    lastLeg: null,
  };
}

/** The part leg since the anchor, which counts only if the member was moving. */
export function endTrack(track: GpsTrack | null): Measurement[] {
  return track?.anchor && track.lastLeg ? [createLeg(track.anchor, track.lastFix)] : [];
}

export function addFix(
  track: GpsTrack | null,
  locationFix: LocationFix,
  hasRecentSteps: boolean,
): TrackUpdate {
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
  const recentFixes = [
    ...track.recentFixes.filter((recent) => recent.at >= at - MIN_WINDOW_MS),
    fix,
  ];
  const update = detectTurn({
    ...track,
    lastFix: fix,
    hasDroppedFix: false,
    hasRecentSteps,
    window,
    recentFixes,
  });
  if (update.legs.length > 0) return update;
  const windowMs = at - (track.window[0]?.at ?? at);
  return window.length >= MIN_WINDOW_FIXES && windowMs >= MIN_WINDOW_MS
    ? closeWindow(update.track)
    : update;
}
