import type { Interval } from '@wayfellow/core/evidence/sample';
import { healthRecordsState, pushRecordsState } from '../phone/devHealthSource';
import { addedWalksState } from './addWalk';
import { bringAppToForeground } from './phoneControl';

/** Deletes the records that `addWalk` appended last, and starts a sync. */
export function deleteLastWalk(): Interval | undefined {
  const addedWalks = addedWalksState.get();
  const lastWalk = addedWalks.at(-1);
  if (!lastWalk) return undefined;
  const recordsState = lastWalk.isPushes ? pushRecordsState : healthRecordsState;
  recordsState.set(recordsState.get().slice(0, -lastWalk.recordCount));
  addedWalksState.set(addedWalks.slice(0, -1));
  bringAppToForeground();
  return lastWalk;
}

export function clearHealthStore(): void {
  healthRecordsState.set([]);
  pushRecordsState.set([]);
  addedWalksState.set([]);
  bringAppToForeground();
}
