import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LANGUAGES } from '@wayfellow/core/languages';
import plist from 'plist';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { listLibraryApiReasons, parseApiReasons } from './privacyManifests';
import { PROJECT_ROOT, runExpo, SERVER_URL } from './runExpo';

interface ManifestNode {
  $: Record<string, string>;
}

const PREBUILD_TIMEOUT_MS = 10 * 60_000;
const CONFIG_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'plugins',
  'release/iosPrivacyManifest.json',
  'src/locales',
  'src/theme',
];

let projectDirectory: string;
let nativeConfig: Awaited<ReturnType<typeof readNativeConfig>>;

async function readNativeConfig() {
  const { stdout } = await runExpo(['config', '--type', 'introspect', '--json'], {
    cwd: projectDirectory,
  });
  const { android, ios } = JSON.parse(stdout)._internal.modResults;
  const { manifest } = android.manifest;
  return {
    manifest,
    application: manifest.application[0],
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
  };
}

function readProjectFile(path: string) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function findActivity(name: string) {
  return nativeConfig.application.activity.find(
    ({ $ }: ManifestNode) => $['android:name'] === name,
  );
}

function listPermissions({ isBlocked }: { isBlocked: boolean }) {
  return nativeConfig.manifest['uses-permission']
    .filter(({ $ }: ManifestNode) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }: ManifestNode) => $['android:name']!.replace('android.permission.', ''))
    .sort();
}

