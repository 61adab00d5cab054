const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Exponential with jitter, so that phones do not all retry at once after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}
