import type * as HealthConnect from 'react-native-health-connect';
import type { KeyValueStorage } from '../clientServices';
import type {
  HealthAccessState,
  HealthRead,
  HealthReadOptions,
  HealthSource,
  OptionalPermission,
} from '../healthSource';
import { createRecordReader } from './healthConnectReader';
import { createPromptFlag, readOverlappingRecords, type QueryRange } from './healthStore';

interface HealthConnectOptions {
  healthConnect: Pick<
    typeof HealthConnect,
    | 'getSdkStatus'
    | 'initialize'
    | 'requestPermission'
    | 'getGrantedPermissions'
    | 'readRecords'
    | 'openHealthConnectSettings'
    | 'SdkAvailabilityStatus'
  >;
  storage: KeyValueStorage;
  isInBackground(): boolean;
  openUrl(url: string): Promise<void>;
}

const STORE_LISTING_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const OPTIONAL_RECORD_TYPES = {
  distance: 'Distance',
  background: 'BackgroundAccessPermission',
  pushes: 'WheelchairPushes',
} as const;

function listOptionalPermissions({ includesPushes }: HealthReadOptions): OptionalPermission[] {
  return includesPushes ? ['distance', 'background', 'pushes'] : ['distance', 'background'];
}

export function createHealthConnectSource(options: HealthConnectOptions): HealthSource {
  const { healthConnect, storage, isInBackground, openUrl } = options;
  const promptFlag = createPromptFlag(storage);
  const readRecords = createRecordReader(healthConnect, storage);

  /** Android reports a missing Health Connect and an outdated one with the same status. */
  async function getAvailability(): Promise<'available' | 'unavailable' | 'updateRequired'> {
    const { SDK_AVAILABLE, SDK_UNAVAILABLE } = healthConnect.SdkAvailabilityStatus;
    const status = await healthConnect.getSdkStatus();
    if (status === SDK_AVAILABLE) return 'available';
    return status === SDK_UNAVAILABLE ? 'unavailable' : 'updateRequired';
  }

  async function listGrantedRecordTypes(): Promise<string[]> {
    await healthConnect.initialize();
    const permissions = await healthConnect.getGrantedPermissions();
    return permissions.map(({ recordType }) => recordType);
  }

  async function getAccess(): Promise<HealthAccessState> {
    const availability = await getAvailability();
    if (availability !== 'available') return availability;
    if ((await listGrantedRecordTypes()).includes('Steps')) return 'granted';
    return (await promptFlag.read()) ? 'denied' : 'notRequested';
  }

  async function queryRecords(
    range: QueryRange,
    readOptions: HealthReadOptions,
  ): Promise<HealthRead> {
    const grantedTypes = await listGrantedRecordTypes();
    const missingPermissions = listOptionalPermissions(readOptions).filter(
      (permission) => !grantedTypes.includes(OPTIONAL_RECORD_TYPES[permission]),
    );
    // Without the permission, a background read can succeed with other apps' records left out.
    if (isInBackground() && missingPermissions.includes('background')) {
      throw new Error('Health Connect has not granted READ_HEALTH_DATA_IN_BACKGROUND');
    }

    const isComplete = !missingPermissions.includes('pushes');
    const steps = await readRecords('Steps', range);
    const pushes =
      readOptions.includesPushes && isComplete ? await readRecords('WheelchairPushes', range) : [];
    const distances = missingPermissions.includes('distance')
      ? []
      : await readRecords('Distance', range).catch(() => []);
    return { records: [...steps, ...pushes, ...distances], isComplete, missingPermissions };
  }

  return {
    getAccess,
    async requestAccess(readOptions) {
      const availability = await getAvailability();
      if (availability !== 'available') return availability;
      await healthConnect.initialize();
      const optionalTypes = listOptionalPermissions(readOptions).map(
        (permission) => OPTIONAL_RECORD_TYPES[permission],
      );
      await healthConnect.requestPermission(
        (['Steps', ...optionalTypes] as const).map((recordType) => ({
          accessType: 'read',
          recordType,
        })),
      );
      await promptFlag.write(true);
      return getAccess();
    },
    readRecords: (interval, readOptions) =>
      readOverlappingRecords(interval, (range) => queryRecords(range, readOptions)),
    async openSettings() {
      // Opening the settings of a missing Health Connect would crash the app.
      if ((await getAvailability()) === 'available') healthConnect.openHealthConnectSettings();
      else await openUrl(STORE_LISTING_URL);
    },
  };
}
