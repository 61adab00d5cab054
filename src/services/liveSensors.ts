import type { LocationFix, StepReading } from '@wayfellow/core/live/readings';
import type { Unsubscribe } from './clientServices';

/** `unavailable`: the phone has no pedometer. */
export type MotionAccess = 'granted' | 'denied' | 'unavailable';

/** `approximate` is too coarse to measure a walk; `disabled` means off for the whole phone. */
export type LocationAccess = 'granted' | 'denied' | 'approximate' | 'disabled';

export interface StepWatch {
  /** Delivers the steps that the system has counted but not yet reported, where it can. */
  flush(): Promise<void>;
  stop(): void;
}

export interface LocationWatcher {
  /** Android shows this for as long as the watch runs. */
  notification: { title: string; body: string };
  /** Fixes can arrive late and in batches. */
  onFix(fix: LocationFix): void;
  onStartFailure(): void;
}

export interface LiveSensors {
  requestMotionAccess(): Promise<MotionAccess>;
  requestLocationAccess(): Promise<LocationAccess>;
  /** The two getters never prompt. */
  getMotionAccess(): Promise<MotionAccess>;
  getLocationAccess(): Promise<LocationAccess>;
  openSettings(): Promise<void>;
  /** Emits nothing in the background; the missed steps may then arrive as one reading. */
  watchSteps(listener: (reading: StepReading) => void): StepWatch;
  /** Continues in the background, but must be started while the app is visible. */
  watchLocation(watcher: LocationWatcher): Unsubscribe;
  /** Ticks about once a second. Ticks can be skipped, so read elapsed time from the clock. */
  watchTicks(listener: () => void): Unsubscribe;
  keepScreenAwake(): Unsubscribe;
}
