import type { HealthRecord } from '@wayfellow/core/evidence/sample';
import type { RecordResult } from 'react-native-health-connect';
import { formatSourceName } from '../healthSourceName';

export type HealthConnectRecord =
  RecordResult<'Steps'> | RecordResult<'WheelchairPushes'> | RecordResult<'Distance'>;

const RECORDING_METHOD_MANUAL_ENTRY = 3;

/** Health Connect gives only the package name, which is the label of any app not listed here. */
const APP_NAMES_BY_PACKAGE: Record<string, string> = {
  android: 'Android',
  'com.fitbit.FitbitMobile': 'Fitbit',
  'com.garmin.android.apps.connectmobile': 'Garmin Connect',
  'com.google.android.apps.fitness': 'Google Fit',
  'com.huami.watch.hmwatchmanager': 'Zepp',
  'com.ouraring.oura': 'Oura',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.strava': 'Strava',
  'com.withings.wiscale2': 'Withings',
  'com.xiaomi.wearable': 'Mi Fitness',
  'fi.polar.polarflow': 'Polar Flow',
};

/** Android's own step counting can use a generated package name under this prefix. */
const SYSTEM_PACKAGE_PREFIX = 'com.android.healthconnect';

const DEVICE_NAMES_BY_TYPE: Record<number, string> = {
  1: 'Watch',
  2: 'Phone',
  4: 'Ring',
  6: 'Band',
};

function getSourceName({ metadata }: HealthConnectRecord): string {
  const { dataOrigin = '', device } = metadata ?? {};
  const packageName = dataOrigin.startsWith(SYSTEM_PACKAGE_PREFIX) ? 'android' : dataOrigin;
  // An unnamed device arrives as null or as type 0, depending on the Android version.
  const deviceType = device?.type ?? 0;
  return formatSourceName({
    appName: APP_NAMES_BY_PACKAGE[packageName] ?? packageName,
    deviceName: DEVICE_NAMES_BY_TYPE[deviceType],
    identity: [packageName, deviceType, device?.manufacturer ?? '', device?.model ?? ''],
  });
}

export function toHealthRecord(record: HealthConnectRecord): HealthRecord {
  const isSteps = 'count' in record;
  return {
    kind: isSteps ? 'steps' : 'distance',
    source: getSourceName(record),
    start: Date.parse(record.startTime),
    end: Date.parse(record.endTime),
    value: isSteps ? record.count : record.distance.inMeters,
    manual: record.metadata?.recordingMethod === RECORDING_METHOD_MANUAL_ENTRY,
  };
}
