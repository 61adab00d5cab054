import { readFileSync } from 'node:fs';
import { describe, expect, test, vi } from 'vitest';
import { createNativeLiveSensors } from '../nativeLiveSensors';

const NOW = Date.parse('2026-03-04T12:00:00Z');
const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
const DENIED = { status: 'denied', granted: false, canAskAgain: false, expires: 'never' };
const COORDS = { latitude: 51.5, longitude: -0.16, altitude: 20, accuracy: 4.7, speed: -1 };

/** The fakes follow the libraries' native sources. */
function setUpSensors({ platform = 'ios', isTaskRegistered = false } = {}) {
  const device = {
    isTaskRegistered,
    emitStepCount: (steps: number): unknown => steps,
    runTask: async (body: object): Promise<unknown> => body,
  };
  const pedometer = {
    isAvailableAsync: vi.fn(async () => true),
    getPermissionsAsync: vi.fn(async () => GRANTED),
    requestPermissionsAsync: vi.fn(async () => GRANTED),
    getStepCountAsync: vi.fn(async () => ({ steps: 0 })),
    watchStepCount(listener: (result: { steps: number }) => void) {
      device.emitStepCount = (steps) => listener({ steps });
      return { remove: vi.fn() };
    },
  };
  const location = {
    Accuracy: { Highest: 5 },
    ActivityType: { Fitness: 3 },
    hasServicesEnabledAsync: vi.fn(async () => true),
    requestForegroundPermissionsAsync: vi.fn(async (): Promise<object> => GRANTED),
    hasStartedLocationUpdatesAsync: async () => device.isTaskRegistered,
    startLocationUpdatesAsync: vi.fn(async () => {
      device.isTaskRegistered = true;
    }),
    async stopLocationUpdatesAsync() {
      if (!device.isTaskRegistered) throw new Error('Task not found for app ID');
      device.isTaskRegistered = false;
    },
  };
  const taskManager = {
    defineTask(_name: string, executor: typeof device.runTask) {
      device.runTask = executor;
    },
  };
  const backgroundTimer = { setInterval: () => 7, clearInterval: vi.fn() };
  const clock = { now: () => NOW };
  const libraries = { pedometer, location, taskManager, backgroundTimer, platform, clock };
  const watcher = {
    notification: { title: 'Title', body: 'Body' },
    onFix: vi.fn(),
    onStartFailure: vi.fn(),
  };
  return { ...libraries, device, watcher, sensors: createNativeLiveSensors(libraries as never) };
}

