import type { Clock } from '@wayfellow/core/clock';
import { devRoutes } from '../devRoutes';
import { devApi } from './devApi';
import { clockOffsetState, demoIdState } from './deviceState';

export const devClock: Clock = { now: () => Date.now() + clockOffsetState.get() };

/** Never lowers the offset, because responses can arrive out of order. */
export function raiseClockOffset(clockOffsetMs: number): void {
  if (clockOffsetMs > clockOffsetState.get()) clockOffsetState.set(clockOffsetMs);
}

/** Moves the clock forward for the app and, under the workbench, for the dev server too. */
export async function advanceDevClock(durationMs: number): Promise<void> {
  if (demoIdState.get() === null) return raiseClockOffset(clockOffsetState.get() + durationMs);
  const status = await devApi.call(devRoutes.advanceClock, { body: { durationMs } });
  raiseClockOffset(status.clockOffsetMs);
}
