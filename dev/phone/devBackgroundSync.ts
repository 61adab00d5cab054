import { defineDeviceState } from './deviceState';

/** Stands in for the system's scheduler: the dev entry syncs each time this count changes. */
export const backgroundSyncCountState = defineDeviceState('backgroundSyncCount', 0);

export function requestBackgroundSync(): void {
  backgroundSyncCountState.set(backgroundSyncCountState.get() + 1);
}
