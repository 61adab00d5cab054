import { MINUTE_MS } from '../dates';
import { roundKeepingTotal } from '../evidence/measurements';
import {
  exceedsCadence,
  exceedsSpeed,
  hasImplausibleStride,
  hasOverlap,
  type Interval,
  type Sample,
} from '../evidence/sample';
import type { WalkMinute } from './recording';

interface WalkSamples {
  walked: Sample[];
  /** Above the cadence or speed limit, as measured. */
  tooFast: Sample[];
}

function isShort({ start, end }: Interval): boolean {
  return end - start < MINUTE_MS;
}

function clipMinute(minute: WalkMinute, bounds: Interval): WalkMinute {
  const start = Math.max(minute.start, bounds.start);
  const end = Math.min(minute.end, bounds.end);
  const fraction = (end - start) / (minute.end - minute.start);
  return { start, end, steps: minute.steps * fraction, distanceM: minute.distanceM * fraction };
}

/** A remainder joins the minute before it; the one that follows midnight joins the next. */
function joinRemainders(minutes: readonly WalkMinute[]): WalkMinute[] {
  const joined: WalkMinute[] = [];
  for (const minute of minutes) {
    const previous = joined.at(-1);
    if (previous?.end === minute.start && (isShort(minute) || isShort(previous))) {
      previous.end = minute.end;
      previous.steps += minute.steps;
      previous.distanceM += minute.distanceM;
    } else {
      joined.push({ ...minute });
    }
  }
  return joined;
}

/** Stretches forward and then back, only as far as its neighbours and `bounds` leave room. */
function stretchShortMinutes(minutes: readonly WalkMinute[], bounds: Interval): WalkMinute[] {
  const stretched: WalkMinute[] = [];
  for (const [index, minute] of minutes.entries()) {
    const latestEnd = minutes[index + 1]?.start ?? bounds.end;
    const earliestStart = stretched.at(-1)?.end ?? bounds.start;
    const end = Math.max(minute.end, Math.min(minute.start + MINUTE_MS, latestEnd));
    const start = Math.min(minute.start, Math.max(end - MINUTE_MS, earliestStart));
    stretched.push({ ...minute, start, end });
  }
  return stretched;
}

function roundField(minutes: readonly WalkMinute[], field: 'steps' | 'distanceM'): WalkMinute[] {
  const rounded = roundKeepingTotal(minutes.map((minute) => ({ ...minute, value: minute[field] })));
  return minutes.map((minute, index) => ({ ...minute, [field]: rounded[index]?.value ?? 0 }));
}

function isTooFast(sample: Sample): boolean {
  return exceedsCadence(sample) || exceedsSpeed(sample);
}

/** The samples for the part of a walk inside `bounds`. A minute without steps gives none. */
export function listWalkSamples(minutes: readonly WalkMinute[], bounds: Interval): WalkSamples {
  const clipped = minutes
    .filter((minute) => hasOverlap(minute, bounds))
    .map((minute) => clipMinute(minute, bounds));
  const stretched = stretchShortMinutes(joinRemainders(clipped), bounds);
  const samples = roundField(roundField(stretched, 'steps'), 'distanceM');
  return {
    walked: samples
      .filter((sample) => sample.steps > 0 && !isTooFast(sample))
      .map((sample) => (hasImplausibleStride(sample) ? { ...sample, distanceM: null } : sample)),
    tooFast: samples.filter(isTooFast),
  };
}
