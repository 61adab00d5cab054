import { randomUUID } from 'node:crypto';
import {
  evidenceRoutes,
  type EvidenceSource,
  type EvidenceSubmission,
} from '@wayfellow/core/contracts/evidence';
import { MINUTE_MS, toUtcDate } from '@wayfellow/core/dates';
import { toSubmission } from '@wayfellow/core/evidence/submission';
import { MAX_SAMPLES_PER_RECORD } from '@wayfellow/core/limits';
import type { TestUser } from './testUsers';
import { waitUntil } from './waitUntil';

export interface Walk {
  steps: number;
  /** Defaults to a walk that ends now. */
  start?: string | number;
  /** Defaults to 100 steps a minute. */
  minutes?: number;
  distanceM?: number | null;
  /** The member's date; defaults to the UTC date of `start`. */
  date?: string;
  source?: EvidenceSource;
  deviceSource?: string;
}

/** A one-sample evidence record. */
export function buildWalk(now: number, walk: Walk) {
  const { steps, distanceM = null, source = 'health_store', deviceSource = 'Phone' } = walk;
  const durationMs = (walk.minutes ?? Math.ceil(steps / 100)) * MINUTE_MS;
  const start = walk.start === undefined ? now - durationMs : new Date(walk.start).getTime();
  const samples = [{ start, end: start + durationMs, steps, distanceM }];
  return toSubmission(randomUUID(), {
    source,
    deviceSource,
    date: walk.date ?? toUtcDate(start),
    samples,
  });
}

export function waitForVerdict(user: TestUser, evidenceId: string) {
  return waitUntil(`evidence ${evidenceId} has a verdict`, async () => {
    const evidence = await user.call(evidenceRoutes.getEvidence, { params: { id: evidenceId } });
    return evidence.verdict !== 'pending' && evidence;
  });
}

export async function submitEvidence(user: TestUser, body: EvidenceSubmission) {
  await user.call(evidenceRoutes.submitEvidence, { body });
  return waitForVerdict(user, body.id);
}

/** Submits a walk and resolves with its verdict, by which time the scores are written. */
export function submitWalk(user: TestUser, walk: Walk) {
  return submitEvidence(user, buildWalk(user.server.clock.now(), walk));
}

/** A record of the largest size, about 200 KB, whose samples overlap. */
export function buildLargeRejectedRecord(now: number, date?: string) {
  const record = buildWalk(now, {
    steps: 100,
    distanceM: 70,
    date,
    deviceSource: 'com.example.pedometer',
  });
  return { ...record, samples: Array(MAX_SAMPLES_PER_RECORD).fill(record.samples[0]) };
}
