import { HOUR_MS, MINUTE_MS, SECOND_MS, type IsoDate } from '../dates';
import type { ActivityTotals } from '../evidence/dayTotals';
import { clipMeasurements, sumValues, sumWithin, type Measurement } from '../evidence/measurements';
import type { Interval } from '../evidence/sample';
import { addFix, endTrack, type GpsTrack } from './gpsTrack';
import type { LocationFix, StepReading } from './readings';
import {
  EMPTY_RECORDING,
  recordMeasurement,
  recordMinute,
  releaseStoredChunk,
  type Recording,
} from './recording';
import { createStepTiming, spreadReading, type StepTiming } from './stepTiming';

export interface DatedTotals extends ActivityTotals {
  date: IsoDate;
  /** When `date` ends. Absent, like `nextDayTotals`, in a session that phone store 1 holds. */
  dayEnd?: number;
}

export interface LiveSession extends ActivityTotals {
  id: string;
  /** `interrupted`: the app was killed, or the session was left running with no steps. */
  status: 'running' | 'paused' | 'interrupted' | 'finished';
  startedAt: number;
  /** The instant up to which time has been accounted for. It never moves back. */
  updatedAt: number;
  activeMs: number;
  /** A segment runs from a start or resume to the next pause. */
  segmentStart: number;
  previousSegment: Interval;
  minuteStart: number;
  stepTiming: StepTiming;
  /** The only field that holds coordinates. */
  track: GpsTrack | null;
  recording: Recording;
  /** The day's verified totals less this session's own. */
  dayBaseline: DatedTotals | null;
  /** This session's totals after `dayBaseline.dayEnd`. */
  nextDayTotals?: ActivityTotals;
}

export type SessionEvent =
  | { type: 'tick' | 'pause' | 'resume' | 'finish'; at: number }
  | { type: 'steps'; reading: StepReading }
  | { type: 'fix'; fix: LocationFix }
  | { type: 'dayVerified'; totals: DatedTotals }
  | { type: 'interrupt' | 'chunkStored' };

/** Spreading steps over a longer gap could move an evening's steps into the next day. */
const MAX_STEP_GAP_MS = 6 * HOUR_MS;

const RECENT_STEPS_MS = 10 * SECOND_MS;

const NO_ACTIVITY: ActivityTotals = { steps: 0, distanceM: 0 };

export function startSession(id: string, at: number): LiveSession {
  return {
    id,
    status: 'running',
    startedAt: at,
    updatedAt: at,
    activeMs: 0,
    steps: 0,
    distanceM: 0,
    segmentStart: at,
    previousSegment: { start: at, end: at },
    minuteStart: at,
    stepTiming: createStepTiming({ start: at, end: at }),
    track: null,
    recording: EMPTY_RECORDING,
    dayBaseline: null,
  };
}

function addToNextDay(
  { dayBaseline, nextDayTotals = NO_ACTIVITY }: LiveSession,
  field: keyof ActivityTotals,
  measurements: readonly Measurement[],
): ActivityTotals {
  const value = sumWithin(measurements, { start: dayBaseline?.dayEnd ?? Infinity, end: Infinity });
  return { ...nextDayTotals, [field]: nextDayTotals[field] + value };
}

function addLegs(session: LiveSession, legs: readonly Measurement[]): LiveSession {
  let { recording } = session;
  for (const leg of legs) recording = recordMeasurement(recording, 'distances', leg);
  const nextDayTotals = addToNextDay(session, 'distanceM', legs);
  return { ...session, recording, nextDayTotals, distanceM: session.distanceM + sumValues(legs) };
}

function endSegment(session: LiveSession, status: LiveSession['status']): LiveSession {
  if (session.status !== 'running') return { ...session, status };
  const { segmentStart, minuteStart, updatedAt: end } = session;
  const recording =
    end > minuteStart
      ? recordMinute(session.recording, { start: minuteStart, end })
      : session.recording;
  return addLegs(
    { ...session, status, recording, track: null, previousSegment: { start: segmentStart, end } },
    endTrack(session.track),
  );
}

