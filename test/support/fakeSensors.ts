import type { StepReading } from '@wayfellow/core/live/readings';
import type { LiveSensors, LocationWatcher } from '@/services/liveSensors';

interface Watchers {
  steps?: (reading: StepReading) => void;
  location?: LocationWatcher;
  ticks?: () => void;
  keepAwake?: true;
}

export function createFakeSensors(flushSteps = async (): Promise<void> => undefined) {
  const watchers: Watchers = {};
  function addWatcher<Name extends keyof Watchers>(name: Name, watcher: Watchers[Name]) {
    watchers[name] = watcher;
    return () => Reflect.deleteProperty(watchers, name);
  }
  const grantAccess = async () => 'granted' as const;
  const liveSensors: LiveSensors = {
    requestMotionAccess: grantAccess,
    requestLocationAccess: grantAccess,
    getMotionAccess: grantAccess,
    getLocationAccess: grantAccess,
    openSettings: async () => undefined,
    watchSteps: (listener) => ({ flush: flushSteps, stop: addWatcher('steps', listener) }),
    watchLocation: (watcher) => addWatcher('location', watcher),
    watchTicks: (listener) => addWatcher('ticks', listener),
    keepScreenAwake: () => addWatcher('keepAwake', true),
  };
  return { watchers, flushSteps, liveSensors };
}