// Prebuild writes android/ and ios/ and edits package.json, so it runs on a copy.
beforeAll(async () => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'wayfellow-prebuild-'));
  for (const path of CONFIG_INPUTS) {
    cpSync(join(PROJECT_ROOT, path), join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(projectDirectory, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], { cwd: projectDirectory });
  nativeConfig = await readNativeConfig();
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('offers every language in its per-app language setting', () => {
    const localeConfig = readProjectFile('android/app/src/main/res/xml/locales_config.xml');

    expect(nativeConfig.application.$['android:localeConfig']).toBe('@xml/locales_config');
    expect(localeConfig.match(/(?<=android:name=")\w+/g)).toEqual(LANGUAGES);
  });

  test('takes its package and version code from the settings', () => {
    const buildScript = readProjectFile('android/app/build.gradle');

    expect(buildScript).toContain("applicationId 'com.example.walk'");
    expect(buildScript).toContain('versionCode 42');
  });

  test("replaces the release build's debug key with the one in the Gradle properties", () => {
    const buildScript = readProjectFile('android/app/build.gradle');
    const assignments = buildScript.split('\n').filter((line) => /signingConfig\b/.test(line));

    expect(buildScript).toContain("storeFile file(project.property('WAYFELLOW_KEYSTORE_FILE'))");
    expect(assignments.at(-1)).toBe(
      "android.buildTypes.release.signingConfig = android.signingConfigs.findByName('release')",
    );
  });

  test('requests only the permissions that the app uses', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACTIVITY_RECOGNITION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'health.READ_DISTANCE',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.READ_HEALTH_DATA_IN_BACKGROUND',
      'health.READ_STEPS',
      'health.READ_WEIGHT',
      'health.READ_WHEELCHAIR_PUSHES',
    ]);
  });

  test('removes the sensitive permissions that libraries declare', () => {
    expect(listPermissions({ isBlocked: true })).toEqual(
      expect.arrayContaining([
        'CAMERA',
        'RECORD_AUDIO',
        'READ_EXTERNAL_STORAGE',
        'SCHEDULE_EXACT_ALARM',
      ]),
    );
  });

  test('turns off backups and limits device transfers', () => {
    expect(nativeConfig.application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('allows no cleartext traffic', () => {
    expect(nativeConfig.application.$).not.toHaveProperty('android:usesCleartextTraffic');
  });

  test("opens the server's invite links", () => {
    expect(findActivity('.MainActivity')['intent-filter']).toContainEqual(
      expect.objectContaining({
        $: expect.objectContaining({ 'android:autoVerify': 'true' }),
        data: [
          {
            $: {
              'android:scheme': 'https',
              'android:host': 'walk.example.com',
              'android:pathPrefix': '/invite/',
            },
          },
        ],
      }),
    );
  });

  test("routes both of Health Connect's rationale intents to the privacy activity", () => {
    expect(findActivity('.HealthPrivacyActivity')['intent-filter']).toEqual([
      { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
    ]);
    expect(nativeConfig.application['activity-alias']).toMatchObject([
      {
        $: { 'android:targetActivity': '.HealthPrivacyActivity' },
        'intent-filter': [
          { action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }] },
        ],
      },
    ]);
  });

  test("the privacy activity opens the server's privacy page", () => {
    const source = readProjectFile(
      'android/app/src/main/java/com/example/walk/HealthPrivacyActivity.kt',
    );

    expect(source).toContain(`Uri.parse("${SERVER_URL}/privacy")`);
  });

  test('has the notification icon', () => {
    const iconPath = 'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png';

    expect(existsSync(join(projectDirectory, iconPath))).toBe(true);
  });

  test("sets Health Connect's minimum SDK and Notifee's repository", () => {
    const properties = readProjectFile('android/gradle.properties');

    expect(properties).toContain('android.minSdkVersion=26');
    expect(properties).toContain('@notifee/react-native/android/libs');
  });
});

describe('iOS', () => {
  test('takes its bundle id, team and build number from the settings', () => {
    const project = readProjectFile('ios/Wayfellow.xcodeproj/project.pbxproj');

    expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?com\.example\.walk"?;/);
    expect(project).toMatch(/DEVELOPMENT_TEAM = "?TEAM123456"?;/);
    expect(nativeConfig.infoPlist.CFBundleVersion).toBe('42');
  });

  test('adopts the scene life cycle', () => {
    const { UISceneConfigurations } = nativeConfig.infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    expect(readProjectFile('ios/Wayfellow/AppDelegate.swift')).toContain(
      'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider',
    );
  });

  test('the privacy manifest has exactly the API reasons that the libraries declare', () => {
    const reasons = parseApiReasons(readProjectFile('ios/Wayfellow/PrivacyInfo.xcprivacy'));

    expect(reasons).toContain('NSPrivacyAccessedAPICategoryUserDefaults CA92.1');
    expect(new Set(reasons)).toEqual(new Set(listLibraryApiReasons()));
  });

  test('the privacy manifest declares health data and no tracking', () => {
    const manifest = plist.parse(readProjectFile('ios/Wayfellow/PrivacyInfo.xcprivacy'));

    expect(manifest.NSPrivacyTracking).toBe(false);
    expect(manifest.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({ NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeHealth' }),
    );
  });

  test('has only the HealthKit and app link entitlements', () => {
    expect(nativeConfig.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:walk.example.com'],
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.access': [],
    });
  });

  test('has a purpose string of its own for each permission, and for no other', () => {
    // expo-dev-client's build phase strips the local network string from a release.
    const { NSLocalNetworkUsageDescription, ...infoPlist } = nativeConfig.infoPlist;
    const purposes = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    const ownPurpose = expect.stringMatching(/^Wayfellow /);

    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription: ownPurpose,
      NSHealthShareUsageDescription: ownPurpose,
      NSHealthUpdateUsageDescription: ownPurpose,
      NSLocationWhenInUseUsageDescription: ownPurpose,
      NSMotionUsageDescription: ownPurpose,
      NSPhotoLibraryAddUsageDescription: ownPurpose,
      NSPhotoLibraryUsageDescription: ownPurpose,
    });
  });

  test('offers every language in its settings', () => {
    expect(nativeConfig.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test.each(LANGUAGES)('has every purpose string in %s', (language) => {
    const { NSLocalNetworkUsageDescription, ...infoPlist } = nativeConfig.infoPlist;
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    const path = `${language}.lproj/InfoPlist.strings`;

    const strings = readProjectFile(`ios/Wayfellow/Supporting/${path}`);

    // Expo does not escape a quotation mark in a value.
    expect(strings.match(/^\w+(?= = "[^"]+";$)/gm)!.sort()).toEqual(keys.sort());
    expect(strings.includes(infoPlist.NSMotionUsageDescription)).toBe(language === 'en');
    expect(readProjectFile('ios/Wayfellow.xcodeproj/project.pbxproj')).toContain(path);
  });

  test('has background modes for a live session and the sync, and no other', () => {
    expect(plist.parse(readProjectFile('ios/Wayfellow/Info.plist'))).toMatchObject({
      UIBackgroundModes: ['location', 'processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  test('allows no cleartext traffic', () => {
    expect(nativeConfig.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('excludes AsyncStorage from backups', () => {
    expect(nativeConfig.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('excludes the document directory from backups at launch', () => {
    expect(readProjectFile('ios/Wayfellow/AppDelegate.swift')).toMatch(
      /isExcludedFromBackup = true[^}]*return super\.application\(application, didFinishLaunching/,
    );
  });
});
