import type { Clock } from '@wayfellow/core/clock';
import type { Pedometer } from 'expo-sensors';
import type { PlatformOSType } from 'react-native';
import type { LiveSensors, MotionAccess } from '../liveSensors';

export interface StepLibraries {
  pedometer: Pick<
    typeof Pedometer,
    | 'isAvailableAsync'
    | 'getPermissionsAsync'
    | 'requestPermissionsAsync'
    | 'watchStepCount'
    | 'getStepCountAsync'
  >;
  platform: PlatformOSType;
  clock: Clock;
}

/** expo-sensors sets its Android baseline one below the hardware counter's first value. */
const ANDROID_INITIAL_COUNT = 1;

export function createStepSensor({
  pedometer,
  platform,
  clock,
}: StepLibraries): Pick<LiveSensors, 'requestMotionAccess' | 'getMotionAccess' | 'watchSteps'> {
  async function toAccess(
    getPermission: () => Promise<{ granted: boolean }>,
  ): Promise<MotionAccess> {
    if (!(await pedometer.isAvailableAsync())) return 'unavailable';
    return (await getPermission()).granted ? 'granted' : 'denied';
  }

  return {
    requestMotionAccess: () => toAccess(pedometer.requestPermissionsAsync),
    getMotionAccess: () => toAccess(pedometer.getPermissionsAsync),
    watchSteps(listener) {
      const subscribedAt = new Date(clock.now());
      let reportedCount = platform === 'android' ? ANDROID_INITIAL_COUNT : 0;
      let isStopped = false;

      // Counts are cumulative from the subscription, and an event can lag behind a query.
      function reportCount({ steps: count }: { steps: number }): void {
        if (isStopped || count <= reportedCount) return;
        const steps = count - reportedCount;
        reportedCount = count;
        listener({ at: clock.now(), steps });
      }

      const subscription = pedometer.watchStepCount(reportCount);
      return {
        async flush() {
          if (platform !== 'ios') return;
          // A failed query loses nothing, because the next count includes its steps.
          await pedometer
            .getStepCountAsync(subscribedAt, new Date(clock.now()))
            .then(reportCount, () => undefined);
        },
        stop() {
          isStopped = true;
          subscription.remove();
        },
      };
    },
  };
}
