import type { Clock } from '@wayfellow/core/clock';
import type { LiveSession, SessionEvent } from '@wayfellow/core/live/session';
import { t } from 'i18next';
import type { Unsubscribe } from '@/services/clientServices';
import type { LiveSensors, StepWatch } from '@/services/liveSensors';

interface SensorOptions {
  liveSensors: LiveSensors;
  clock: Clock;
  dispatch(event: SessionEvent): void;
  onLocationFailure(): void;
}

interface SensorSubscriptions {
  /** Starts and stops sensors to suit `status`; undefined stops them all. */
  update(status: LiveSession['status'] | undefined, hasLocationAccess: boolean): void;
  flushSteps(): Promise<void>;
}

function createToggle(subscribe: () => Unsubscribe): (isEnabled: boolean) => void {
  let unsubscribe: Unsubscribe | undefined;
  return (isEnabled) => {
    if (isEnabled) {
      unsubscribe ??= subscribe();
    } else {
      unsubscribe?.();
      unsubscribe = undefined;
    }
  };
}

export function createSensorSubscriptions(options: SensorOptions): SensorSubscriptions {
  const { liveSensors, clock, dispatch, onLocationFailure } = options;
  let stepWatch: StepWatch | undefined;

  const toggleSteps = createToggle(() => {
    stepWatch = liveSensors.watchSteps((reading) => dispatch({ type: 'steps', reading }));
    return stepWatch.stop;
  });
  const toggleTicks = createToggle(() =>
    liveSensors.watchTicks(() => dispatch({ type: 'tick', at: clock.now() })),
  );
  const toggleLocation = createToggle(() =>
    liveSensors.watchLocation({
      notification: {
        title: t('liveSession:notification.title'),
        body: t('liveSession:notification.body'),
      },
      onFix(fix) {
        dispatch({ type: 'fix', fix });
        // In the background, fixes keep arriving after the system has suspended the ticks.
        dispatch({ type: 'tick', at: clock.now() });
      },
      onStartFailure: onLocationFailure,
    }),
  );
  const toggleKeepAwake = createToggle(liveSensors.keepScreenAwake);

  return {
    update(status, hasLocationAccess) {
      const isRunning = status === 'running';
      // Steps from before a pause can still arrive during it.
      toggleSteps(isRunning || status === 'paused');
      toggleTicks(isRunning);
      toggleLocation(isRunning && hasLocationAccess);
      toggleKeepAwake(isRunning);
    },
    flushSteps: async () => stepWatch?.flush(),
  };
}
