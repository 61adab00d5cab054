import { SECOND_MS } from '@wayfellow/core/dates';
import type { Unsubscribe } from '@/services/clientServices';
import type { LiveSensors, LocationAccess, MotionAccess } from '@/services/liveSensors';
import { devClock } from '../devClock';
import { defineDeviceState } from '../deviceState';
import type { SimulatedSecond } from './walkSimulator';

export const motionAccessState = defineDeviceState<MotionAccess>('motionAccess', 'granted');
export const locationAccessState = defineDeviceState<LocationAccess>('locationAccess', 'granted');
/** The latest seconds of the simulated walk, oldest first. */
export const sensorSecondsState = defineDeviceState<SimulatedSecond[]>('sensorSeconds', []);

function subscribeToSeconds(listener: (second: SimulatedSecond) => void): Unsubscribe {
  let deliveredUntil = devClock.now();
  return sensorSecondsState.subscribe(() => {
    for (const second of sensorSecondsState.get()) {
      if (second.at <= deliveredUntil) continue;
      deliveredUntil = second.at;
      listener(second);
    }
  });
}

export const devLiveSensors: LiveSensors = {
  requestMotionAccess: async () => motionAccessState.get(),
  requestLocationAccess: async () => locationAccessState.get(),
  getMotionAccess: async () => motionAccessState.get(),
  getLocationAccess: async () => locationAccessState.get(),
  async openSettings() {
    if (motionAccessState.get() === 'denied') motionAccessState.set('granted');
    locationAccessState.set('granted');
    document.dispatchEvent(new Event('visibilitychange'));
  },
  watchSteps: (listener) => ({
    flush: async () => undefined,
    stop: subscribeToSeconds(({ at, steps }) => {
      if (steps > 0) listener({ at, steps });
    }),
  }),
  watchLocation: ({ onFix }) => subscribeToSeconds(({ fix }) => onFix(fix)),
  watchTicks(listener) {
    const timer = setInterval(listener, SECOND_MS);
    return () => clearInterval(timer);
  },
  keepScreenAwake: () => () => undefined,
};
