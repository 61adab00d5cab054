import {
  createWalkSimulator,
  type WalkConditions,
} from '../../../../dev/phone/liveSession/walkSimulator';
import type { EvidenceSubmission } from '../../contracts/evidence';
import { DAY_MS, SECOND_MS } from '../../dates';
import { findRejectReason } from '../../evidence/verification';
import { listWalkSubmissions, toFinishedWalk } from '../finishedWalk';
import { reduceSession, startSession, type SessionEvent } from '../session';

export const DAYS = ['2026-03-04', '2026-03-05'].map((date) => ({
  date,
  start: Date.parse(date),
  end: Date.parse(date) + DAY_MS,
}));
export const NOON = Date.parse('2026-03-04T12:00:00Z');
export const MIDNIGHT = Date.parse('2026-03-05T00:00:00Z');

/** Parses a submission's samples and applies the server's checks to them. */
function verifySubmission(submission: EvidenceSubmission) {
  const samples = submission.samples.map(({ start, end, steps, distanceM }) => ({
    start: Date.parse(start),
    end: Date.parse(end),
    steps,
    distanceM,
  }));
  const day = DAYS.find(({ date }) => date === submission.date)!;
  const rejectReason = findRejectReason(
    { source: submission.source, samples, submittedAt: day.end },
    { day, weekEnd: day.end, isCoveredByChallenge: true, verifiedRecords: [] },
  );
  return {
    ...submission,
    deviceSource: submission.samples[0]!.deviceSource,
    samples,
    rejectReason,
  };
}

/** Drives the state machine with simulated sensors. */
export function createTestSession(startedAt = NOON, previousSessionEnd = 0) {
  const simulator = createWalkSimulator();
  const driver = {
    now: startedAt,
    state: startSession('7d3f0a52-9c1e-4b6a-8f20-5a1c9e7b3d44', startedAt),
    dispatch(event: SessionEvent) {
      driver.state = reduceSession(driver.state, event);
    },
    play(seconds: number, conditions: WalkConditions = { activity: 'stroll' }) {
      for (let second = 0; second < seconds; second += 1) {
        driver.now += SECOND_MS;
        const { at, steps, fix } = simulator.simulateSecond(driver.now, conditions);
        if (steps > 0) driver.dispatch({ type: 'steps', reading: { at, steps } });
        driver.dispatch({ type: 'fix', fix });
        driver.dispatch({ type: 'tick', at });
      }
    },
    /** One reading after `seconds` with no event at all. */
    reportSteps(seconds: number, steps: number) {
      driver.now += seconds * SECOND_MS;
      driver.dispatch({ type: 'steps', reading: { at: driver.now, steps } });
    },
    pause: () => driver.dispatch({ type: 'pause', at: driver.now }),
    resume: () => driver.dispatch({ type: 'resume', at: driver.now }),
    finish() {
      driver.dispatch({ type: 'finish', at: driver.now });
      const walk = toFinishedWalk(driver.state, [], previousSessionEnd);
      const records = listWalkSubmissions(walk, DAYS).map(verifySubmission);
      return { walk, records, samples: records.flatMap((record) => record.samples) };
    },
  };
  return driver;
}
