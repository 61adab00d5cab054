import { calculateVerifiedTotals } from '../currentSamples';
import { prepareDay } from '../prepareDay';
import { getSpan, type HealthRecord, type Sample } from '../sample';
import type { EvidenceDraft } from '../submission';
import { findRejectReason } from '../verification';

/** `HH:MM` or `HH:MM:SS` on the fixture day, as epoch milliseconds. */
export function parseTime(time: string) {
  return Date.parse(`2026-05-12T${time}Z`);
}

export const DAY = { date: '2026-05-12', start: parseTime('00:00'), end: parseTime('24:00') };

/** `range` is `START-END`. */
function parseRange(range: string) {
  const [start, end] = range.split('-').map(parseTime);
  return { start, end };
}

export function buildSteps(source: string, range: string, value: number): HealthRecord {
  return { kind: 'steps', source, ...parseRange(range), value, manual: false };
}

export function buildDistance(source: string, range: string, value: number): HealthRecord {
  return { ...buildSteps(source, range, value), kind: 'distance' };
}

export function buildSample(range: string, steps: number, distanceM: number | null = null): Sample {
  return { ...parseRange(range), steps, distanceM };
}

export function verifyDraft(draft: EvidenceDraft, submittedAt = DAY.end, day = DAY) {
  return findRejectReason(
    { ...draft, submittedAt },
    { day, weekEnd: day.end, isCoveredByChallenge: true, verifiedRecords: [] },
  );
}

export function listVerifiedRecords(records: HealthRecord[], now = DAY.end) {
  return prepareDay(records, DAY, now)
    .drafts.filter((draft) => !verifyDraft(draft, now))
    .map((draft) => ({ ...draft, span: getSpan(draft.samples) }));
}

export function countDay(records: HealthRecord[], now = DAY.end) {
  const rejected = prepareDay(records, DAY, now).drafts.flatMap(
    (draft) => verifyDraft(draft, now) ?? [],
  );
  return { ...calculateVerifiedTotals(listVerifiedRecords(records, now)), rejected };
}
