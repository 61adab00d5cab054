const grantPermission = async () => ({ granted: true });

export function createPedometerModule() {
  return Object.assign(new globalThis.expo.NativeModule(), {
    isAvailableAsync: async () => true,
    getPermissionsAsync: grantPermission,
    requestPermissionsAsync: grantPermission,
    // iOS's query lags behind its events.
    getStepCountAsync: async () => ({ steps: 0 }),
  });
}

/** `runningTasks` holds the names of the tasks that receive location updates. */
export function createLocationModule(runningTasks: Set<string>) {
  return {
    hasServicesEnabledAsync: async () => true,
    getForegroundPermissionsAsync: grantPermission,
    requestForegroundPermissionsAsync: grantPermission,
    hasStartedLocationUpdatesAsync: async (name: string) => runningTasks.has(name),
    startLocationUpdatesAsync: async (name: string) => void runningTasks.add(name),
    stopLocationUpdatesAsync: async (name: string) => void runningTasks.delete(name),
  };
}