function advanceTime(session: LiveSession, at: number): LiveSession {
  if (at <= session.updatedAt) return session;
  if (session.status !== 'running') return { ...session, updatedAt: at };

  const updatedAt = Math.min(at, session.stepTiming.lastReadingAt + MAX_STEP_GAP_MS);
  let { recording, minuteStart } = session;
  for (; minuteStart + MINUTE_MS <= updatedAt; minuteStart += MINUTE_MS) {
    recording = recordMinute(recording, { start: minuteStart, end: minuteStart + MINUTE_MS });
  }
  const activeMs = session.activeMs + updatedAt - session.updatedAt;
  const advanced = { ...session, updatedAt, activeMs, recording, minuteStart };
  return updatedAt < at ? endSegment(advanced, 'interrupted') : advanced;
}

/** Counts the part of a reading that falls in active time. A backlog can arrive during a pause. */
function addSteps(session: LiveSession, reading: StepReading): LiveSession {
  if (session.status === 'interrupted') return session;
  const { timing, measurement } = spreadReading(session.stepTiming, reading);
  const segments = [session.previousSegment];
  if (session.status === 'running') segments.push({ start: session.segmentStart, end: Infinity });
  const parts = segments.flatMap((segment) => clipMeasurements([measurement], segment));

  let { recording } = session;
  for (const part of parts) recording = recordMeasurement(recording, 'steps', part);
  const steps = session.steps + sumValues(parts);
  const nextDayTotals = addToNextDay(session, 'steps', parts);
  return advanceTime(
    { ...session, recording, steps, nextDayTotals, stepTiming: timing },
    measurement.end,
  );
}

function addLocation(session: LiveSession, fix: LocationFix): LiveSession {
  // The first fix is often a cached one from before the segment.
  if (session.status !== 'running' || fix.at < session.segmentStart) return session;
  const hasRecentSteps =
    session.steps > 0 && fix.at - session.stepTiming.lastReadingAt <= RECENT_STEPS_MS;
  const { track, legs } = addFix(session.track, fix, hasRecentSteps);
  return addLegs({ ...session, track }, legs);
}

function startSegment(session: LiveSession): LiveSession {
  if (session.status === 'running') return session;
  const at = session.updatedAt;
  // An interruption ends the pedometer's subscription, so no backlog can follow one.
  const gapStart = session.status === 'paused' ? session.stepTiming.lastReadingAt : at;
  const stepTiming = createStepTiming({ start: gapStart, end: at });
  return { ...session, status: 'running', segmentStart: at, minuteStart: at, stepTiming };
}

/** A sync during the walk verifies part of the session too, so the highest difference is kept. */
function updateDayBaseline(session: LiveSession, verified: DatedTotals): LiveSession {
  const { dayBaseline, nextDayTotals = NO_ACTIVITY } = session;
  const isSameDay = dayBaseline?.date === verified.date;

  function getBaseline(field: keyof ActivityTotals): number {
    if (!dayBaseline) return verified[field] - session[field];
    // A new day starts with what the session has counted since midnight.
    return Math.max(
      verified[field] - session[field],
      isSameDay ? dayBaseline[field] : nextDayTotals[field] - session[field],
    );
  }

  const { date, dayEnd } = verified;
  return {
    ...session,
    dayBaseline: { date, dayEnd, steps: getBaseline('steps'), distanceM: getBaseline('distanceM') },
    nextDayTotals: isSameDay ? nextDayTotals : NO_ACTIVITY,
  };
}

/** The live session's state machine. */
export function reduceSession(session: LiveSession, event: SessionEvent): LiveSession {
  if (event.type === 'chunkStored') {
    return { ...session, recording: releaseStoredChunk(session.recording) };
  }
  if (session.status === 'finished') return session;

  switch (event.type) {
    case 'tick':
      return advanceTime(session, event.at);
    case 'steps':
      return addSteps(advanceTime(session, event.reading.at), event.reading);
    case 'fix':
      return addLocation(session, event.fix);
    case 'pause': {
      const advanced = advanceTime(session, event.at);
      return advanced.status === 'running' ? endSegment(advanced, 'paused') : advanced;
    }
    case 'resume':
      return startSegment(advanceTime(session, event.at));
    case 'interrupt':
      return endSegment(session, 'interrupted');
    case 'finish':
      return endSegment(advanceTime(session, event.at), 'finished');
    case 'dayVerified':
      return updateDayBaseline(session, event.totals);
  }
}
