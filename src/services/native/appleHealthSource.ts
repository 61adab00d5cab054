import type { Clock } from '@wayfellow/core/clock';
import { DAY_MS, toIsoInstant } from '@wayfellow/core/dates';
import { METRES_PER_MILE } from '@wayfellow/core/distanceUnits';
import type { HealthRecord } from '@wayfellow/core/evidence/sample';
import type { KeyValueStorage } from '../clientServices';
import type {
  HealthAccessState,
  HealthRead,
  HealthReadOptions,
  HealthSource,
} from '../healthSource';
import { formatSourceName } from '../healthSourceName';
import { createPromptFlag, readOverlappingRecords, type QueryRange } from './healthStore';

// These types follow react-native-health's Objective-C source, from which its typings differ.

type NativeCallback<Result> = (error: { message: string } | null, result: Result) => void;

/** `Running` is walking and running distance, in miles. Our patch of the library adds `PushCount`. */
type SampleType = 'StepCount' | 'PushCount' | 'Running';

type HealthKitSample = ({ quantity: number } | { distance: number }) & {
  start: string;
  end: string;
  /** False for a sample typed in by hand. */
  tracked: boolean;
  sourceId: string;
  sourceName: string;
  /** A product type, such as "Watch6,1". */
  device: string;
};

/** `NativeModules.AppleHealthKit`. The package's own export has no methods in bridgeless mode. */
interface AppleHealthKit {
  isAvailable(callback: NativeCallback<boolean>): void;
  initHealthKit(
    options: { permissions: { read: string[]; write: string[] } },
    callback: NativeCallback<boolean>,
  ): void;
  getSamples(
    options: { type: SampleType; startDate: string; endDate: string; limit?: number },
    callback: NativeCallback<HealthKitSample[]>,
  ): void;
}

interface AppleHealthOptions {
  healthKit: AppleHealthKit;
  storage: KeyValueStorage;
  clock: Clock;
  openUrl(url: string): Promise<void>;
}

const READ_PERMISSIONS = ['StepCount', 'DistanceWalkingRunning'];
const HEALTH_APP_URL = 'x-apple-health://';
/** HealthKit answers a rejected read with no samples, so this long without any suggests one. */
const NO_DATA_THRESHOLD_MS = 7 * DAY_MS;

function callNative<Result>(call: (callback: NativeCallback<Result>) => void): Promise<Result> {
  return new Promise((resolve, reject) => {
    call((error, result) => (error ? reject(new Error(error.message)) : resolve(result)));
  });
}

/** The library writes offsets as +0200, and ECMAScript defines only +02:00. */
function parseInstant(text: string): number {
  return Date.parse(text.replace(/([+-]\d{2})(\d{2})$/, '$1:$2'));
}

function getSourceName({ sourceId, sourceName, device }: HealthKitSample): string {
  // For Apple's own sensors `sourceName` is the device's name, which its owner can change.
  const isAppleSource = sourceId.toLowerCase().startsWith('com.apple.health');
  const deviceFamily = /^(iPhone|iPad|Watch)/.exec(device)?.[0];
  return formatSourceName({
    appName: isAppleSource ? 'Health' : sourceName,
    deviceName: deviceFamily === 'Watch' ? 'Apple Watch' : deviceFamily,
    identity: [sourceId, device],
  });
}

function toHealthRecord(kind: HealthRecord['kind'], sample: HealthKitSample): HealthRecord {
  const amount = 'distance' in sample ? sample.distance : sample.quantity;
  return {
    kind,
    source: getSourceName(sample),
    start: parseInstant(sample.start),
    end: parseInstant(sample.end),
    value: kind === 'distance' ? amount * METRES_PER_MILE : amount,
    manual: !sample.tracked,
  };
}

export function createAppleHealthSource(options: AppleHealthOptions): HealthSource {
  const { healthKit, storage, clock, openUrl } = options;
  const promptFlag = createPromptFlag(storage);

  function isAvailable(): Promise<boolean> {
    return callNative((callback) => healthKit.isAvailable(callback));
  }

  function querySamples(
    type: SampleType,
    { start, end }: QueryRange,
    queryOptions: { limit?: number } = {},
  ): Promise<HealthKitSample[]> {
    return callNative((callback) =>
      healthKit.getSamples({ type, startDate: start, endDate: end, ...queryOptions }, callback),
    );
  }

  /** Rejects while the phone is locked, which says nothing about access. */
  async function getAccess(): Promise<HealthAccessState> {
    if (!(await isAvailable())) return 'unavailable';
    if (!(await promptFlag.read())) return 'notRequested';
    const now = clock.now();
    const recentRange = { start: toIsoInstant(now - NO_DATA_THRESHOLD_MS), end: toIsoInstant(now) };
    const hasRecentSample = async (type: SampleType): Promise<boolean> =>
      (await querySamples(type, recentRange, { limit: 1 })).length > 0;
    // A query for a type that was never requested fails.
    const hasRecentActivity =
      (await hasRecentSample('StepCount')) ||
      (await hasRecentSample('PushCount').catch(() => false));
    return hasRecentActivity ? 'granted' : 'possiblyDenied';
  }

  async function queryRecords(
    range: QueryRange,
    { includesPushes }: HealthReadOptions,
  ): Promise<HealthRead> {
    const [stepSamples, pushSamples, distanceSamples] = await Promise.all([
      querySamples('StepCount', range),
      includesPushes ? querySamples('PushCount', range) : [],
      querySamples('Running', range).catch(() => []),
    ]);
    const records = [
      ...[...stepSamples, ...pushSamples].map((sample) => toHealthRecord('steps', sample)),
      ...distanceSamples.map((sample) => toHealthRecord('distance', sample)),
    ];
    return {
      records,
      isComplete: !includesPushes || pushSamples.length > 0,
      missingPermissions: [],
    };
  }

  return {
    getAccess,
    async requestAccess({ includesPushes }) {
      if (!(await isAvailable())) return 'unavailable';
      const read = includesPushes ? [...READ_PERMISSIONS, 'PushCount'] : READ_PERMISSIONS;
      await callNative<boolean>((callback) =>
        healthKit.initHealthKit({ permissions: { read, write: [] } }, callback),
      );
      await promptFlag.write(true);
      return getAccess();
    },
    readRecords: (interval, readOptions) =>
      readOverlappingRecords(interval, (range) => queryRecords(range, readOptions)),
    openSettings: () => openUrl(HEALTH_APP_URL),
  };
}
