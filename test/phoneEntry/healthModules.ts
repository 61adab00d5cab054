import { METRES_PER_MILE } from '@wayfellow/core/distanceUnits';

export interface RecordedWalk {
  start: number;
  end: number;
  steps: number;
  distanceM: number;
}

type Callback = (error: { message: string } | null, result?: unknown) => void;

const SDK_AVAILABLE = 3;
const RECORDING_METHOD_AUTOMATIC = 2;

/** Both stores match on a record's start. */
function selectWalks(walks: RecordedWalk[], startTime: string, endTime: string) {
  return walks.filter(({ start }) => start >= Date.parse(startTime) && start < Date.parse(endTime));
}

function formatHealthKitDate(instant: number) {
  return new Date(instant).toISOString().replace('Z', '+0000');
}

/** Follows `fetchSamplesOfType` in react-native-health's RCTAppleHealthKit+Queries.m. */
export function createAppleHealthKitModule(walks: RecordedWalk[]) {
  const permissionsByType: Record<string, string> = { Running: 'DistanceWalkingRunning' };
  let grantedPermissions: string[] = [];

  return {
    isAvailable: (callback: Callback) => callback(null, true),
    initHealthKit({ permissions }: { permissions: { read: string[] } }, callback: Callback) {
      grantedPermissions = permissions.read;
      callback(null, true);
    },
    getSamples({ type, startDate, endDate }: Record<string, string>, callback: Callback) {
      if (!grantedPermissions.includes(permissionsByType[type] ?? type))
        return callback({ message: 'Authorization not determined' });
      const samples = selectWalks(walks, startDate, endDate).map((walk) => ({
        ...(type === 'Running'
          ? { distance: walk.distanceM / METRES_PER_MILE }
          : { quantity: walk.steps }),
        start: formatHealthKitDate(walk.start),
        end: formatHealthKitDate(walk.end),
        tracked: true,
        sourceId: 'com.apple.health.4C1D0F52-7A0B-4E0C-9E55-0B6A1B1F3C11',
        sourceName: "Ana's iPhone",
        device: 'iPhone15,2',
      }));
      callback(null, samples);
    },
  };
}

/** Follows ReactStepsRecord.kt and ReactDistanceRecord.kt in react-native-health-connect. */
export function createHealthConnectModule(walks: RecordedWalk[]) {
  let grantedPermissions: { recordType: string }[] = [];

  return {
    getSdkStatus: async () => SDK_AVAILABLE,
    initialize: async () => true,
    getGrantedPermissions: async () => grantedPermissions,
    async requestPermission(permissions: typeof grantedPermissions) {
      grantedPermissions = permissions;
      return permissions;
    },
    async readRecords(type: string, options: { timeRangeFilter: Record<string, string> }) {
      if (!grantedPermissions.some(({ recordType }) => recordType === type))
        throw new Error(`Caller lacks the permission to read ${type}`);
      const { startTime, endTime } = options.timeRangeFilter;
      const records = selectWalks(walks, startTime, endTime).map((walk) => ({
        ...(type === 'Distance'
          ? { distance: { inMeters: walk.distanceM } }
          : { count: walk.steps }),
        startTime: new Date(walk.start).toISOString(),
        endTime: new Date(walk.end).toISOString(),
        metadata: {
          dataOrigin: 'com.sec.android.app.shealth',
          device: null,
          recordingMethod: RECORDING_METHOD_AUTOMATIC,
        },
      }));
      return { records, pageToken: null };
    },
  };
}
