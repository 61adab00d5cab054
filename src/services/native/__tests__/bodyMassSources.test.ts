import { expect, test, vi } from 'vitest';
import { createAppleBodyMassSource } from '../appleBodyMassSource';
import { createHealthConnectBodyMassSource } from '../healthConnectBodyMassSource';

const TIME = Date.parse('2026-03-04T05:30:00Z');
const INTERVAL = { start: TIME - 1000, end: TIME + 1000 };

function createHealthKit() {
  return {
    isAvailable: (callback) => callback(null, true),
    initHealthKit: vi.fn((_options, callback) => callback(null, true)),
    getWeightSamples: ({ unit }, callback) =>
      callback(null, [
        { value: unit === 'gram' ? 81_400 : 179.5, startDate: '2026-03-04T07:30:00.000+0200' },
      ]),
  };
}

function createHealthConnectSource({ status = 3, grantedTypes = ['Weight'] } = {}) {
  const library: unknown = {
    SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
    getSdkStatus: async () => status,
    initialize: async () => true,
    requestPermission: async () => [],
    getGrantedPermissions: async () => grantedTypes.map((recordType) => ({ recordType })),
    readRecords: async (_type, { pageToken }) => ({
      records: [{ time: '2026-03-04T05:30:00Z', weight: { inKilograms: pageToken ? 81 : 82 } }],
      pageToken: pageToken ? '' : 'page2',
    }),
  };
  return createHealthConnectBodyMassSource(library as never);
}

test('Apple Health is asked for weight only', async () => {
  const healthKit = createHealthKit();

  await createAppleBodyMassSource(healthKit).requestAccess();

  expect(healthKit.initHealthKit.mock.calls[0][0]).toEqual({
    permissions: { read: ['Weight'], write: [] },
  });
});

test('an Apple Health sample is read in kg at its instant', async () => {
  const samples = await createAppleBodyMassSource(createHealthKit()).readSamples(INTERVAL);

  expect(samples).toEqual([{ time: TIME, kg: 81.4 }]);
});

test.each([
  [{}, 'granted'],
  [{ grantedTypes: ['Steps'] }, 'denied'],
  [{ status: 1 }, 'unavailable'],
])('Health Connect with %j is %s', async (options, access) => {
  expect(await createHealthConnectSource(options).requestAccess()).toBe(access);
});

test('every Health Connect page is read', async () => {
  expect(await createHealthConnectSource().readSamples(INTERVAL)).toEqual([
    { time: TIME, kg: 82 },
    { time: TIME, kg: 81 },
  ]);
});
