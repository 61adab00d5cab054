import { SECOND_MS } from '@wayfellow/core/dates';
import type * as KeepAwake from 'expo-keep-awake';
import type BackgroundTimer from 'react-native-background-timer';
import type { LiveSensors } from '../liveSensors';
import { createLocationSensor, type LocationLibraries } from './locationSensor';
import { createStepSensor, type StepLibraries } from './stepSensor';

interface LiveSensorLibraries extends StepLibraries, LocationLibraries {
  backgroundTimer: Pick<typeof BackgroundTimer, 'setInterval' | 'clearInterval'>;
  keepAwake: Pick<typeof KeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>;
  openSettings(): Promise<void>;
}

const KEEP_AWAKE_TAG = 'live-session';

/** Call once, at the top level of the entry file: it defines the location task. */
export function createNativeLiveSensors(libraries: LiveSensorLibraries): LiveSensors {
  const { backgroundTimer, keepAwake, openSettings } = libraries;
  return {
    ...createStepSensor(libraries),
    ...createLocationSensor(libraries),
    openSettings,
    watchTicks(listener) {
      const intervalId = backgroundTimer.setInterval(listener, SECOND_MS);
      return () => backgroundTimer.clearInterval(intervalId);
    },
    keepScreenAwake() {
      // On Android both calls reject once the activity is gone, and its window flag with it.
      keepAwake.activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
      return () => {
        keepAwake.deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
      };
    },
  };
}
