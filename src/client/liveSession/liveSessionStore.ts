import type { Evidence } from '@wayfellow/core/contracts/evidence';
import type { WalkSummary } from '@wayfellow/core/live/finishedWalk';
import type { LiveSession } from '@wayfellow/core/live/session';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationAccess, MotionAccess } from '@/services/liveSensors';

export interface WalkVerdicts {
  records: Evidence[];
  hasUnsentSteps: boolean;
}

/** The walk whose summary is showing. */
export interface WalkOutcome {
  sessionId: string;
  summary: WalkSummary;
  /** False for a session in which nothing was measured. */
  isQueued: boolean;
  /** Null until every record has its verdict. */
  verdicts: WalkVerdicts | null;
}

export interface LiveSessionState {
  isRestored: boolean;
  session: LiveSession | null;
  outcome: WalkOutcome | null;
  /** Both are null until a start or resume has asked. */
  motionAccess: MotionAccess | null;
  locationAccess: LocationAccess | 'failed' | null;
  hasSaveFailed: boolean;
}

export type LiveSessionStore = StoreApi<LiveSessionState>;

export function createLiveSessionStore(): LiveSessionStore {
  return createStore<LiveSessionState>(() => ({
    isRestored: false,
    session: null,
    outcome: null,
    motionAccess: null,
    locationAccess: null,
    hasSaveFailed: false,
  }));
}
