import type { Clock } from '@wayfellow/core/clock';
import { clockOffsetState } from './deviceState';

export const devClock: Clock = { now: () => Date.now() + clockOffsetState.get() };

/** Moves the clock forward for the app and the server together. */
export async function advanceDevClock(durationMs: number): Promise<void> {
  clockOffsetState.set(clockOffsetState.get() + durationMs);
}
