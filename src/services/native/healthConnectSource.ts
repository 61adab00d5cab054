import type { HealthRecord } from '@wayfellow/core/evidence/sample';
import type * as HealthConnect from 'react-native-health-connect';
import type { KeyValueStorage } from '../clientServices';
import type { HealthAccessState, HealthSource } from '../healthSource';
import { toHealthRecord, type HealthConnectRecord } from './healthConnectRecords';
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

export function createHealthConnectSource(options: HealthConnectOptions): HealthSource {
  const { healthConnect, storage, isInBackground, openUrl } = options;
  const promptFlag = createPromptFlag(storage);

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

  async function readAllPages(
    recordType: 'Steps' | 'Distance',
    { start, end }: QueryRange,
  ): Promise<HealthRecord[]> {
    const timeRangeFilter = { operator: 'between', startTime: start, endTime: end } as const;
    const records: HealthRecord[] = [];
    let pageToken: string | undefined;
    do {
      const page = await healthConnect.readRecords(recordType, { timeRangeFilter, pageToken });
      records.push(...(page.records as HealthConnectRecord[]).map(toHealthRecord));
      pageToken = page.pageToken;
    } while (pageToken);
    return records;
  }

  async function queryRecords(range: QueryRange): Promise<HealthRecord[]> {
    const grantedTypes = await listGrantedRecordTypes();
    // Without the permission, a background read can succeed with other apps' records left out.
    if (isInBackground() && !grantedTypes.includes('BackgroundAccessPermission')) {
      throw new Error('Health Connect has not granted READ_HEALTH_DATA_IN_BACKGROUND');
    }
    const stepRecords = await readAllPages('Steps', range);
    // The member can allow steps and reject distance.
    if (!grantedTypes.includes('Distance')) return stepRecords;
    return [...stepRecords, ...(await readAllPages('Distance', range))];
  }

  return {
    getAccess,
    async requestAccess() {
      const availability = await getAvailability();
      if (availability !== 'available') return availability;
      await healthConnect.initialize();
      await healthConnect.requestPermission([
        { accessType: 'read', recordType: 'Steps' },
        { accessType: 'read', recordType: 'Distance' },
        { accessType: 'read', recordType: 'BackgroundAccessPermission' },
      ]);
      await promptFlag.write(true);
      return getAccess();
    },
    readRecords: (interval) => readOverlappingRecords(interval, queryRecords),
    async openSettings() {
      // Opening the settings of a missing Health Connect would crash the app.
      if ((await getAvailability()) === 'available') healthConnect.openHealthConnectSettings();
      else await openUrl(STORE_LISTING_URL);
    },
  };
}
