import { expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { getSourceLabel } from '../../healthSourceName';
import { createHealthConnectSource } from '../healthConnectSource';

const DAY = { start: Date.parse('2026-03-03T22:00:00Z'), end: Date.parse('2026-03-04T22:00:00Z') };
const PAGE_SIZE = 1000;
const ALL_TYPES = ['Steps', 'Distance', 'BackgroundAccessPermission'];
const PERMISSION_ERROR = Object.assign(new Error('Caller lacks the permission'), {
  code: 'PERMISSION_ERROR',
});

/** As ReactStepsRecord.kt and `convertMetadataToJSMap` build it. */
function buildRecord(fields, metadata = {}) {
  return {
    startTime: '2026-03-04T08:00:00Z',
    endTime: '2026-03-04T08:10:00.250Z',
    startZoneOffset: { id: '+02:00', totalSeconds: 7200 },
    endZoneOffset: { id: '+02:00', totalSeconds: 7200 },
    metadata: {
      id: 'b0c1f0de-5f5e-4b57-9d3b-0c6f3f1e2a44',
      clientRecordId: null,
      clientRecordVersion: 0,
      dataOrigin: 'com.sec.android.app.shealth',
      lastModifiedTime: '2026-03-04T08:11:00Z',
      device: null,
      recordingMethod: 2,
      ...metadata,
    },
    ...fields,
  };
}

async function readDay(source, includesPushes = false) {
  return (await source.readRecords(DAY, { includesPushes })).records;
}

function setUpSource(initialState = {}) {
  const phone = {
    sdkStatus: 3,
    grantedTypes: ALL_TYPES,
    promptAnswer: [],
    records: {},
    isInBackground: false,
    ...initialState,
  };
  const openUrl = vi.fn();
  let isInitialized = false;

  async function getGrantedPermissions() {
    if (!isInitialized) throw new Error('Health Connect client is not initialized');
    return phone.grantedTypes.map((recordType) => ({ accessType: 'read', recordType }));
  }

  const healthConnect = {
    SdkAvailabilityStatus: {
      SDK_UNAVAILABLE: 1,
      SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
      SDK_AVAILABLE: 3,
    },
    getSdkStatus: async () => phone.sdkStatus,
    initialize: async () => (isInitialized = true),
    getGrantedPermissions,
    requestPermission: vi.fn(() => {
      phone.grantedTypes = phone.promptAnswer;
      return getGrantedPermissions();
    }),
    readRecords: vi.fn(async (recordType, { pageToken = '0', timeRangeFilter }) => {
      if (!phone.grantedTypes.includes(recordType) || pageToken === phone.failingPageToken)
        throw PERMISSION_ERROR;
      const [start, end] = [timeRangeFilter.startTime, timeRangeFilter.endTime].map(Date.parse);
      const records = (phone.records[recordType] ?? []).filter(
        ({ startTime }) => Date.parse(startTime) >= start && Date.parse(startTime) < end,
      );
      if (records.some(({ startTime, endTime }) => startTime === endTime))
        throw new Error('startTime must be before endTime.');
      const endIndex = Number(pageToken) + PAGE_SIZE;
      return {
        records: records.slice(Number(pageToken), endIndex),
        pageToken: endIndex < records.length ? String(endIndex) : null,
      };
    }),
    openHealthConnectSettings: vi.fn(),
  };
  const source = createHealthConnectSource({
    healthConnect,
    storage: createMemoryStorage(),
    isInBackground: () => phone.isInBackground,
    openUrl,
  });
  return { source, phone, healthConnect, openUrl };
}

function buildStepRecords(length) {
  return Array.from({ length }, (_, index) => buildRecord({ count: index + 1 }));
}

async function listSources(...metadataList) {
  const Steps = metadataList.map((metadata) => buildRecord({ count: 900 }, metadata));
  const records = await readDay(setUpSource({ records: { Steps } }).source);
  return records.map(({ source }) => source);
}

test('steps and distance become records in steps and metres', async () => {
  const distance = {
    inMeters: 700,
    inKilometers: 0.7,
    inMiles: 0.435,
    inInches: 27_559,
    inFeet: 2297,
  };
  const { source } = setUpSource({
    records: { Steps: [buildRecord({ count: 900 })], Distance: [buildRecord({ distance })] },
  });
  const interval = {
    start: Date.parse('2026-03-04T08:00:00Z'),
    end: Date.parse('2026-03-04T08:10:00.250Z'),
  };

  expect(await readDay(source)).toMatchObject([
    { ...interval, kind: 'steps', value: 900, manual: false },
    { ...interval, kind: 'distance', value: 700, manual: false },
  ]);
});

test('2,500 records in three pages are each read once', async () => {
  const Steps = buildStepRecords(2500);

  const records = await readDay(setUpSource({ records: { Steps } }).source);

  expect(records.map(({ value }) => value)).toEqual(Steps.map(({ count }) => count));
});

test('a permission error on the last page fails the whole read', async () => {
  const { source } = setUpSource({
    records: { Steps: buildStepRecords(2500) },
    failingPageToken: '2000',
  });

  await expect(readDay(source)).rejects.toMatchObject({ code: 'PERMISSION_ERROR' });
});

const RECORDS_WITH_INSTANT = [
  buildRecord({ count: 900 }),
  buildRecord({
    count: 5,
    startTime: '2026-03-04T08:00:07.321Z',
    endTime: '2026-03-04T08:00:07.321Z',
  }),
  buildRecord({ count: 70, startTime: '2026-03-04T08:00:09Z', endTime: '2026-03-04T08:01:00Z' }),
];

test('a record without a duration is skipped, and its neighbours are read', async () => {
  const { source } = setUpSource({ records: { Steps: RECORDS_WITH_INSTANT } });

  expect(await readDay(source)).toMatchObject([{ value: 900 }, { value: 70 }]);
});

test('an unreadable record is searched for only once', async () => {
  const { source, healthConnect } = setUpSource({ records: { Steps: RECORDS_WITH_INSTANT } });
  await readDay(source);
  healthConnect.readRecords.mockClear();

  await readDay(source);

  expect(healthConnect.readRecords.mock.calls.map(([type]) => type)).toEqual([
    'Steps',
    'Steps',
    'Distance',
  ]);
});

test('a failed distance read keeps the steps', async () => {
  const Distance = Array(1500).fill(buildRecord({ distance: { inMeters: 7 } }));
  const { source } = setUpSource({
    records: { Steps: buildStepRecords(1), Distance },
    failingPageToken: '1000',
  });

  expect(await readDay(source)).toMatchObject([{ kind: 'steps' }]);
});

test.each([
  [true, [{ kind: 'steps', value: 320 }]],
  [false, []],
])('with includesPushes %s, pushes are read as %j', async (includesPushes, expected) => {
  const { source } = setUpSource({
    grantedTypes: ['Steps', 'WheelchairPushes'],
    records: { WheelchairPushes: [buildRecord({ count: 320 })] },
  });

  expect(await readDay(source, includesPushes)).toMatchObject(expected);
});

test('a read names the optional permissions that were refused', async () => {
  const { source } = setUpSource({ grantedTypes: ['Steps'] });

  expect(await source.readRecords(DAY, { includesPushes: true })).toMatchObject({
    isComplete: false,
    missingPermissions: ['distance', 'background', 'pushes'],
  });
});

test('the query runs to the end of the day, which a whole-day record needs', async () => {
  const { source, healthConnect } = setUpSource();

  await readDay(source);

  expect(healthConnect.readRecords.mock.calls[0][1].timeRangeFilter.endTime).toBe(
    '2026-03-04T22:00:00.000Z',
  );
});

test('recording method 3 is marked as manual', async () => {
  const { source } = setUpSource({
    records: { Steps: [buildRecord({ count: 900 }, { recordingMethod: 3 })] },
  });

  expect(await readDay(source)).toMatchObject([{ manual: true }]);
});

test('steps are read when only distance is rejected', async () => {
  const { source } = setUpSource({
    grantedTypes: ['Steps'],
    records: { Steps: buildStepRecords(1) },
  });

  expect(await readDay(source)).toMatchObject([{ kind: 'steps' }]);
});

test('a background read without its permission fails', async () => {
  const { source } = setUpSource({ grantedTypes: ['Steps', 'Distance'], isInBackground: true });

  await expect(readDay(source)).rejects.toThrow('READ_HEALTH_DATA_IN_BACKGROUND');
});

test('a background read with its permission succeeds', async () => {
  const { source } = setUpSource({ isInBackground: true, records: { Steps: buildStepRecords(1) } });

  expect(await readDay(source)).toHaveLength(1);
});

test('sources are labelled by app and device', async () => {
  const sources = await listSources(
    {},
    { device: { type: 1, manufacturer: 'samsung', model: 'SM-R930' } },
    { dataOrigin: 'org.example.pedometer', device: { type: 2, manufacturer: null, model: null } },
  );

  expect(sources.map(getSourceLabel)).toEqual([
    'Samsung Health',
    'Samsung Health · Watch',
    'org.example.pedometer · Phone',
  ]);
});

test('two watches under one app are different sources', async () => {
  const [first, second] = await listSources(
    { device: { type: 1, manufacturer: 'samsung', model: 'SM-R930' } },
    { device: { type: 1, manufacturer: 'samsung', model: 'SM-R960' } },
  );

  expect(first).not.toBe(second);
});

test('a null device and an unknown device are the same source', async () => {
  const [first, second] = await listSources(
    {},
    { device: { type: 0, manufacturer: null, model: null } },
  );

  expect(first).toBe(second);
});

test('the prompt asks only to read steps and distance, in the background too', async () => {
  const { source, healthConnect } = setUpSource({ grantedTypes: [], promptAnswer: ALL_TYPES });

  expect(await source.requestAccess({ includesPushes: false })).toBe('granted');
  expect(healthConnect.requestPermission).toHaveBeenCalledWith(
    ALL_TYPES.map((recordType) => ({ accessType: 'read', recordType })),
  );
});

test('access is notRequested before the prompt and denied after a rejection', async () => {
  const { source } = setUpSource({ grantedTypes: [] });

  expect(await source.getAccess()).toBe('notRequested');
  expect(await source.requestAccess({ includesPushes: false })).toBe('denied');
});

test('revoked access is denied', async () => {
  const { source, phone } = setUpSource({ promptAnswer: ALL_TYPES });
  await source.requestAccess({ includesPushes: false });

  phone.grantedTypes = [];

  expect(await source.getAccess()).toBe('denied');
});

test.each([
  [1, 'unavailable'],
  [2, 'updateRequired'],
])('SDK status %i is %s, and shows no prompt', async (sdkStatus, expectedAccess) => {
  const { source, healthConnect } = setUpSource({ sdkStatus });

  expect(await source.requestAccess({ includesPushes: false })).toBe(expectedAccess);
  expect(healthConnect.requestPermission).not.toHaveBeenCalled();
});

test('openSettings opens the store listing when Health Connect is missing', async () => {
  const { source, healthConnect, openUrl } = setUpSource({ sdkStatus: 2 });

  await source.openSettings();

  expect(openUrl).toHaveBeenCalledWith(
    expect.stringContaining('com.google.android.apps.healthdata'),
  );
  expect(healthConnect.openHealthConnectSettings).not.toHaveBeenCalled();
});
