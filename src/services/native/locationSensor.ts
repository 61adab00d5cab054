import { SECOND_MS } from '@wayfellow/core/dates';
import type { LocationFix } from '@wayfellow/core/live/readings';
import type * as Location from 'expo-location';
import type * as TaskManager from 'expo-task-manager';
import { createSerialRunner } from '@/lib/serialRunner';
import type { LiveSensors, LocationAccess, LocationWatcher } from '../liveSensors';

export interface LocationLibraries {
  location: Pick<
    typeof Location,
    | 'Accuracy'
    | 'ActivityType'
    | 'getForegroundPermissionsAsync'
    | 'requestForegroundPermissionsAsync'
    | 'hasServicesEnabledAsync'
    | 'hasStartedLocationUpdatesAsync'
    | 'startLocationUpdatesAsync'
    | 'stopLocationUpdatesAsync'
  >;
  taskManager: Pick<typeof TaskManager, 'defineTask'>;
}

type LocationSensor = Pick<
  LiveSensors,
  'requestLocationAccess' | 'getLocationAccess' | 'watchLocation'
>;
/** Null when the system reports an error, such as a momentary loss of signal. */
type LocationTaskData = { locations?: Location.LocationObject[] } | null;

const LOCATION_TASK = 'live-session-location';
const FIX_INTERVAL_MS = 2 * SECOND_MS;

function toLocationFix({ coords, timestamp, mocked }: Location.LocationObject): LocationFix {
  const { latitude, longitude, accuracy } = coords;
  // iOS gives fractional milliseconds, and a negative accuracy for an invalid position.
  return {
    at: Math.round(timestamp),
    latitude,
    longitude,
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : null,
    isMocked: mocked ?? false,
  };
}

export function createLocationSensor({ location, taskManager }: LocationLibraries): LocationSensor {
  let activeWatcher: LocationWatcher | null = null;
  // Starts and stops run in order, so that a quick pause and resume ends with updates running.
  const runSerially = createSerialRunner();

  function startUpdates({ notification, onStartFailure }: LocationWatcher): void {
    runSerially(() =>
      location.startLocationUpdatesAsync(LOCATION_TASK, {
        accuracy: location.Accuracy.Highest,
        activityType: location.ActivityType.Fitness,
        timeInterval: FIX_INTERVAL_MS,
        distanceInterval: 0,
        // The native default is true, and iOS does not resume updates that it has paused.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: notification.title,
          notificationBody: notification.body,
          killServiceOnDestroy: true,
        },
      }),
    ).catch(onStartFailure);
  }

  /** After a failure, the task's next run calls this again. */
  function stopUpdates(): void {
    runSerially(async () => {
      if (await location.hasStartedLocationUpdatesAsync(LOCATION_TASK)) {
        await location.stopLocationUpdatesAsync(LOCATION_TASK);
      }
    }).catch(() => undefined);
  }

  async function toAccess(
    permission: Location.LocationPermissionResponse,
  ): Promise<LocationAccess> {
    if (!(await location.hasServicesEnabledAsync())) return 'disabled';
    if (!permission.granted) return 'denied';
    const isApproximate =
      permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
    return isApproximate ? 'approximate' : 'granted';
  }

  taskManager.defineTask<LocationTaskData>(LOCATION_TASK, async ({ data }) => {
    if (!activeWatcher) stopUpdates();
    for (const fix of data?.locations ?? []) activeWatcher?.onFix(toLocationFix(fix));
  });
  // The system restores the task of a killed app, which would track with no session running.
  stopUpdates();

  return {
    requestLocationAccess: async () => toAccess(await location.requestForegroundPermissionsAsync()),
    getLocationAccess: async () => toAccess(await location.getForegroundPermissionsAsync()),
    watchLocation(watcher) {
      activeWatcher = watcher;
      startUpdates(watcher);
      return () => {
        activeWatcher = null;
        stopUpdates();
      };
    },
  };
}
