import { toIsoInstant } from '@wayfellow/core/dates';
import type { BodyMassSample } from '@wayfellow/core/weight/history';
import type * as HealthConnect from 'react-native-health-connect';
import type { BodyMassSource } from '../bodyMassSource';

type HealthConnectLibrary = Pick<
  typeof HealthConnect,
  | 'getSdkStatus'
  | 'initialize'
  | 'requestPermission'
  | 'getGrantedPermissions'
  | 'readRecords'
  | 'SdkAvailabilityStatus'
>;

export function createHealthConnectBodyMassSource(
  healthConnect: HealthConnectLibrary,
): BodyMassSource {
  return {
    store: 'healthConnect',
    async requestAccess() {
      const status = await healthConnect.getSdkStatus();
      if (status !== healthConnect.SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';
      await healthConnect.initialize();
      await healthConnect.requestPermission([
        { accessType: 'read', recordType: 'Weight' },
        // Without it, reads start 30 days before the app's first permission.
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      ]);
      const permissions = await healthConnect.getGrantedPermissions();
      return permissions.some(({ recordType }) => recordType === 'Weight') ? 'granted' : 'denied';
    },
    async readSamples({ start, end }) {
      await healthConnect.initialize();
      const timeRangeFilter = {
        operator: 'between',
        startTime: toIsoInstant(start),
        endTime: toIsoInstant(end),
      } as const;
      const samples: BodyMassSample[] = [];
      let pageToken: string | undefined;
      do {
        const page = await healthConnect.readRecords('Weight', { timeRangeFilter, pageToken });
        for (const { time, weight } of page.records) {
          samples.push({ time: Date.parse(time), kg: weight.inKilograms });
        }
        pageToken = page.pageToken;
      } while (pageToken);
      return samples;
    },
  };
}