describe('steps', () => {
  function watchSteps(platform: string) {
    const setup = setUpSensors({ platform });
    const readings: number[] = [];
    const watch = setup.sensors.watchSteps(({ steps }) => readings.push(steps));
    return { ...setup, readings, watch };
  }

  test('cumulative counts become the steps since the last reading', () => {
    const { device, readings } = watchSteps('ios');
    [9, 14, 14, 2214].forEach(device.emitStepCount);

    expect(readings).toEqual([9, 5, 2200]);
  });

  test("Android's first count of 1 is not a step", () => {
    const { device, readings } = watchSteps('android');
    [1, 4].forEach(device.emitStepCount);

    expect(readings).toEqual([3]);
  });

  test('on iOS, queried steps are not counted again when the events catch up', async () => {
    const { device, pedometer, readings, watch } = watchSteps('ios');
    pedometer.getStepCountAsync.mockResolvedValue({ steps: 500 });

    await watch.flush();
    [490, 510].forEach(device.emitStepCount);

    expect(readings).toEqual([500, 10]);
  });

  test('on iOS, a failed query loses no steps', async () => {
    const { device, pedometer, readings, watch } = watchSteps('ios');
    pedometer.getStepCountAsync.mockRejectedValue(new Error('PedometerQueryException'));

    await watch.flush();
    device.emitStepCount(500);

    expect(readings).toEqual([500]);
  });

  test('on Android, where the query throws, it is never made', async () => {
    const { pedometer, watch } = watchSteps('android');
    await watch.flush();

    expect(pedometer.getStepCountAsync).not.toHaveBeenCalled();
  });

  test('a phone without a pedometer is not asked for permission', async () => {
    const { sensors, pedometer } = setUpSensors();
    pedometer.isAvailableAsync.mockResolvedValue(false);

    expect(await sensors.requestMotionAccess()).toBe('unavailable');
    expect(pedometer.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('a rejected motion permission is reported', async () => {
    const { sensors, pedometer } = setUpSensors();
    pedometer.requestPermissionsAsync.mockResolvedValue(DENIED);

    expect(await sensors.requestMotionAccess()).toBe('denied');
  });
});

describe('location', () => {
  test.each([
    ['granted', true, { ...GRANTED, android: { accuracy: 'fine' } }],
    ['approximate', true, { ...GRANTED, android: { accuracy: 'coarse' } }],
    ['approximate', true, { ...GRANTED, ios: { scope: 'whenInUse', accuracy: 'reduced' } }],
    ['denied', true, { ...DENIED, android: { accuracy: 'none' } }],
    ['disabled', false, GRANTED],
  ])('access is %s (case %#)', async (expected, hasServices, permission) => {
    const { sensors, location } = setUpSensors();
    location.hasServicesEnabledAsync.mockResolvedValue(hasServices);
    location.requestForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await sensors.requestLocationAccess()).toBe(expected);
  });

  test('a batch of fixes is converted, after an error that has no data', async () => {
    const { sensors, device, watcher } = setUpSensors();
    sensors.watchLocation(watcher);
    const locations = [
      { coords: COORDS, timestamp: NOW + 0.734 },
      { coords: { ...COORDS, accuracy: -1 }, timestamp: NOW + 1000 },
      { coords: COORDS, timestamp: NOW + 2000, mocked: true },
    ];

    await device.runTask({ data: null, error: { code: 0, message: 'kCLErrorDomain' } });
    await device.runTask({ data: { locations }, error: null });

    expect(watcher.onFix.mock.calls.flat()).toMatchObject([
      { at: NOW + 1, latitude: 51.5, longitude: -0.16, accuracyM: 4.7, isMocked: false },
      { accuracyM: null },
      { isMocked: true },
    ]);
  });

  test('a quick pause and resume leaves updates running', async () => {
    const { sensors, device, location, watcher } = setUpSensors();
    sensors.watchLocation(watcher)();
    sensors.watchLocation(watcher);

    await expect.poll(() => location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
    expect(device.isTaskRegistered).toBe(true);
  });

  test('ending the watch unregisters the task', async () => {
    const { sensors, device, watcher } = setUpSensors();
    const stopWatch = sensors.watchLocation(watcher);
    await expect.poll(() => device.isTaskRegistered).toBe(true);

    stopWatch();

    await expect.poll(() => device.isTaskRegistered).toBe(false);
  });

  test('the task of a killed app is unregistered at launch', async () => {
    const { device } = setUpSensors({ isTaskRegistered: true });

    await expect.poll(() => device.isTaskRegistered).toBe(false);
  });

  test('a foreground service that may not start is reported', async () => {
    const { sensors, location, watcher } = setUpSensors({ platform: 'android' });
    location.startLocationUpdatesAsync.mockRejectedValue(new Error('Start not allowed'));

    sensors.watchLocation(watcher);

    await expect.poll(() => watcher.onStartFailure).toHaveBeenCalledOnce();
  });
});

test('ending the ticks clears their interval', () => {
  const { sensors, backgroundTimer } = setUpSensors();
  sensors.watchTicks(vi.fn())();

  expect(backgroundTimer.clearInterval).toHaveBeenCalledWith(7);
});

test.each(['addListener', 'removeListeners'])(
  "the background timer's Android module is patched to have %s",
  (method) => {
    const path =
      'node_modules/react-native-background-timer/android/src/main/java/com/ocetnik/timer/BackgroundTimerModule.java';

    expect(readFileSync(path, 'utf8')).toContain(`@ReactMethod\n    public void ${method}(`);
  },
);
