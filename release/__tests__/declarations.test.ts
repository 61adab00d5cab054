import { expect, test } from 'vitest';
import { createAppleBodyMassSource } from '@/services/native/appleBodyMassSource';
import { createAppleHealthSource } from '@/services/native/appleHealthSource';
import { ANDROID_PERMISSIONS } from '../../plugins/permissions';
import { createMemoryStorage } from '../../test/support/memoryStorage';
import privacyManifest from '../iosPrivacyManifest.json';
import { readTableKeys } from './readKit';

const PRIVACY_ANSWERS = 'app-store-kit/PRIVACY-ANSWERS.md';

/** What the adapters pass to HealthKit's prompt with every option turned on. */
async function recordHealthKitRequests() {
  type Permissions = { read: string[]; write: string[] };
  type Callback<Result> = (error: null, result: Result) => void;
  const requests: Permissions[] = [];
  const returnNoSamples = (_options: unknown, callback: Callback<never[]>) => callback(null, []);
  const healthKit = {
    isAvailable: (callback: Callback<boolean>) => callback(null, true),
    initHealthKit({ permissions }: { permissions: Permissions }, callback: Callback<boolean>) {
      requests.push(permissions);
      callback(null, true);
    },
    getSamples: returnNoSamples,
    getWeightSamples: returnNoSamples,
  };
  await createAppleHealthSource({
    healthKit,
    storage: createMemoryStorage(),
    clock: { now: () => 0 },
    openUrl: async () => undefined,
  }).requestAccess({ includesPushes: true });
  await createAppleBodyMassSource(healthKit).requestAccess();
  return requests;
}

test('the declared HealthKit types are those that the app requests', async () => {
  const readTypes = (await recordHealthKitRequests()).flatMap(({ read }) => read);

  expect(readTableKeys(PRIVACY_ANSWERS, 'HealthKit types')).toEqual(readTypes.sort());
});

test('the app requests no HealthKit write, as declared', async () => {
  expect((await recordHealthKitRequests()).flatMap(({ write }) => write)).toEqual([]);
});

test("Play's health declaration justifies exactly the manifest's health permissions", () => {
  const permissions = ANDROID_PERMISSIONS.map((name) => name.replace('android.permission.', ''));

  expect(readTableKeys('play-store-kit/HEALTH-DECLARATION.md', 'Health permissions')).toEqual(
    permissions.filter((name) => /^(health\.|ACTIVITY_RECOGNITION|BODY_SENSORS)/.test(name)).sort(),
  );
});

test("the App Store's privacy answers equal the privacy manifest", () => {
  const answers = readTableKeys(PRIVACY_ANSWERS, 'Data types').map((type) => ({
    NSPrivacyCollectedDataType: expect.stringMatching(
      new RegExp(`^NSPrivacyCollectedDataType${type.replaceAll(' ', '')}$`, 'i'),
    ),
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  }));

  expect(new Set(privacyManifest.NSPrivacyCollectedDataTypes)).toEqual(new Set(answers));
});

test("Play's data safety answers cover the same data as the App Store's", () => {
  expect(readTableKeys('play-store-kit/DATA-SAFETY.md', 'Data types')).toEqual(
    readTableKeys(PRIVACY_ANSWERS, 'Data types'),
  );
});
