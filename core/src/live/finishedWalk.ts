import { sumBy } from '../collections';
import type { EvidenceSubmission } from '../contracts/evidence';
import { DAY_MS, MINUTE_MS, type DayWindow, type IsoDate } from '../dates';
import { calculateDayTotals, sumSamples, type DayTotals } from '../evidence/dayTotals';
import { formatDeviceSource, RECORD_PARTS, type RecordPart } from '../evidence/deviceSource';
import { hasOverlap, shiftInterval, type Interval, type Sample } from '../evidence/sample';
import { toSubmission } from '../evidence/submission';
import { listWalkMinutes, type Chunk, type WalkMinute } from './recording';
import type { LiveSession } from './session';
import { listWalkSamples } from './walkSamples';

/** A session as it waits in the write queue: not yet split into days, and with no coordinates. */
export interface FinishedWalk {
  sessionId: string;
  startedAt: number;
  /** From the previous session's end to this one's, so that no two sessions' samples overlap. */
  bounds: Interval;
  minutes: WalkMinute[];
}

/** `steps` and `distanceM` are what passes the server's checks. */
export interface WalkSummary extends DayTotals {
  activeMs: number;
  /** The time in which the measured part of `distanceM` was covered. */
  measuredMs: number;
  tooFastMs: number;
  withoutStepsMs: number;
}

const DEVICE_NAME = 'Live session';

export function toFinishedWalk(
  session: LiveSession,
  storedChunks: readonly Chunk[],
  previousSessionEnd: number,
): FinishedWalk {
  return {
    sessionId: session.id,
    startedAt: session.startedAt,
    bounds: { start: Math.min(previousSessionEnd, session.startedAt), end: session.updatedAt },
    minutes: listWalkMinutes(session.recording, storedChunks),
  };
}

function sumDurations(intervals: readonly Interval[]): number {
  return sumBy(intervals, ({ start, end }) => end - start);
}

export function summarizeWalk({ minutes, bounds }: FinishedWalk): WalkSummary {
  const { walked, tooFast } = listWalkSamples(minutes, bounds);
  const activeMs = sumDurations(minutes);
  return {
    ...calculateDayTotals([walked]),
    activeMs,
    measuredMs: sumDurations(walked.filter((sample) => sample.distanceM !== null)),
    tooFastMs: sumDurations(tooFast),
    withoutStepsMs: Math.max(0, activeMs - sumDurations([...walked, ...tooFast])),
  };
}

/** Replaces the UUID's last digits with the date and part, so every attempt sends the same ids. */
function deriveEvidenceId(sessionId: string, date: IsoDate, part: RecordPart): string {
  const suffix = `${date.replaceAll('-', '')}${RECORD_PARTS.indexOf(part)}`;
  return sessionId.slice(0, -suffix.length) + suffix;
}

function listDaySubmissions(walk: FinishedWalk, day: DayWindow): EvidenceSubmission[] {
  const { date } = day;
  const { walked, tooFast } = listWalkSamples(walk.minutes, {
    start: Math.max(day.start, walk.bounds.start),
    end: Math.min(day.end, walk.bounds.end),
  });
  function buildSubmission(part: RecordPart, samples: Sample[]): EvidenceSubmission {
    const id = deriveEvidenceId(walk.sessionId, date, part);
    const deviceSource = formatDeviceSource(DEVICE_NAME, part);
    return toSubmission(id, { source: 'live_session', deviceSource, date, samples });
  }
  // Beside a walk, a ride without steps leaves nothing to reject.
  const isRideOnly = walked.length > 0 && sumSamples(tooFast).steps === 0;
  return [buildSubmission('timed', walked), buildSubmission('burst', isRideOnly ? [] : tooFast)];
}

/** Below this, the difference between the two clocks can be a slow response. */
const MIN_CLOCK_OFFSET_MS = 2 * MINUTE_MS;

/** How far the clock that timed `walk` is ahead of the server's, in whole minutes. */
export function calculateClockOffsetMs(
  walk: FinishedWalk,
  phoneNow: number,
  serverNow: number,
): number {
  // A walk that ends after `phoneNow` was timed before the phone's clock was set back.
  const offsetMs = Math.max(phoneNow, walk.bounds.end) - serverNow;
  return Math.abs(offsetMs) < MIN_CLOCK_OFFSET_MS
    ? 0
    : Math.round(offsetMs / MINUTE_MS) * MINUTE_MS;
}

/**
 * For each of `days`, a record of the walking and another of the minutes that were too fast, with
 * their times corrected to the server's clock.
 */
export function listWalkSubmissions(
  walk: FinishedWalk,
  days: readonly DayWindow[],
  clockOffsetMs = 0,
): EvidenceSubmission[] {
  const correctedWalk = {
    ...walk,
    bounds: shiftInterval(walk.bounds, -clockOffsetMs),
    minutes: walk.minutes.map((minute) => shiftInterval(minute, -clockOffsetMs)),
  };
  // Beyond a day, the health store has the walk on another date, and the offset matches nothing.
  const isOffsetSent = clockOffsetMs !== 0 && Math.abs(clockOffsetMs) <= DAY_MS;
  return days
    .filter((day) => hasOverlap(day, correctedWalk.bounds))
    .flatMap((day) => listDaySubmissions(correctedWalk, day))
    .filter(({ samples }) => samples.length > 0)
    .map((submission) => (isOffsetSent ? { ...submission, clockOffsetMs } : submission));
}
