import type { Clock } from '@wayfellow/core/clock';

export interface MovableClock extends Clock {
  setTime(epochMs: number): void;
}

/** Follows `baseClock` with an offset that `setTime` changes. */
export function createMovableClock(baseClock: Clock): MovableClock {
  let offsetMs = 0;
  return {
    now: () => baseClock.now() + offsetMs,
    setTime(epochMs) {
      offsetMs = epochMs - baseClock.now();
    },
  };
}
